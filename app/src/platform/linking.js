import { Linking } from "react-native";

export const linking = {
  /** Opens a tel:, sms: or https: URL. Resolves to false if no app can open it, as on a tablet that cannot dial. */
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  /** Opens this app's page in the system settings. */
  openSettings: () => Linking.openSettings(),
};
