import { useServices } from "../context/ServicesContext";
import { getHelplines } from "../entities/helplines";
import { usePreference } from "./usePreference";
import { useProfile } from "./useRows";
import { useServiceInfo } from "./useServiceInfo";

/**
 * The helplines for the chosen country, or else the device's region. `serviceLine` is the counselling service's own
 * line once it is known, and `primaryLine` is the one that a "Call" button dials. Either can be undefined.
 */
export function useHelplines() {
  const { device } = useServices().platform;
  const [chosenCountryCode, setCountryCode] = usePreference("helplineCountry");
  const profile = useProfile();
  const { service } = useServiceInfo();
  const helplines = getHelplines(chosenCountryCode ?? device.getRegionCode(), profile?.age_band);
  const serviceLine = service
    ? { name: service.name, number: service.phone_number, audience: "Our counsellors" }
    : undefined;
  return { ...helplines, serviceLine, primaryLine: helplines.callLines[0] ?? serviceLine, setCountryCode };
}
