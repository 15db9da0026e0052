import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressButton, pressControl } from "../../../../../dev/testing/interactions";
import { openActivity } from "../../../../../dev/testing/openActivity";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

jest.mock("../../../../assets/sounds/bell.m4a", () => "bell");
jest.mock("../../../../assets/sounds/breatheIn.m4a", () => "breatheIn");
jest.mock("../../../../assets/sounds/breatheOut.m4a", () => "breatheOut");
jest.mock("../../../../assets/sounds/hold.m4a", () => "hold");
jest.mock("../../../../assets/sounds/waves.m4a", () => "waves");

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibility.mockClear();
});
afterEach(() => jest.useRealTimers());

/** Renders after each second, since React merges all the updates of one `act`. */
async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) await act(() => jest.advanceTimersByTimeAsync(1000));
}

const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
const getTimer = () => screen.getByRole("timer");

async function openExercise(title, preferences = {}) {
  const device = await launchSignedInDevice();
  for (const [name, value] of Object.entries(preferences)) await device.services.preferences.setValue(name, value);
  await openActivity(device, title);
  return device.platform;
}

describe("breathing", () => {
  async function startBreathing(settings) {
    const breathing = { pattern: "longExhale", pace: "steady", minutes: 1, ...settings };
    const platform = await openExercise("Breathe", { breathing });
    await pressButton("Start");
    return platform;
  }

  it("is silent until it is started", async () => {
    const { sound, keepAwake } = await openExercise("Breathe");

    await advanceSeconds(5);

    expect(getTimer()).toHaveTextContent("2:00 left");
    expect(sound.playedCues).toEqual([]);
    expect(keepAwake.lockCount).toBe(0);
  });

  it("changes the text, sound, haptic and announcement in the same millisecond", async () => {
    const { sound, haptics } = await startBreathing();
    const getCues = () => [sound.playedCues.at(-1), haptics.played.length, getAnnouncements().at(-1)];

    await act(() => jest.advanceTimersByTimeAsync(3999));
    expect(screen.getByRole("heading", { name: "Breathe in" })).toBeOnTheScreen();
    expect(getCues()).toEqual(["breatheIn", 1, "Breathe in"]);

    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(screen.getByRole("heading", { name: "Breathe out" })).toBeOnTheScreen();
    expect(getCues()).toEqual(["breatheOut", 2, "Breathe out"]);
  });

  it("follows a newly chosen pattern and pace from the beginning", async () => {
    const { sound } = await startBreathing();
    await advanceSeconds(2);
    await pressButton(/Change pattern/);
    await pressControl("radio", "Box breathing");
    await pressControl("radio", "Quicker");
    await pressButton("Done");
    sound.playedCues.length = 0;

    await pressButton("Start");
    await advanceSeconds(12);

    expect(sound.playedCues).toEqual(["breatheIn", "hold", "breatheOut", "hold", "breatheIn"]);
    expect(getTimer()).toHaveTextContent("0:48 left");
  });

  it("resumes within the phase where it was paused", async () => {
    await startBreathing();
    await advanceSeconds(3);
    await pressButton("Pause");
    await advanceSeconds(5);

    await pressButton("Resume");
    expect(screen.getByRole("heading", { name: "Breathe in" })).toBeOnTheScreen();

    await advanceSeconds(1);
    expect(screen.getByRole("heading", { name: "Breathe out" })).toBeOnTheScreen();
  });

  it("only announces the phases when sound and vibration are off", async () => {
    const { sound, haptics } = await openExercise("Breathe");
    await pressControl("switch", "Sound");
    await pressControl("switch", "Vibration");

    await pressButton("Start");
    await advanceSeconds(4);

    expect([sound.playedCues, haptics.played]).toEqual([[], []]);
    expect(getAnnouncements()).toEqual(["Breathe in", "Breathe out"]);
  });

  it("announces no phase over the help sheet", async () => {
    await startBreathing();

    await pressButton("Need help now");
    await advanceSeconds(5);

    expect(getAnnouncements()).toEqual(["Breathe in", "Someone will listen"]);
  });

  it("ignores a change of the device's date", async () => {
    await startBreathing();

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceSeconds(1);

    expect(getTimer()).toHaveTextContent("0:59 left");
  });

  it("ends with the bell and can be repeated", async () => {
    const { sound } = await startBreathing();

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(sound.playedCues.at(-1)).toBe("bell");

    await pressButton("Go again");
    expect(getTimer()).toHaveTextContent("1:00 left");
  });
});

