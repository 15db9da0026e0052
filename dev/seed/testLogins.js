const { registerCounsellor, registerMember, setPassword, signIn, signOut } = require("./accounts");
const { requestApi } = require("./api");
const { seedHistory } = require("./history");
const { completeOnboarding } = require("./rows");

const TEST_PASSWORD = "fretless-dev";

const TEST_LOGINS = [
  { description: "New member", email: "new@fretless.test", nickname: "Robin", ageBand: "12-14" },
  {
    description: "Member with 90 days of history",
    email: "sam@fretless.test",
    nickname: "Sam",
    ageBand: "15-17",
    historyDayCount: 90,
  },
  { description: "Counsellor", email: "maya@fretless.test", nickname: "Maya", isCounsellor: true },
  { description: "Counsellor", email: "theo@fretless.test", nickname: "Theo", isCounsellor: true },
];

/** The password is set last, so an account that has one is completely seeded. */
async function hasTestPassword(backend, email) {
  try {
    await signOut(await signIn(backend, { email, password: TEST_PASSWORD }));
    return true;
  } catch (error) {
    if (!error.status) throw error;
    // Any other refusal, such as a demand for the second step, comes from an account that is in use.
    return error.code !== "invalid_credentials";
  }
}

async function seedTestLogin(backend, login) {
  if (await hasTestPassword(backend, login.email)) return;

  const account = await (login.isCounsellor ? registerCounsellor : registerMember)(backend, login);
  const { has_password: hasOwnPassword } = await requestApi(account, "GET", "/account");
  if (!hasOwnPassword) {
    if (login.historyDayCount) {
      await completeOnboarding(account);
      await seedHistory(account, login.historyDayCount);
    }
    await setPassword(account, TEST_PASSWORD);
  }
  await signOut(account);
}

/** Creates each test login that is missing, and leaves the existing ones as they are. */
async function seedTestLogins(backend) {
  await Promise.all(TEST_LOGINS.map((login) => seedTestLogin(backend, login)));
}

module.exports = { TEST_LOGINS, TEST_PASSWORD, seedTestLogins };
