/** Records `openedUrls` and `settingsOpenCount`. Set `canOpenUrls` to false for a device that cannot dial. */
export function createFakeLinking() {
  const linking = {
    canOpenUrls: true,
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      if (linking.canOpenUrls) linking.openedUrls.push(url);
      return linking.canOpenUrls;
    },
    async openSettings() {
      linking.settingsOpenCount += 1;
    },
  };
  return linking;
}
