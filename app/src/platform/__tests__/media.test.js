import { act, renderHook } from "@testing-library/react-native";
import { useAudioPlayer } from "expo-audio";
import { useVideoPlayer } from "expo-video";

import { media } from "../media";
import { createMockPlayer } from "./createMockPlayer";

jest.mock("expo-audio", () => ({ useAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }));
jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn() }));

const AUDIO_STATUS = { currentTime: 0, duration: 90, playing: false, isBuffering: false, isLoaded: true, error: null };

const AUDIO_DRIVER = {
  hookName: "useAudioPlayback",
  usePlayer: useAudioPlayer,
  loadedProperties: { isLoaded: true, duration: 90 },
  emitProgress: (player, currentTime) =>
    player.emit("playbackStatusUpdate", { ...AUDIO_STATUS, currentTime, playing: true }),
  emitError: (player, error) => player.emit("playbackStatusUpdate", { ...AUDIO_STATUS, error }),
  getSeekPosition: (player) => player.seekTo.mock.lastCall[0],
};

const VIDEO_DRIVER = {
  hookName: "useVideoPlayback",
  usePlayer: useVideoPlayer,
  loadedProperties: { status: "readyToPlay", duration: 90 },
  emitProgress(player, currentTime) {
    player.emit("playingChange", { isPlaying: true });
    player.emit("timeUpdate", { currentTime });
  },
  emitError: (player, message) => player.emit("statusChange", { status: "error", error: { message } }),
  getSeekPosition: (player) => player.currentTime,
};

describe.each([AUDIO_DRIVER, VIDEO_DRIVER])("$hookName", (driver) => {
  function renderPlayback(properties = driver.loadedProperties) {
    const player = createMockPlayer(properties);
    driver.usePlayer.mockReturnValue(player);
    return { player, ...renderHook(media[driver.hookName], { initialProps: "file:///first" }) };
  }

  test("is buffering until the source loads", () => {
    expect(renderPlayback({}).result.current.status.isBuffering).toBe(true);
  });

  test("does not play a loaded source by itself", () => {
    const { player, result } = renderPlayback();

    expect(result.current.status).toEqual({
      positionSeconds: 0,
      durationSeconds: 90,
      isPlaying: false,
      isBuffering: false,
      error: null,
    });
    expect(player.play).not.toHaveBeenCalled();
  });

  test("reports progress", () => {
    const { player, result } = renderPlayback();

    act(() => driver.emitProgress(player, 12));

    expect(result.current.status).toMatchObject({ positionSeconds: 12, isPlaying: true });
  });

  test.each([
    [-15, 0],
    [120, 90],
  ])("clamps a seek to %d at %d", (seconds, expected) => {
    const { player, result } = renderPlayback();

    act(() => result.current.seek(seconds));

    expect(driver.getSeekPosition(player)).toBe(expected);
  });

  test("restarts when played at the end", () => {
    const { player, result } = renderPlayback();
    act(() => driver.emitProgress(player, 90));

    act(() => result.current.play());

    expect(driver.getSeekPosition(player)).toBe(0);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test("keeps an error when later events omit it", () => {
    const { player, result } = renderPlayback();

    act(() => driver.emitError(player, "HTTP 404"));
    act(() => driver.emitProgress(player, 0));

    expect(result.current.status).toMatchObject({ error: "HTTP 404", isPlaying: false, isBuffering: false });
  });

  test("clears an error when the uri changes", () => {
    const { player, result, rerender } = renderPlayback();
    act(() => driver.emitError(player, "HTTP 404"));

    driver.usePlayer.mockReturnValue(createMockPlayer(driver.loadedProperties));
    rerender("file:///second");

    expect(result.current.status).toMatchObject({ error: null, durationSeconds: 90 });
  });
});
