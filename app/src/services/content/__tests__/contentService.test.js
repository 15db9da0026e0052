import { FAKE_API_URL, HttpError, createFakeServer } from "../../../../../dev/fakeServer";
import { createContentItem, createMediaItem } from "../../../../../dev/testing/contentItems";
import { launchSignedInDevice } from "../../../../../dev/testing/testDevice";

const article = createContentItem("sleep");
const podcast = createMediaItem("calm");
const questTemplate = { id: "walk", title: "Take a walk", stage: "action", area: "movement", xp: 10 };

async function launchLibrary(contentItems = [article, podcast], options) {
  const server = createFakeServer({ contentItems, questTemplates: [questTemplate] });
  const device = await launchSignedInDevice({ server, ...options });
  await device.services.content.refresh();
  return { ...device, content: device.services.content };
}

async function restartOffline(device) {
  device.platform.network.setOnline(false);
  const { services, platform } = await device.restart();
  platform.network.setOnline(false);
  await services.content.refresh();
  return services.content;
}

/** Resolves with each item that `openItem` reports. */
async function openItem(content, { id }) {
  const items = [];
  await content.openItem(id, (item) => items.push(item));
  return items;
}

async function playItem(content, item) {
  await openItem(content, item);
  await content.cacheMedia(item);
}

const listSlugs = (content) => content.itemState.getState().items.map(({ slug }) => slug);
const listFileNames = async (platform) => (await platform.files.listCachedFiles()).map(({ name }) => name);
const listContentKeys = async (platform) =>
  (await platform.keyValueStorage.getAllKeys()).filter((key) => key.includes("content"));
const waitForChange = (state) => new Promise((resolve) => state.subscribe(resolve));

describe("lists", () => {
  test("keeps the items and quest templates for an offline launch", async () => {
    const content = await restartOffline(await launchLibrary());

    expect(listSlugs(content)).toEqual(["sleep", "calm"]);
    expect(content.questTemplateState.getState()).toEqual({ items: [questTemplate], isLoading: false, error: null });
  });

  test("reloads a list of 2,000 items", async () => {
    const items = Array.from({ length: 2000 }, (_, index) => createContentItem(`item-${index}`));

    expect(listSlugs(await restartOffline(await launchLibrary(items)))).toHaveLength(2000);
  });

  test.each([
    ["foreground", ({ appState }, isAvailable) => appState.setActive(isAvailable)],
    ["reconnect", ({ network }, isAvailable) => network.setOnline(isAvailable)],
  ])("refreshes on %s", async (_, setAvailable) => {
    const { content, platform, server } = await launchLibrary();
    setAvailable(platform, false);
    server.content.items = [article];

    setAvailable(platform, true);
    await waitForChange(content.itemState);

    expect(listSlugs(content)).toEqual(["sleep"]);
  });

  test.each([
    ["has no newer version", () => undefined],
    ["is replaced by a captive portal", () => new Response("<html>")],
    ["returns other JSON", () => ({})],
  ])("keeps the list when the server %s", async (_, handler) => {
    const { content, server } = await launchLibrary();
    server.setRoute("GET /content-items", handler);

    await content.refresh();

    expect(content.itemState.getState()).toMatchObject({ items: { length: 2 }, error: null });
  });

  test("reports a failed first load, then retries after 15 s", async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const server = createFakeServer();
    server.setRoute("GET /content-items", () => Promise.reject(new HttpError(503, "unavailable")));
    const { content } = await launchLibrary([], { server });
    expect(content.itemState.getState()).toMatchObject({ isLoading: false, error: { code: "unavailable" } });
    server.setRoute("GET /content-items", () => ({ version: "1", items: [article] }));

    jest.advanceTimersByTime(15_000);
    await waitForChange(content.itemState);

    expect(listSlugs(content)).toEqual(["sleep"]);
    jest.useRealTimers();
  });
});