describe("mindfulness", () => {
  async function startMindfulness(ambienceLabel = "Waves") {
    const platform = await openExercise("Mindfulness", {
      mindfulness: { focus: "breath", minutes: 1, ambience: "rain" },
    });
    await pressControl("radio", "My body");
    await pressControl("radio", ambienceLabel);
    await pressButton("Start");
    return platform;
  }

  const listPlayingSources = (sound) => sound.tracks.filter(({ isPlaying }) => isPlaying).map(({ source }) => source);

  it("loops the chosen sound and keeps the screen awake", async () => {
    const { sound, keepAwake } = await startMindfulness();

    expect(sound.tracks).toMatchObject([{ source: "waves", isLooping: true, isPlaying: true }]);
    expect(keepAwake.lockCount).toBe(1);
  });

  it("shows and announces the next line of guidance after 10 seconds", async () => {
    await startMindfulness("None");

    await advanceSeconds(10);

    const expectedLine = "Feel your feet. Are they warm, cool, tingly, or nothing much?";
    expect(screen.getByText(expectedLine)).toBeOnTheScreen();
    expect(getAnnouncements().at(-1)).toBe(expectedLine);
  });

  it("keeps running when it is muted", async () => {
    const { sound } = await startMindfulness();

    await pressControl("switch", "Sound");
    await advanceSeconds(2);

    expect(listPlayingSources(sound)).toEqual([]);
    expect(getTimer()).toHaveTextContent("0:58 left");
  });

  it.each([
    ["the background", ({ appState }) => appState.setActive(false), ({ appState }) => appState.setActive(true)],
    ["a call", ({ sound }) => sound.interrupt(), ({ sound }) => sound.tracks[0].play()],
  ])("counts no time during %s and waits to be resumed", async (_cause, interrupt, endInterruption) => {
    const platform = await startMindfulness();
    await advanceSeconds(5);

    await act(async () => interrupt(platform));
    await act(() => jest.advanceTimersByTimeAsync(90_000));
    await act(async () => endInterruption(platform));
    expect(getTimer()).toHaveTextContent("0:55 left");
    expect([listPlayingSources(platform.sound), platform.keepAwake.lockCount]).toEqual([[], 0]);

    await pressButton("Resume");
    await advanceSeconds(1);
    expect(getTimer()).toHaveTextContent("0:54 left");
    expect(listPlayingSources(platform.sound)).toEqual(["waves"]);
  });

  it("ends on the minute, releasing the sound and the screen", async () => {
    const { sound, keepAwake } = await startMindfulness();

    await act(() => jest.advanceTimersByTimeAsync(59_999));
    expect(getTimer()).toHaveTextContent("0:01 left");

    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(screen.getByText("You made some space")).toBeOnTheScreen();
    expect([listPlayingSources(sound), keepAwake.lockCount]).toEqual([[], 0]);
  });

  it("releases the sound and the screen when it is closed", async () => {
    const { sound, keepAwake } = await startMindfulness();

    await pressButton("Close");

    expect([listPlayingSources(sound), keepAwake.lockCount]).toEqual([[], 0]);
  });
});

describe("grounding", () => {
  it("counts down through the five senses", async () => {
    await openExercise("Grounding");
    const checkboxCounts = [];

    for (const label of ["Next", "Next", "Next", "Next", "Finish"]) {
      checkboxCounts.push(screen.getAllByRole("checkbox").length);
      await pressButton(label);
    }

    expect(checkboxCounts).toEqual([5, 4, 3, 2, 1]);
    expect(screen.getByText("You made some space")).toBeOnTheScreen();
  });

  it("ticks a thing for the current sense only", async () => {
    await openExercise("Grounding");

    await pressControl("checkbox", "Thing 2 of 5");
    expect(screen.getByRole("checkbox", { name: "Thing 2 of 5" })).toBeChecked();

    await pressButton("Next");
    expect(screen.getByRole("checkbox", { name: "Thing 2 of 4" })).not.toBeChecked();
  });
});
