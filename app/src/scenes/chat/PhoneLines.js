import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";

import { EmergencyButton, HelplineList } from "../../components/support/HelplineList";
import { HelpSheetButton } from "../../components/support/HelpSheetButton";
import { useContactActions } from "../../components/support/useContactActions";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { Section } from "../../components/ui/Section";
import { useHelplines } from "../../hooks/useHelplines";

export function PhoneLines() {
  return (
    <Section title="Call or text">
      <HelplineList isServiceLineFirst />
      <EmergencyButton />
    </Section>
  );
}

/** A reason to call, with the service's own line, or the first helpline until that is known. */
export function PhoneLineNotice({ title, message }) {
  const { serviceLine, primaryLine } = useHelplines();
  const { startCall } = useContactActions();
  const number = (serviceLine ?? primaryLine)?.number;
  return (
    <Notice kind="help" title={title} message={message}>
      {number && (
        <Button isCompact variant="secondary" icon={Phone} label={`Call ${number}`} onPress={() => startCall(number)} />
      )}
      <HelpSheetButton variant="secondary" icon={MessageSquareText} label="Text or other lines" />
    </Notice>
  );
}