describe("viewed items", () => {
  test("opens a viewed item and its media offline after a restart", async () => {
    const device = await launchLibrary();
    await playItem(device.content, podcast);

    const content = await restartOffline(device);

    expect(await openItem(content, podcast)).toEqual([podcast]);
    expect(await content.getMediaUri(podcast)).toBe("file:///downloads/calm.m4a");
  });

  test("rejects an item that was never viewed while offline", async () => {
    const content = await restartOffline(await launchLibrary());

    await expect(openItem(content, article)).rejects.toMatchObject({ code: "network_failed" });
  });

  test("reports the cached item first and then the edited one", async () => {
    const { content, server } = await launchLibrary();
    await openItem(content, article);
    server.content.items = [{ ...article, version: "2", body_md: "Edited." }];
    await content.refresh();

    expect((await openItem(content, article)).map((item) => item.body_md)).toEqual(["The body.", "Edited."]);
  });

  test("opens an item when the disk is full", async () => {
    const { content, platform } = await launchLibrary();
    platform.keyValueStorage.failWrites();

    expect(await openItem(content, article)).toEqual([article]);
  });

  test("streams media that the system has purged", async () => {
    const { content, platform } = await launchLibrary();
    await playItem(content, podcast);
    await platform.files.removeAll();

    expect(await content.getMediaUri(podcast)).toBe("http://api.fretless.test/media/calm.m4a");
  });

  test("evicts the least recently viewed text above 1,000,000 characters", async () => {
    const [first, second, third] = ["a", "b", "c"].map((slug) =>
      createContentItem(slug, { body_md: "x".repeat(400_000) }),
    );
    const device = await launchLibrary([first, second, third]);
    for (const item of [first, second, first, third]) await openItem(device.content, item);

    const content = await restartOffline(device);

    expect(await openItem(content, first)).toHaveLength(1);
    await expect(openItem(content, second)).rejects.toMatchObject({ code: "network_failed" });
  });

  test("evicts the least recently viewed media above 100 MB", async () => {
    const items = ["a", "b", "c"].map((slug) => createMediaItem(slug));
    const { content, platform } = await launchLibrary(items);

    for (const item of items) {
      platform.files.sizeBytesByUrl[FAKE_API_URL + item.media_url] = 40_000_000;
      await playItem(content, item);
    }

    expect(await listFileNames(platform)).toEqual(["b.m4a", "c.m4a"]);
  });

  test("does not download media that is larger than the cache", async () => {
    const item = createMediaItem("long", { media_size_bytes: 100_000_001 });
    const { content, platform } = await launchLibrary([item]);

    await playItem(content, item);

    expect(platform.files.downloadedUrls).toEqual([]);
  });
});

describe("withdrawal", () => {
  test("removes the item from the cache and from the favourites", async () => {
    const rows = { favourites: [{ item_id: article.id }, { item_id: podcast.id }] };
    const { content, platform, server, services } = await launchLibrary([article, podcast], { rows });
    await playItem(content, podcast);
    server.content.items = [article];

    await content.refresh();

    expect(services.store.getRows("favourites").map((row) => row.item_id)).toEqual([article.id]);
    expect(await listFileNames(platform)).toEqual([]);
    await expect(openItem(content, podcast)).rejects.toMatchObject({ code: "not_found" });
  });

  test("keeps a favourite of an item that this device has not listed yet", async () => {
    const { content, services } = await launchLibrary([article], { rows: { favourites: [{ item_id: podcast.id }] } });

    await content.refresh();

    expect(services.store.getRows("favourites")).toHaveLength(1);
  });
});

describe("log-out", () => {
  test("wipes the lists, the viewed items and their media", async () => {
    const { content, platform, services } = await launchLibrary();
    await playItem(content, podcast);

    await services.auth.logOut();

    expect([listSlugs(content), await listContentKeys(platform), await listFileNames(platform)]).toEqual([[], [], []]);
  });

  test("removes a download that finishes afterwards", async () => {
    const { content, platform, services } = await launchLibrary();
    const { downloadToCache } = platform.files;
    platform.files.downloadToCache = async (url, name) => {
      await services.auth.logOut();
      return downloadToCache(url, name);
    };

    await playItem(content, podcast);

    expect(await listFileNames(platform)).toEqual([]);
  });
});
