import Globe from "lucide-react-native/icons/globe";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";

import { HELPLINE_DIRECTORY_URL } from "../../entities/helplines";
import { useHelplines } from "../../hooks/useHelplines";
import { Button } from "../ui/Button";
import { ListGroup, ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { useContactActions } from "./useContactActions";

export function EmergencyButton({ isCompact }) {
  const { emergencyNumbers } = useHelplines();
  const { startCall } = useContactActions();
  if (emergencyNumbers.length === 0) {
    return <Notice kind="help" icon={Siren} title="In danger now? Call your local emergency number." />;
  }
  return (
    <Button
      variant="help"
      isCompact={isCompact}
      icon={Siren}
      label={`In danger now? Call ${emergencyNumbers.join(" or ")}`}
      onPress={() => startCall(emergencyNumbers[0])}
    />
  );
}

/** Every line to call or text, each with its number written out. */
export function HelplineList({ isServiceLineFirst = false }) {
  const { callLines, textLines, serviceLine } = useHelplines();
  const { startCall, startText, openWebsite } = useContactActions();

  const renderCallRow = ({ name, number, audience }) => (
    <ListRow
      key={name}
      icon={Phone}
      colour="mint"
      title={`Call ${name}`}
      subtitle={`${number} · ${audience}`}
      onPress={() => startCall(number)}
    />
  );
  const serviceRow = serviceLine && renderCallRow(serviceLine);

  return (
    <ListGroup>
      {isServiceLineFirst && serviceRow}
      {callLines.map(renderCallRow)}
      {textLines.map(({ name, number, keyword }) => (
        <ListRow
          key={number}
          icon={MessageSquareText}
          title={`Text ${name}`}
          subtitle={`${keyword ? `${keyword} to ${number}` : number} · No speaking needed`}
          onPress={() => startText(number, keyword)}
        />
      ))}
      {callLines.length === 0 && (
        <ListRow
          icon={Globe}
          title="Find a line to call or text"
          subtitle="findahelpline.com"
          onPress={() => openWebsite(HELPLINE_DIRECTORY_URL)}
        />
      )}
      {!isServiceLineFirst && serviceRow}
    </ListGroup>
  );
}
