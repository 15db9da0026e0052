import { getLocales } from "expo-localization";
import { Platform } from "react-native";

export const device = {
  /** Returns the ISO 3166 country code of the device's region setting, such as "AU", or null. */
  getRegionCode: () => getLocales()[0].regionCode,

  /** Returns a label for the list of signed-in devices. It is the model, since an owner-chosen name can identify them. */
  getName() {
    if (Platform.OS === "android") return Platform.constants.Model;
    return Platform.isPad ? "iPad" : "iPhone";
  },
};
