import { Directory, File, Paths } from "expo-file-system";

// Both are inside the system's cache directory, which is never backed up and which the system may purge.
const DOWNLOAD_DIRECTORY = "downloads";
const TEMPORARY_DIRECTORY = "temporary";

function openDirectory(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

const describeFile = (file) => ({ name: file.name, uri: file.uri, sizeBytes: file.size });

/** Returns the expo-file-system File called `name` in the directory that `files.removeAll` empties. */
export const getTemporaryFile = (name) => new File(openDirectory(TEMPORARY_DIRECTORY), name);

/**
 * Temporary files and the download cache. Every method returns a promise. A `name` is a plain file name with its
 * extension, from which iOS infers the media type. A `uri` is valid for this launch only: store the name instead.
 *
 * @typedef {{name: string, uri: string, sizeBytes: number}} CachedFile
 */
export const files = {
  /** Writes `text` as UTF-8, replacing any temporary file called `name`, and resolves to its uri. */
  async writeTemporaryFile(name, text) {
    const file = getTemporaryFile(name);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },

  /** Downloads `url` into the cache as `name` and resolves to a CachedFile. A failure leaves the cache unchanged. */
  async downloadToCache(url, name) {
    // Android streams into the destination, so an interrupted download must not carry the final name.
    const partialFile = getTemporaryFile(`${name}.partial`);
    const cachedFile = new File(openDirectory(DOWNLOAD_DIRECTORY), name);
    try {
      await File.downloadFileAsync(url, partialFile, { idempotent: true });
    } catch (error) {
      deleteIfExists(partialFile);
      throw error;
    }
    await partialFile.move(cachedFile, { overwrite: true });
    return describeFile(cachedFile);
  },

  /** Resolves to every CachedFile. */
  listCachedFiles: async () => openDirectory(DOWNLOAD_DIRECTORY).list().map(describeFile),

  /** Removes the temporary or cached file at `uri`, if it exists. */
  remove: async (uri) => deleteIfExists(new File(uri)),

  removeTemporaryFiles: async () => deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY)),

  /** Removes every temporary and cached file. */
  async removeAll() {
    deleteIfExists(new Directory(Paths.cache, DOWNLOAD_DIRECTORY));
    deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY));
  },
};
