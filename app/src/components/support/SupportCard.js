import Globe from "lucide-react-native/icons/globe";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import Shield from "lucide-react-native/icons/shield";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../context/ServicesContext";
import { HELPLINE_DIRECTORY_URL } from "../../entities/helplines";
import { useAppLock } from "../../hooks/useAppLock";
import { useHelplines } from "../../hooks/useHelplines";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { Avatar } from "../avatar/Avatar";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Heading, Text } from "../ui/Text";
import { EmergencyButton } from "./HelplineList";
import { useContactActions } from "./useContactActions";
import { useMemberHelp } from "./useMemberHelp";

const WORDING = {
  support: {
    title: "You don’t have to face this on your own",
    message: "What you wrote is private. Nobody has been told. If you’d like to talk, someone will listen.",
  },
  safety: {
    title: "You deserve to be safe",
    message:
      "If someone is hurting or scaring you, it’s not your fault. What you wrote is private, and nobody has been told. These people can help you get safe.",
  },
};

const UPSET_AVATAR = { shape: "blob", colour: "lilac", eyes: "calm", mouth: "flat" };
const COMPANION_AVATAR = { shape: "cloud", colour: "mint", eyes: "calm", mouth: "smile" };

function ContactButtons({ isCompact }) {
  const { primaryLine, textLines } = useHelplines();
  const { startCall, startText, openWebsite } = useContactActions();
  const [textLine] = textLines;
  return (
    <>
      {primaryLine && (
        <Button
          isCompact={isCompact}
          icon={Phone}
          label={`Call ${primaryLine.name} · ${primaryLine.number.replaceAll(" ", "\u00a0")}`}
          onPress={() => startCall(primaryLine.number)}
        />
      )}
      {textLine ? (
        <Button
          variant="secondary"
          isCompact={isCompact}
          icon={MessageSquareText}
          label={`Text ${textLine.keyword ? `${textLine.keyword} to ` : ""}${textLine.number}`}
          onPress={() => startText(textLine.number, textLine.keyword)}
        />
      ) : (
        <Button
          variant="secondary"
          isCompact={isCompact}
          icon={Globe}
          label="Find a line to call or text"
          onPress={() => openWebsite(HELPLINE_DIRECTORY_URL)}
        />
      )}
    </>
  );
}

function SupportSheet({ kind, onAcknowledge }) {
  const { chatLabel, openChat, openSafetyPlan } = useMemberHelp();
  const isShort = useIsShortWindow();
  const { title, message } = WORDING[kind];

  // The card would cover the screen that was asked for, so choosing one acknowledges it.
  const acknowledgeAndOpen = (openScreen) => () => {
    onAcknowledge();
    openScreen();
  };

  return (
    <Sheet isOpen label={title}>
      {!isShort && (
        <View className="flex-row items-end justify-center">
          <View className="-mr-6">
            <Avatar avatar={UPSET_AVATAR} size={84} />
          </View>
          <Avatar avatar={COMPANION_AVATAR} size={104} />
        </View>
      )}
      <Heading variant={isShort ? "section" : "title"} className="max-w-72 self-center text-center">
        {title}
      </Heading>
      <Text variant={isShort ? "caption" : "body"} tone="muted" className="text-center">
        {message}
      </Text>
      <View className={isShort ? "gap-2" : "gap-2.5"}>
        <ContactButtons isCompact={isShort} />
        <Button
          variant="secondary"
          isCompact={isShort}
          icon={MessageCircle}
          label={chatLabel}
          onPress={acknowledgeAndOpen(openChat)}
        />
        <Button
          variant="accent"
          isCompact={isShort}
          icon={Shield}
          label="Open my safety plan"
          onPress={acknowledgeAndOpen(openSafetyPlan)}
        />
        <EmergencyButton isCompact={isShort} />
        <Button variant="link" isCompact label="I’ve seen this" onPress={onAcknowledge} />
      </View>
    </Sheet>
  );
}

/** Shows while a card is pending. The sheet has no `onClose`, so Back, a swipe and a tap outside leave it open. */
export function SupportCard() {
  const { supportCard } = useServices();
  const kind = useStore(supportCard.state, ({ values }) => values.pending);
  const { isLocked } = useAppLock();
  return kind && !isLocked ? <SupportSheet kind={kind} onAcknowledge={supportCard.acknowledge} /> : null;
}
