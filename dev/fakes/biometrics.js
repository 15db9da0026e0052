/** Records `promptMessages`. Set `isEnrolled` for availability, and `isMatch` for the result of a prompt. */
export function createFakeBiometrics() {
  const biometrics = {
    isEnrolled: true,
    isMatch: true,
    promptMessages: [],
    isAvailable: async () => biometrics.isEnrolled,
    async authenticate(promptMessage) {
      biometrics.promptMessages.push(promptMessage);
      return biometrics.isEnrolled && biometrics.isMatch;
    },
  };
  return biometrics;
}
