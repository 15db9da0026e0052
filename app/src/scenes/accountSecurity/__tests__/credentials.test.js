import { screen } from "@testing-library/react-native";

import { HttpError } from "../../../../../dev/fakeServer";
import { createAccountServer, listRequestBodies, openSettings } from "../../../../../dev/testing/accountRoutes";
import { pressButton, typeInto } from "../../../../../dev/testing/interactions";
import { relaunchApp, renderApp } from "../../../../../dev/testing/renderApp";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const NEW_PASSWORD = "purple kettle window";
const RECOVERY_CODE = "ABCD-EFGH-JKLM-NPQR-STUV";
const CODE_LABEL = "Code sent to sam@example.com";

describe("password", () => {
  async function submitNewPassword(password, account) {
    const server = createAccountServer({ account });
    server.setRoute("PUT /account/password", ({ body: { confirmation } }) => {
      if (!confirmation.code) throw new HttpError(403, "confirmation_required", "code");
      if (confirmation.code !== "123456") throw new HttpError(403, "confirmation_failed", "code");
    });
    await openSettings(/^Password/, { server });
    await typeInto("New password", password);
    await pressButton("Continue");
    return server;
  }

  it.each([
    ["9 characters", "123456789", "Use at least 10 characters."],
    ["73 bytes", `${"é".repeat(36)}a`, "That’s too long. Take a few characters off."],
  ])("refuses %s without a request", async (_description, password, expectedMessage) => {
    const server = await submitNewPassword(password);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listRequestBodies(server, "PUT /account/password")).toEqual([]);
  });

  it("shows a wrong code beside its field and accepts the next one", async () => {
    await submitNewPassword(NEW_PASSWORD);
    await typeInto(CODE_LABEL, "000000");
    await pressButton("Save password");
    await screen.findByText(/That code isn’t right/);
    await typeInto(CODE_LABEL, "123 456");
    await pressButton("Save password");
    expect(await screen.findByText("Password saved")).toBeOnTheScreen();
  });

  it("sends the recovery code in place of a forgotten password", async () => {
    const server = await submitNewPassword(NEW_PASSWORD, { is_two_step_enabled: true });
    await typeInto("Current password", "a wrong guess");
    await pressButton("I’ve forgotten my password");
    await typeInto(CODE_LABEL, "123456");
    await typeInto("Recovery code", RECOVERY_CODE);
    await pressButton("Save password");
    await screen.findByText("Password saved");
    expect(listRequestBodies(server, "PUT /account/password").at(-1)).toEqual({
      new_password: NEW_PASSWORD,
      confirmation: { code: "123456", recovery_code: RECOVERY_CODE },
    });
  });
});

it("refuses the current address as the new one", async () => {
  await openSettings(/^E-mail/);
  await typeInto("New e-mail", " SAM@example.com ");
  await pressButton("Send the codes");
  expect(screen.getByText("That’s the address you already use.")).toBeOnTheScreen();
});

describe("two-step sign-in", () => {
  async function submitSetUp(handleRequest = () => ({ recovery_code: RECOVERY_CODE })) {
    const server = createAccountServer();
    server.setRoute("PUT /account/two-step", handleRequest);
    const device = await openSettings(/^Two-step sign-in/, { server });
    await pressButton("Set it up");
    await typeInto("Current password", NEW_PASSWORD);
    await pressButton("Continue");
    return device;
  }

  it("shows the recovery code without storing it", async () => {
    const { platform } = await submitSetUp();
    await screen.findByText("NPQR");
    expect([...platform.keyValueStorage.values.values(), ...platform.secureStore.values.values()].join()).not.toContain(
      "NPQR",
    );
  });

  it("asks before Back leaves the recovery code", async () => {
    await submitSetUp();
    await screen.findByText("NPQR");
    await pressButton("Back");
    expect(screen.getByText("Have you written it down?")).toBeOnTheScreen();
  });

  it("shows a wrong password beside its field", async () => {
    await submitSetUp(() => {
      throw new HttpError(403, "confirmation_failed", "password");
    });
    expect(await screen.findByText(/That password isn’t right/)).toBeOnTheScreen();
  });

  it("keeps the offer on Home hidden after a restart", async () => {
    const device = await launchSignedInDevice({ server: createAccountServer() });
    await renderApp(device);
    await pressButton("Hide this tip");
    await relaunchApp(device);
    expect(screen.queryByText("Can others read your e-mail?")).toBeNull();
  });
});
