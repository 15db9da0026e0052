const CACHE_NAME = "downloads";

/** Keeps downloads in Cache Storage, so that they survive a reload and play offline. A uri is an object URL. */
export function createBrowserFiles() {
  const filesByUri = new Map();

  function registerFile(name, blob, isCached) {
    const uri = URL.createObjectURL(blob);
    filesByUri.set(uri, { name, uri, sizeBytes: blob.size, isCached });
    return filesByUri.get(uri);
  }

  async function describeCachedFile(cache, request) {
    const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const knownFile = [...filesByUri.values()].find((file) => file.isCached && file.name === name);
    const { uri, sizeBytes } = knownFile ?? registerFile(name, await (await cache.match(request)).blob(), true);
    return { name, uri, sizeBytes };
  }

  const createCacheKey = (name) => new Request(`/${encodeURIComponent(name)}`);

  async function remove(uri) {
    const file = filesByUri.get(uri);
    filesByUri.delete(uri);
    URL.revokeObjectURL(uri);
    if (file?.isCached) await (await caches.open(CACHE_NAME)).delete(createCacheKey(file.name));
  }

  return {
    getFileName: (uri) => filesByUri.get(uri).name,
    writeTemporaryFile: async (name, text) => registerFile(name, new Blob([text]), false).uri,
    async downloadToCache(url, name) {
      // The media element's own request has no CORS headers, so its entry in the HTTP cache cannot serve this one.
      const response = await fetch(url, { cache: "no-store" });
      if (!response.ok) throw new Error(`download of url "${url}" failed with status ${response.status}`);
      const cache = await caches.open(CACHE_NAME);
      await cache.put(createCacheKey(name), response);
      return describeCachedFile(cache, createCacheKey(name));
    },
    async listCachedFiles() {
      const cache = await caches.open(CACHE_NAME);
      return Promise.all((await cache.keys()).map((request) => describeCachedFile(cache, request)));
    },
    remove,
    async removeTemporaryFiles() {
      await Promise.all([...filesByUri.values()].filter(({ isCached }) => !isCached).map(({ uri }) => remove(uri)));
    },
    async removeAll() {
      await Promise.all([...filesByUri.keys()].map(remove));
      await caches.delete(CACHE_NAME);
    },
  };
}
