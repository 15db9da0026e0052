import { AppError } from "../../entities/AppError";
import { getNaturalKeyId } from "../../entities/rows";
import { createCachedList } from "./cachedList";
import { createViewedItemCache, createViewedItemState } from "./viewedItemCache";

const RETRY_INTERVAL_MS = 15_000;

/** Caching is best effort: on a full disk the library still works online, and loses none of the member's data. */
const ignoreCacheFailure = () => null;

/** The library and the quest templates, cached for offline use between `enable` and `disable`. See docs/features.md. */
export function createContentService({ api, storage, store, platform: { files, network, appState } }) {
  const itemList = createCachedList({ api, storage, path: "/content-items", onChange: removeWithdrawnItems });
  const questTemplateList = createCachedList({ api, storage, path: "/quest-templates" });
  const lists = [itemList, questTemplateList];
  const viewedItemState = createViewedItemState();
  let session = null;

  const getMediaUrl = (item) => api.baseUrl + item.media_url;

  function requireSession() {
    if (!session) throw new AppError("signed_out", "the content service is disabled because no member is signed in");
    return session;
  }

  /** A favourite of an item that this device never listed is kept: the item may be newer than this device's list. */
  async function removeWithdrawnItems(items, previousItems) {
    const currentIds = new Set(items.map(({ id }) => id));
    await requireSession().cache.retainItems((itemId) => currentIds.has(itemId));
    for (const { id } of previousItems.filter((item) => !currentIds.has(item.id))) {
      await store.deleteRow("favourites", getNaturalKeyId("favourites", store.getProfile().id, { item_id: id }));
    }
  }

  async function refreshLists(refreshedSession) {
    const { signal } = refreshedSession.controller;
    clearTimeout(refreshedSession.retryTimer);
    await refreshedSession.loading;
    if (signal.aborted) return;
    const results = await Promise.all(lists.map((list) => list.refresh(signal)));
    if (results.includes(false) && !signal.aborted && network.isOnline() && appState.isActive()) {
      refreshedSession.retryTimer = setTimeout(refresh, RETRY_INTERVAL_MS);
    }
  }

  /** Never rejects: a failure shows in the lists' state. Calls during a refresh share it. */
  async function refresh() {
    const refreshedSession = session;
    if (!refreshedSession) return;
    refreshedSession.refreshing ??= refreshLists(refreshedSession).finally(() => (refreshedSession.refreshing = null));
    await refreshedSession.refreshing;
  }

  /** Loads the stored lists, then refreshes them now, on foreground and on reconnect. */
  function enable() {
    disable();
    const controller = new AbortController();
    const { signal } = controller;
    const cache = createViewedItemCache({ storage, files, state: viewedItemState, signal });
    session = {
      controller,
      cache,
      loading: Promise.all([...lists.map((list) => list.load(signal)), cache.load().catch(ignoreCacheFailure)]),
      subscriptions: [network, appState].map((source) => source.subscribe((isAvailable) => isAvailable && refresh())),
    };
    refresh();
  }

  /** Cancels requests and timers, and empties the memory. */
  function disable() {
    if (!session) return;
    session.controller.abort();
    clearTimeout(session.retryTimer);
    session.subscriptions.forEach((unsubscribe) => unsubscribe());
    session = null;
    lists.forEach((list) => list.reset());
    viewedItemState.setState(viewedItemState.getInitialState());
  }

  /**
   * Calls `onItem` with the cached item at once, and with the server's if that is newer. Rejects with "not_found" for a
   * withdrawn item, and with the API client's other codes only if there is no cached item.
   */
  async function openItem(itemId, onItem) {
    const { cache, controller, loading } = requireSession();
    await loading;
    const cachedItem = await cache.readItem(itemId).catch(ignoreCacheFailure);
    if (cachedItem) {
      onItem(cachedItem);
      await cache.saveItem(cachedItem).catch(ignoreCacheFailure);
      if (itemList.state.getState().items.some(({ id, version }) => id === itemId && version === cachedItem.version))
        return;
    }
    try {
      const params = { path: { id: itemId } };
      const item = await api.get("/content-items/{id}", { params, signal: controller.signal });
      if (item?.id !== itemId) throw new AppError("invalid_response", "GET /content-items/{id} returned no item");
      onItem(item);
      await cache.saveItem(item).catch(ignoreCacheFailure);
    } catch (error) {
      if (error.code === "not_found") await refresh();
      if (error.code === "not_found" || !cachedItem) throw error;
    }
  }

  return {
    itemState: itemList.state,
    questTemplateState: questTemplateList.state,
    viewedItemState,
    enable,
    disable,
    refresh,
    openItem,

    /** Resolves with the uri of the cached media of `item`, or else its URL on the server. */
    async getMediaUri(item) {
      return (await session?.cache.findMediaUri(item).catch(ignoreCacheFailure)) ?? getMediaUrl(item);
    },

    /** Keeps the media of an opened `item` for offline use. Never rejects; `viewedItemState` shows the outcome. */
    async cacheMedia(item) {
      await session?.cache.saveMedia(item, getMediaUrl(item)).catch(ignoreCacheFailure);
    },
  };
}
