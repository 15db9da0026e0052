import { randomInt, randomUUID } from "node:crypto";
import { createAccountRows } from "./accountRows";

/** Thrown by a route handler to answer with the API's error body. */
export class HttpError extends Error {
  constructor(status, code, field) {
    super(code);
    Object.assign(this, { status, code, field });
  }
}

const normaliseEmail = (email) => email.trim().toLowerCase();

/** Accounts, one-time codes and sessions. Guess limits, expiry and two-step sign-in are not modelled. */
export function createAccounts({ getTime }) {
  const accountsByEmail = new Map();
  const sessions = [];
  const getAccount = (email) => accountsByEmail.get(normaliseEmail(email));

  function addAccount({ email, password, ...profileFields }) {
    const id = randomUUID();
    const timestamp = new Date(getTime()).toISOString();
    const rows = createAccountRows({ getTime });
    const unsetFields = { stage: null, stage_assessed_at: null, reminder_time: null };
    const readOnlyFields = { id, role: "member", xp: 0, level: 1, created_at: timestamp, updated_at: timestamp };
    rows.putRow("profiles", { ...unsetFields, ...readOnlyFields, ...profileFields });
    const account = { id, email: normaliseEmail(email), password, code: null, isDeleted: false, rows };
    accountsByEmail.set(account.email, account);
    return account;
  }

  function sendCode({ email }) {
    const account = getAccount(email);
    if (account) account.code ??= String(randomInt(100_000, 1_000_000));
  }

  function createSession(account, { code, password, idempotency_key }) {
    if (code === undefined && (!account?.password || password !== account.password)) {
      throw new HttpError(401, "invalid_credentials");
    }
    if (code !== undefined) {
      if (code !== account?.code) throw new HttpError(401, "invalid_code");
      account.code = null;
    }
    const tokens = { token: randomUUID(), revocation_token: randomUUID() };
    sessions.push({ account, code, idempotency_key, tokens, isRevoked: false });
    return sessions.at(-1);
  }

  function revokeSessions(predicate) {
    for (const session of sessions.filter(predicate)) session.isRevoked = true;
  }

  return {
    addAccount,
    getAccount,
    sendCode,
    revokeSessions,

    register({ email, nickname, age_band }) {
      if (!getAccount(email)) addAccount({ email, nickname: nickname.trim(), age_band });
      sendCode({ email });
    },

    logIn(body) {
      const account = getAccount(body.email);
      const isRepeat = (session) =>
        session.account === account &&
        !session.isRevoked &&
        Boolean(body.code && body.idempotency_key) &&
        session.code === body.code &&
        session.idempotency_key === body.idempotency_key;
      const { tokens } = sessions.find(isRepeat) ?? createSession(account, body);
      return { ...tokens, profile: account.rows.listRows("profiles")[0] };
    },

    logOut(token) {
      const hasToken = ({ tokens }) => Object.values(tokens).includes(token);
      revokeSessions(hasToken);
      if (sessions.find(hasToken)?.account.isDeleted) throw new HttpError(401, "account_deleted");
    },

    /** Returns the account that `token` is signed in to, or throws a 401. */
    authenticate(token) {
      const session = sessions.find(({ tokens }) => tokens.token === token);
      if (session?.account.isDeleted) throw new HttpError(401, "account_deleted");
      if (!session || session.isRevoked) throw new HttpError(401, "unauthorized");
      return session.account;
    },

    deleteAccount(account) {
      account.isDeleted = true;
      accountsByEmail.delete(account.email);
    },
  };
}
