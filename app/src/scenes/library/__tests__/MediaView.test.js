import { act, fireEvent, screen } from "@testing-library/react-native";

import { createContentItem, createMediaItem } from "../../../../../dev/testing/contentItems";
import { pressButton, pressControl, setOnline } from "../../../../../dev/testing/interactions";
import { openRow, renderItem } from "./renderLibrary";

const podcast = createMediaItem("Calm");
const video = createMediaItem("Clip", { type: "video", captions: [{ start_s: 2, end_s: 4, text: "Breathe out." }] });

async function playItem(item, otherItems) {
  const { media } = (await renderItem(item, otherItems)).platform;
  await pressButton("Play");
  return { media, updateStatus: (changes) => act(async () => media.updateStatus(changes)) };
}

jest.useFakeTimers();

test("shows the size and the transcript, and loads no media before Play", async () => {
  const { platform } = await renderItem(podcast);

  expect(await screen.findByText("1.2 MB download")).toBeOnTheScreen();
  expect(screen.getByText("The body.")).toBeOnTheScreen();
  expect([platform.media.loadedUri, platform.files.downloadedUrls]).toEqual([null, []]);
});

test("streams on Play and saves an offline copy once it advances", async () => {
  const { media, updateStatus } = await playItem(podcast);
  expect([media.loadedUri, media.getStatus().isPlaying]).toEqual(["http://api.fretless.test/media/Calm.m4a", true]);

  await updateStatus({ positionSeconds: 1 });

  expect(await screen.findByText("Saved offline · 1.2 MB")).toBeOnTheScreen();
});

test("skips forward by 10 s", async () => {
  await playItem(podcast);

  await pressButton("Forward 10 seconds");

  expect(screen.getByText("0:10")).toBeOnTheScreen();
});

test("seeks when the thumb is released", async () => {
  const { media } = await playItem(podcast);
  const slider = screen.getByLabelText("Position");
  fireEvent(slider, "slidingStart", 0);
  fireEvent(slider, "change", 30);
  expect(media.getStatus().positionSeconds).toBe(0);

  await act(async () => fireEvent(slider, "slidingComplete", 30));

  expect(media.getStatus().positionSeconds).toBe(30);
});

test("shows the caption for the position until captions are turned off", async () => {
  const { updateStatus } = await playItem(video);
  await updateStatus({ positionSeconds: 3 });
  expect(screen.getByText("Breathe out.")).toBeOnTheScreen();

  await pressControl("switch", "Captions");

  expect(screen.queryByText("Breathe out.")).toBeNull();
});

test("pauses when another screen opens", async () => {
  const relatedItem = createContentItem("Related");
  const { media } = await playItem(podcast, [relatedItem]);

  await openRow(relatedItem);

  expect(media.getStatus().isPlaying).toBe(false);
});

test("pauses when the help sheet opens", async () => {
  const { media } = await playItem(podcast);

  await pressButton("Need help now");

  expect(media.getStatus().isPlaying).toBe(false);
});

test("pauses when the app locks", async () => {
  const { services, platform } = await renderItem(podcast);
  await act(() => services.appLock.setPin("2580"));
  await pressButton("Play");

  await act(async () => platform.appState.setActive(false));

  expect(platform.media.getStatus().isPlaying).toBe(false);
});

test("resumes from where playback failed", async () => {
  const { media, updateStatus } = await playItem(podcast);
  await updateStatus({ positionSeconds: 20, isPlaying: false, error: "connection lost" });
  await updateStatus({ positionSeconds: 0, error: null });

  await pressButton("Try again");

  expect(media.getStatus()).toMatchObject({ positionSeconds: 20, isPlaying: true });
});

test("reports 30 s of buffering as a failure", async () => {
  const { updateStatus } = await playItem(podcast);
  await updateStatus({ isBuffering: true });
  expect(screen.getByText("Loading…")).toBeOnTheScreen();

  await act(async () => jest.advanceTimersByTime(30_000));

  expect(screen.getByText("That stopped playing")).toBeOnTheScreen();
});

test("offers the transcript offline when the media was never played", async () => {
  const device = await renderItem(podcast);
  await screen.findByText("Transcript");

  await setOnline(device, false);

  expect(screen.getByText("Playing this needs a connection")).toBeOnTheScreen();
});
