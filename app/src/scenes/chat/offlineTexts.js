export const OFFLINE_TEXTS = {
  title: "You’re offline – call instead",
  message: "Chat needs the internet. Calls and texts don’t.",
};
