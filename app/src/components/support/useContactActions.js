import { useServices } from "../../context/ServicesContext";
import { createCallUrl, createTextUrl } from "../../entities/helplines";
import { showToast } from "../ui/Toast";

/** Starts a call or a text message, and says what to do instead on a device that cannot. */
export function useContactActions() {
  const { linking } = useServices().platform;

  async function openUrl(url, failureMessage) {
    if (!(await linking.openUrl(url))) showToast(failureMessage, "error", { isPublic: true });
  }

  return {
    startCall: (number) => openUrl(createCallUrl(number), `This device can’t make calls. Dial ${number} on any phone.`),
    startText: (number, keyword) =>
      openUrl(createTextUrl(number, keyword), `This device can’t send texts. Text ${number} from any phone.`),
    openWebsite: (url) => openUrl(url, `That didn’t open. Go to ${url} in a browser.`),
  };
}
