import { test as baseTest, expect } from "@playwright/test";
import { queryDatabase } from "../../dev/stack/database";
import { receiveCode } from "../../dev/stack/mailSink";
import { checkAccessibility } from "./accessibility";
import { createCounsellor, createMember } from "./accounts";
import { launchApp, recordProblems } from "./devices";
import { saveScreenshots } from "./screenshots";
import { addSignedInStorage } from "./signedInStorage";

export { expect };
export { requestApi } from "../../dev/seed/api";
export { getDayBeforeToday, listRows, writeRows } from "../../dev/seed/rows";
export { createUniqueEmail } from "./accounts";
export { setOffline } from "./devices";

export const test = baseTest.extend({
  /** The addresses of the server, the inbox, the database and the preview. */
  backend: ({}, use) => use(JSON.parse(process.env.E2E_BACKEND)),

  /** Creates accounts and opens devices. The test fails if a device throws or contacts another host. */
  async fretless({ backend, browser }, use) {
    const contexts = [];
    const problems = [];

    /**
     * Opens a new device that is signed in as `account` with its own session, or signed out without one.
     * `prepare(context)` runs before the app loads; other options go to `browser.newContext`.
     */
    async function openDevice(account, { prepare, ...contextOptions } = {}) {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      if (account) await addSignedInStorage(context, backend, account);
      recordProblems(context, backend, problems);
      await prepare?.(context);
      return launchApp(context, backend);
    }

    async function openAccount(account) {
      return { account, page: await openDevice(account) };
    }

    await use({
      createMember: (options) => createMember(backend, options),
      createCounsellor: (options) => createCounsellor(backend, options),
      openDevice,
      openMember: async (options) => openAccount(await createMember(backend, options)),
      openCounsellor: async (options) => openAccount(await createCounsellor(backend, options)),
      receiveCode: (email, requestCode) => receiveCode(backend, email, requestCode),
      queryDatabase: (text, values) => queryDatabase(backend.databaseUrl, text, values),
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
    expect(problems).toEqual([]);
  },

  /** `capture(page, name, {hasTabletLayout})` saves screenshots of a state, or checks its accessibility in `npm test`. */
  capture: ({}, use, testInfo) => use(testInfo.project.name === "screenshots" ? saveScreenshots : checkAccessibility),
});
