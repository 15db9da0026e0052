import alertSound from "../../../assets/sounds/chatAlert.m4a";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { getMemberName } from "../../entities/chat";
import { useChatCues, useChatState } from "../../hooks/chat";
import { useKeepAwake } from "../../hooks/useKeepAwake";

const isOnDuty = ({ queue, sessions }) =>
  Boolean(queue?.is_available) || Object.values(sessions).some(({ state }) => state === "active");

/** Alerts the counsellor on every screen, and keeps the screen awake, since a sleeping device loses its chats. */
export function ConsoleAlerts() {
  const { sound, haptics } = useServices().platform;
  const isAvailable = useChatState(({ queue }) => Boolean(queue?.is_available));
  const needsWakeLock = useChatState(isOnDuty);

  useKeepAwake(needsWakeLock);

  useChatCues(({ type, session }) => {
    if (type === "unassigned") showToast(`${getMemberName(session)} went back to the queue`, "info");
    if (type === "message" || (type === "queue_item" && isAvailable)) {
      // The system can refuse audio, during a call for example. The haptic and the unread marker remain.
      sound.playCue(alertSound).catch(() => {});
      haptics.playWarning();
    }
  });

  return null;
}
