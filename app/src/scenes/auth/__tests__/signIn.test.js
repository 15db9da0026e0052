import { screen, waitFor } from "@testing-library/react-native";

import { HttpError } from "../../../../../dev/fakeServer";
import { pressButton, pressControl, setOnline, typeInto } from "../../../../../dev/testing/interactions";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { launchDevice, launchSignedInDevice, TEST_EMAIL, TEST_PASSWORD } from "../../../../../dev/testing/testDevice";

async function renderSignedOutApp() {
  const device = await launchDevice();
  device.server.addAccount({ email: TEST_EMAIL, password: TEST_PASSWORD, nickname: "Sam", age_band: "15-17" });
  await renderApp(device);
  return device;
}

async function requestCode() {
  await pressButton("Sign in");
  await typeInto("E-mail", TEST_EMAIL);
  await pressButton("Send my code");
  await screen.findByLabelText("Six-digit code");
}

async function submitPassword(email, password) {
  await pressButton("Sign in");
  await pressButton("Use a password instead");
  await typeInto("E-mail", email);
  await typeInto("Password", password);
  await pressButton("Sign in");
}

describe("creating an account", () => {
  async function openForm(minimumAge) {
    const device = await launchDevice();
    device.server.setRoute("GET /service", () => ({ name: "Service", phone_number: "1", minimum_age: minimumAge }));
    await renderApp(device);
    await pressButton("Create account");
    await typeInto("Nickname", "Riley");
    await typeInto("E-mail", "riley@example.com");
    await pressControl("radio", "12–14");
  }

  it("shows the error beside an invalid e-mail address", async () => {
    await openForm(12);
    await typeInto("E-mail", "riley");
    await pressButton("Send my code");
    expect(await screen.findByText("That doesn’t look like an e-mail address.")).toBeOnTheScreen();
  });

  it("refuses an age band below the minimum age", async () => {
    await openForm(16);
    await pressButton("Send my code");
    expect(await screen.findByText(/You need to be 16 or older/)).toBeOnTheScreen();
  });

  it("refuses an unconfirmed age when the minimum falls inside the band", async () => {
    await openForm(13);
    await pressButton("Send my code");
    expect(await screen.findByText(/You need to be 13 or older/)).toBeOnTheScreen();
  });

  it("accepts a confirmed age when the minimum falls inside the band", async () => {
    await openForm(13);
    await pressControl("switch", "I’m 13 or older");
    await pressButton("Send my code");
    expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
  });
});

describe("signing in", () => {
  it("submits a pasted code that contains spaces", async () => {
    const { server } = await renderSignedOutApp();
    await requestCode();
    await typeInto("Six-digit code", ` ${server.getCode(TEST_EMAIL).replace(/^\d{3}/, "$& ")} `);
    expect(await screen.findByText("Hi, Sam")).toBeOnTheScreen();
  });

  it("explains a wrong code", async () => {
    const { server } = await renderSignedOutApp();
    await requestCode();
    await typeInto("Six-digit code", server.getCode(TEST_EMAIL) === "000000" ? "000001" : "000000");
    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  it("keeps the typed address when the server cannot be reached", async () => {
    const { platform } = await renderSignedOutApp();
    await setOnline({ platform }, false);
    await submitPassword(TEST_EMAIL, TEST_PASSWORD);
    await screen.findByText(/We can’t reach Fretless/);
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(TEST_EMAIL);
  });

  it("sends the password with the recovery code when the e-mailed code is unavailable", async () => {
    const { server } = await renderSignedOutApp();
    server.setRoute("POST /auth/login", () => {
      throw new HttpError(401, "code_required");
    });
    await submitPassword(TEST_EMAIL, TEST_PASSWORD);
    await pressButton("Use my recovery code");
    await typeInto("Recovery code", "ABCD-EFGH");
    await pressButton("Sign in");
    await waitFor(() =>
      expect(server.requests.at(-1).body).toMatchObject({ password: TEST_PASSWORD, recovery_code: "ABCD-EFGH" }),
    );
  });

  it("warns before another account's data is wiped", async () => {
    const device = await launchSignedInDevice();
    device.server.addAccount({ email: "jo@example.com", password: TEST_PASSWORD, nickname: "Jo", age_band: "18-25" });
    device.server.revokeSessions(TEST_EMAIL);
    await renderApp(device);
    await screen.findByText(/You’ve been signed out/);
    await submitPassword("jo@example.com", TEST_PASSWORD);
    expect(await screen.findByText("Someone else’s things are here")).toBeOnTheScreen();
  });
});
