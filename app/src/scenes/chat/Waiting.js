import { useNavigation } from "@react-navigation/native";
import Wind from "lucide-react-native/icons/wind";

import { Button } from "../../components/ui/Button";
import { Intro } from "../../components/ui/Intro";
import { Notice } from "../../components/ui/Notice";
import { formatWaitEstimate, getPhoneLineReason } from "../../entities/chat";
import { useServerTime } from "../../hooks/chat";
import { PhoneLineNotice } from "./PhoneLines";
import { formatPosition } from "./useMemberChat";

const WAITING_AVATAR = { shape: "blob", colour: "mint", eyes: "calm", mouth: "smile" };

const RETURN_TITLES = {
  counsellor_disconnected: "Your counsellor lost their connection",
  handed_back: "Your counsellor is passing you to someone else",
};

export const PHONE_LINE_TITLES = {
  hours_ended: "Chat hours have ended",
  no_counsellor: "No counsellor is available just now",
  long_wait: "Sorry, this is taking a while",
};

export function WaitingPanel({ session }) {
  const navigation = useNavigation();
  const waitSeconds = session.queued?.wait_estimate_s ?? null;
  const estimate = waitSeconds === null ? "" : `The wait is ${formatWaitEstimate(waitSeconds)}. `;
  return (
    <>
      {session.return_reason && (
        <Notice
          title={RETURN_TITLES[session.return_reason]}
          message="It’s nothing you did. Whoever joins can read this chat, so you won’t have to start again."
        />
      )}
      <Intro
        avatar={WAITING_AVATAR}
        title={formatPosition(session)}
        message={`${estimate}You can start writing now, if you like.`}
      />
      <Button
        label="Breathe while you wait"
        icon={Wind}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("Breathing")}
      />
    </>
  );
}

export function WaitingPhoneLine({ session }) {
  const reason = getPhoneLineReason(session, useServerTime());
  if (!reason) return null;
  return <PhoneLineNotice title={PHONE_LINE_TITLES[reason]} message="You can call or text, and stay in the queue." />;
}
