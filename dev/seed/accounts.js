const { runServerCommand } = require("../stack/backend");
const { receiveCode } = require("../stack/mailSink");
const { requestApi } = require("./api");

/**
 * @typedef {object} Account A user with a session of its own, for arranging and reading data through the API.
 * @property {string} apiUrl
 * @property {string} token
 * @property {string} email
 * @property {string} userId
 * @property {object} profile The profile at sign-in.
 */

/** Returns a new sign-in code for an existing account. */
function requestSignInCode(backend, email) {
  return receiveCode(backend, email, () => requestApi(backend, "POST", "/auth/code", { email }));
}

/** @returns {Promise<Account>} */
async function signIn(backend, credentials) {
  const { token, profile } = await requestApi(backend, "POST", "/auth/login", credentials);
  return { apiUrl: backend.apiUrl, token, email: credentials.email, userId: profile.id, profile };
}

/** Returns the code that completes the registration of a member. */
function requestRegistrationCode(backend, { email, nickname, ageBand }) {
  const body = { email, nickname, age_band: ageBand };
  return receiveCode(backend, email, () => requestApi(backend, "POST", "/auth/register", body));
}

async function registerMember(backend, details) {
  return signIn(backend, { email: details.email, code: await requestRegistrationCode(backend, details) });
}

async function registerCounsellor(backend, { email, nickname }) {
  await runServerCommand(backend, ["counsellor", "add", "--email", email, "--nickname", nickname]);
  return signIn(backend, { email, code: await requestSignInCode(backend, email) });
}

/** Sets a first password, which needs no confirmation just after a sign-in by code. */
function setPassword(account, password) {
  return requestApi(account, "PUT", "/account/password", { new_password: password });
}

function signOut(account) {
  return requestApi(account, "POST", "/auth/logout");
}

module.exports = { registerCounsellor, registerMember, requestSignInCode, setPassword, signIn, signOut };
