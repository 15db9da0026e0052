import { createStore } from "zustand/vanilla";
import { AppError } from "../../entities/AppError";

const PAGE_SIZE = 100;
const LIST_TIMEOUT_MS = 30_000;
const INITIAL_STATE = { items: [], isLoading: true, error: null };

/**
 * A read-only list from the API, kept on the device. `state` holds `items`, `isLoading` and `error`; the last two are
 * set only while there is no copy of the list to show. Once `signal` is aborted, a call changes nothing.
 *
 * @param {(items: object[], previousItems: object[]) => Promise<void>} [onChange] awaited before a new list is stored
 */
export function createCachedList({ api, storage, path, onChange }) {
  const state = createStore(() => INITIAL_STATE);
  const headerKey = `content${path}`;
  const pagePrefix = `${headerKey}/`;
  let hasList = false;
  let storedVersion;

  // Pages keep each stored value small. Their keys hold the version, so writing the header switches lists atomically.
  const listPageKeys = ({ version, pageCount }) =>
    Array.from({ length: pageCount }, (_, pageIndex) => `${pagePrefix}${version}/${pageIndex}`);

  function showItems(items) {
    hasList = true;
    state.setState({ items, isLoading: false, error: null });
  }

  async function storeList({ version, items }) {
    const header = { version, pageCount: Math.ceil(items.length / PAGE_SIZE) };
    const pageKeys = listPageKeys(header);
    for (const [pageIndex, key] of pageKeys.entries()) {
      await storage.setValue(key, items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE));
    }
    await storage.setValue(headerKey, header);
    for (const key of await storage.listKeys(pagePrefix)) {
      if (!pageKeys.includes(key)) await storage.removeValue(key);
    }
  }

  return {
    state,

    /** Shows the stored list. An unreadable one counts as absent, and the next refresh replaces it. */
    async load(signal) {
      const header = await storage.getValue(headerKey).catch(() => null);
      const pages = header && (await storage.getValues(listPageKeys(header)).catch(() => null));
      if (signal.aborted || !pages?.every(Array.isArray)) return;
      storedVersion = header.version;
      showItems(pages.flat());
    },

    /** Resolves with whether the stored list is now current. */
    async refresh(signal) {
      try {
        const params = { query: { known_version: storedVersion } };
        const list = await api.get(path, { params, signal, timeoutMs: LIST_TIMEOUT_MS });
        if (signal.aborted) return false;
        // 204 means that storedVersion is current.
        if (!list && storedVersion) return true;
        if (!Array.isArray(list?.items)) throw new AppError("invalid_response", `GET ${path} returned no items`);

        const previousItems = state.getState().items;
        showItems(list.items);
        await onChange?.(list.items, previousItems);
        await storeList(list);
        if (!signal.aborted) storedVersion = list.version;
        return true;
      } catch (error) {
        if (!signal.aborted && !hasList) state.setState({ isLoading: false, error });
        return false;
      }
    },

    /** Empties the memory. The stored list remains. */
    reset() {
      hasList = false;
      storedVersion = undefined;
      state.setState(INITIAL_STATE);
    },
  };
}
