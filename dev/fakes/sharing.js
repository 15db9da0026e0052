/** Records `sharedFiles` as `{name, text, mimeType}`, read from the fake `files` at the time of sharing. */
export function createFakeSharing(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(uri, { mimeType }) {
      if (!files.entries.has(uri)) throw new Error(`no file at uri "${uri}"`);
      const { name, text } = files.entries.get(uri);
      sharedFiles.push({ name, text, mimeType });
    },
  };
}
