import { START_TIMEOUT_MS, startTestBackend } from "../../stack/testBackend";
import { ENUMS } from "../../../app/src/entities/generated/contract";
import { signIn } from "../accounts";
import { requestApi } from "../api";
import { listRows } from "../rows";
import { seedTestLogins } from "../testLogins";

let backend;

const signInAs = (email) => signIn(backend, { email, password: "fretless-dev" });

beforeAll(async () => {
  backend = await startTestBackend();
  await seedTestLogins(backend);
}, START_TIMEOUT_MS);

afterAll(() => backend?.stop());

test.each([
  ["new@fretless.test", { role: "member", stage: null }],
  ["sam@fretless.test", { role: "member", stage: "preparation" }],
  ["maya@fretless.test", { role: "counsellor" }],
  ["theo@fretless.test", { role: "counsellor" }],
])("%s signs in with the test password", async (email, expectedProfile) => {
  expect((await signInAs(email)).profile).toMatchObject(expectedProfile);
});

test("gives the member with history rows in every table", async () => {
  const account = await signInAs("sam@fretless.test");

  const emptyTables = [];
  for (const table of ENUMS.TableName) {
    if ((await listRows(account, table)).length === 0) emptyTables.push(table);
  }

  expect(emptyTables).toEqual([]);
});

test("keeps a developer's changes when it runs again", async () => {
  const account = await signInAs("sam@fretless.test");
  await requestApi(account, "PATCH", `/profiles/${account.userId}`, { stage: "action" });

  await seedTestLogins(backend);

  expect((await signInAs("sam@fretless.test")).profile.stage).toBe("action");
});
