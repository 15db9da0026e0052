import { act, screen, waitFor } from "@testing-library/react-native";

import { createAccountServer, openSettings } from "../../../../../dev/testing/accountRoutes";
import { pressButton, pressControl, typeInto } from "../../../../../dev/testing/interactions";
import { createWorryFields, TEST_EMAIL } from "../../../../../dev/testing/testDevice";

const PROFILE_ROW = /^Sam, Age/;

describe("profile", () => {
  it("syncs a new nickname and age band", async () => {
    const { server } = await openSettings(PROFILE_ROW);
    await typeInto("Nickname", "  Riley ");
    await pressControl("radio", "18–25");
    await pressButton("Save");
    await waitFor(() =>
      expect(server.listRows(TEST_EMAIL, "profiles")).toMatchObject([{ nickname: "Riley", age_band: "18-25" }]),
    );
  });

  it("refuses an empty nickname", async () => {
    await openSettings(PROFILE_ROW);
    await typeInto("Nickname", " ");
    await pressButton("Save");
    expect(screen.getByText("Pick a nickname.")).toBeOnTheScreen();
  });

  it("refuses an age band under the minimum age", async () => {
    const { services } = await openSettings(PROFILE_ROW, {
      server: createAccountServer({ service: { minimum_age: 15 } }),
    });
    await pressControl("radio", "12–14");
    await pressButton("Save");
    expect(screen.getByText(/You need to be 15 or older/)).toBeOnTheScreen();
    expect(services.store.getProfile().age_band).toBe("15-17");
  });

  it("does not ask again about the band that the member already has", async () => {
    const { services } = await openSettings(PROFILE_ROW, {
      server: createAccountServer({ service: { minimum_age: 16 } }),
    });
    await typeInto("Nickname", "Riley");
    await pressButton("Save");
    await waitFor(() => expect(services.store.getProfile().nickname).toBe("Riley"));
  });
});

it("shows a counsellor only what applies to them", async () => {
  await openSettings(null, { profile: { role: "counsellor" } });
  expect(screen.getByRole("button", { name: "Signed-in devices" })).toBeOnTheScreen();
  expect(screen.queryByText(/Daily reminder|Safety plan|Summary to share|Export my data|Delete account/)).toBeNull();
});

it("stores the appearance", async () => {
  const { services } = await openSettings();
  await pressControl("radio", "Dark");
  expect(services.preferences.getValue("appearance")).toBe("dark");
});

it("changes the helpline country", async () => {
  await openSettings(/^Helpline country/);
  await pressControl("radio", "Ireland");
  expect(screen.getByRole("button", { name: "Helpline country, Ireland" })).toBeOnTheScreen();
});

it("counts the changes that wait for a connection", async () => {
  const { services, platform } = await openSettings();
  await act(async () => {
    platform.network.setOnline(false);
    await services.store.saveRow("worries", createWorryFields());
  });
  expect(screen.getByText("1 change saved only on this phone")).toBeOnTheScreen();
});

it("states the service's limits and the library's origin on the privacy page", async () => {
  await openSettings("Your privacy");
  expect(screen.getByText("We may tell someone if you are in danger.")).toBeOnTheScreen();
  expect(screen.getByText(/written by an AI model, and its voices are computer-made/)).toBeOnTheScreen();
});

describe("log out", () => {
  const WORRY_ID = "0b6f7a52-6f0c-4d0e-9d53-0c1f3c1f7a01";

  async function openLogOutSheet(drafts) {
    const { services } = await openSettings(null, { rows: { worries: [createWorryFields({ id: WORRY_ID })] } });
    await act(() => Promise.all(Object.entries(drafts).map(([key, value]) => services.drafts.setValue(key, value))));
    await pressButton("Log out");
  }

  it("warns of each draft that holds the member's words", async () => {
    await openLogOutSheet({
      "journal/new": { body: "Half a thought" },
      "journal/thought-check": { thought: "Nobody likes me" },
      "mood/2027-01-10": { note: "Long day" },
      [`worry/${WORRY_ID}`]: { id: WORRY_ID, title: "Maths exam" },
    });
    expect(screen.getByText(/^You have 4 drafts\./)).toBeOnTheScreen();
  });

  it("does not warn of drafts that are blank, unchanged or only taps", async () => {
    await openLogOutSheet({
      "worry/new": { id: "new", title: " ", tags: ["stress"], intensity: 5, avatar: { shape: "blob" } },
      [`worry/${WORRY_ID}`]: { id: WORRY_ID, title: "Exam stress" },
      "journal/thought-check": { stepIndex: 0, thought: "", updated_at: "2027-01-10T10:00:00Z" },
      "mood/2027-01-10": { mood: 3, emotions: [] },
      quiz: { stepIndex: 2, answers: [1, 2] },
    });
    expect(screen.getByText(/^Everything is cleared from this phone/)).toBeOnTheScreen();
  });
});
