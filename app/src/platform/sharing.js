import * as Sharing from "expo-sharing";

export const sharing = {
  /** Opens the share sheet for the file at `uri`. Resolves when it closes, whether or not the file was shared. */
  shareFile: (uri, { mimeType, title }) => Sharing.shareAsync(uri, { mimeType, dialogTitle: title }),
};
