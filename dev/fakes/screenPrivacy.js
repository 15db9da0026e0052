/** Holds the last setting in `isEnabled`. */
export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isEnabled: false,
    async setEnabled(isEnabled) {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}
