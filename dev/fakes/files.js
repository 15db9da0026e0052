const CACHE_PREFIX = "file:///downloads/";
const DEFAULT_DOWNLOAD_SIZE_BYTES = 1000;

/**
 * In-memory files. `entries` maps a uri to `{name, uri, text}` or to a CachedFile; `downloadedUrls` records downloads.
 * Set `writeError` or `downloadError` to make those calls reject, and `sizeBytesByUrl[url]` for a download's size.
 */
export function createFakeFiles(entries = new Map()) {
  const files = {
    entries,
    downloadedUrls: [],
    downloadError: null,
    sizeBytesByUrl: {},
    writeError: null,
    async writeTemporaryFile(name, text) {
      if (files.writeError) throw files.writeError;
      const uri = `file:///temporary/${name}`;
      entries.set(uri, { name, uri, text });
      return uri;
    },
    async downloadToCache(url, name) {
      if (files.downloadError) throw files.downloadError;
      const uri = CACHE_PREFIX + name;
      files.downloadedUrls.push(url);
      entries.set(uri, { name, uri, sizeBytes: files.sizeBytesByUrl[url] ?? DEFAULT_DOWNLOAD_SIZE_BYTES });
      return entries.get(uri);
    },
    listCachedFiles: async () => [...entries.values()].filter(({ uri }) => uri.startsWith(CACHE_PREFIX)),
    remove: async (uri) => void entries.delete(uri),
    async removeTemporaryFiles() {
      for (const uri of entries.keys()) if (!uri.startsWith(CACHE_PREFIX)) entries.delete(uri);
    },
    removeAll: async () => entries.clear(),
  };
  return files;
}
