/** Downloads the file in place of a share sheet; Playwright receives it as a `download` event. */
export function createBrowserSharing(files) {
  return {
    async shareFile(uri) {
      Object.assign(document.createElement("a"), { href: uri, download: files.getFileName(uri) }).click();
    },
  };
}
