import { createStore } from "zustand/vanilla";
import { createSerialQueue } from "../storage/serialQueue";

const MAX_TEXT_LENGTH = 1_000_000;
const MAX_MEDIA_BYTES = 100_000_000;

const INDEX_KEY = "content/viewedIndex";
const ITEM_PREFIX = "content/viewed/";
const EMPTY_STATE = { entries: [], mediaFiles: [] };

/** The server names a media file by its hash, so the name identifies its contents. */
export const getMediaName = (item) => item.media_url?.split("/").pop();

/** Returns the values that fit in `limit`, giving priority to the first. */
function takeWithinLimit(values, getSize, limit) {
  let totalSize = 0;
  return values.filter((value) => (totalSize += getSize(value)) <= limit);
}

/**
 * Viewed items and their media, each bounded in size, with the least recently viewed evicted first. `state` holds
 * `entries` (`{id, textLength, mediaName}`, most recent first) and `mediaFiles`. An instance serves one session: once
 * `signal` is aborted it stores nothing more.
 */
export function createViewedItemCache({ storage, files, state, signal }) {
  const runSerially = createSerialQueue();
  const downloads = new Map();

  const runUpdate = (update) => runSerially(() => (signal.aborted ? undefined : update(state.getState().entries)));

  /** Stores the entries that fit, then deletes every value and file that they do not refer to. */
  async function commitEntries(candidates) {
    const entries = takeWithinLimit(candidates, ({ textLength }) => textLength, MAX_TEXT_LENGTH);
    await storage.setValue(INDEX_KEY, entries);
    const keptKeys = new Set(entries.map(({ id }) => ITEM_PREFIX + id));
    for (const key of await storage.listKeys(ITEM_PREFIX)) {
      if (!keptKeys.has(key)) await storage.removeValue(key);
    }

    const storedFiles = await files.listCachedFiles();
    const referencedFiles = entries.flatMap(({ mediaName }) => storedFiles.filter(({ name }) => name === mediaName));
    const mediaFiles = takeWithinLimit([...new Set(referencedFiles)], ({ sizeBytes }) => sizeBytes, MAX_MEDIA_BYTES);
    for (const file of storedFiles) {
      if (!mediaFiles.includes(file)) await files.remove(file.uri);
    }
    if (!signal.aborted) state.setState({ entries, mediaFiles });
  }

  async function downloadMedia(url, name) {
    const file = await files.downloadToCache(url, name);
    // A download cannot be cancelled, so one that outlives its session would otherwise survive the wipe.
    if (signal.aborted) return files.remove(file.uri);
    return runUpdate(commitEntries);
  }

  /** Resolves with the file's uri, or null. The system can purge the files at any time, so they are listed again. */
  async function findMediaUri(item) {
    return (await files.listCachedFiles()).find(({ name }) => name === getMediaName(item))?.uri ?? null;
  }

  return {
    load: () =>
      runUpdate(async () => {
        const [entries, mediaFiles] = await Promise.all([storage.getValue(INDEX_KEY), files.listCachedFiles()]);
        if (!signal.aborted) state.setState({ entries: entries ?? [], mediaFiles });
      }),

    readItem: (itemId) => storage.getValue(ITEM_PREFIX + itemId),

    /** Stores `item` as the most recently viewed. */
    saveItem: (item) =>
      runUpdate(async (entries) => {
        await storage.setValue(ITEM_PREFIX + item.id, item);
        const entry = { id: item.id, textLength: JSON.stringify(item).length, mediaName: getMediaName(item) };
        await commitEntries([entry, ...entries.filter(({ id }) => id !== item.id)]);
      }),

    retainItems: (shouldRetain) => runUpdate((entries) => commitEntries(entries.filter(({ id }) => shouldRetain(id)))),

    findMediaUri,

    /** Downloads the media of a saved `item` from `url`, unless it is cached already or could never fit. */
    async saveMedia(item, url) {
      const name = getMediaName(item);
      if (item.media_size_bytes > MAX_MEDIA_BYTES || (await findMediaUri(item))) return;
      if (!downloads.has(name)) {
        downloads.set(
          name,
          downloadMedia(url, name).finally(() => downloads.delete(name)),
        );
      }
      await downloads.get(name);
    },
  };
}

export const createViewedItemState = () => createStore(() => EMPTY_STATE);
