import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createSound } from "../sound";
import { createMockPlayer } from "./createMockPlayer";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));

const ASSET_ID = 12;
let player;

function emitStatus(status) {
  player.playing = status.playing;
  player.emit("playbackStatusUpdate", status);
}

beforeEach(() => {
  jest.clearAllMocks();
  player = createMockPlayer();
  createAudioPlayer.mockReturnValue(player);
});

test("replays a cue from its start with one player", async () => {
  const sound = createSound();

  await sound.playCue(ASSET_ID);
  await sound.playCue(ASSET_ID);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test("creates a looping track paused", () => {
  createSound().createTrack(ASSET_ID, { isLooping: true, volume: 0.5 });

  expect(player).toMatchObject({ loop: true, volume: 0.5 });
  expect(player.play).not.toHaveBeenCalled();
});

test("takes audio focus when a track plays, so that a call interrupts it", () => {
  createSound().createTrack(ASSET_ID).play();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ interruptionMode: "duckOthers" });
});

test("reports an interruption to a track's subscriber", () => {
  const listener = jest.fn();
  createSound().createTrack(ASSET_ID).subscribe(listener);

  [true, true, false].forEach((playing) => emitStatus({ playing, isBuffering: false }));

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("does not report buffering as an interruption", () => {
  const listener = jest.fn();
  createSound().createTrack(ASSET_ID).subscribe(listener);

  emitStatus({ playing: true, isBuffering: false });
  emitStatus({ playing: false, isBuffering: true });

  expect(listener.mock.calls).toEqual([[true]]);
});

test("does not call a released player", () => {
  const track = createSound().createTrack(ASSET_ID);

  track.release();
  track.release();
  track.play();

  expect(player.release).toHaveBeenCalledTimes(1);
  expect(player.play).not.toHaveBeenCalled();
});
