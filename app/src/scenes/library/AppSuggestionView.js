import ExternalLink from "lucide-react-native/icons/external-link";

import { useContactActions } from "../../components/support/useContactActions";
import { Button } from "../../components/ui/Button";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { ItemHeader } from "./ItemParts";
import { MarkdownBody } from "./MarkdownBody";

export function AppSuggestionView({ item }) {
  const { openWebsite } = useContactActions();
  const footer = (
    <>
      <Button label="Visit its website" icon={ExternalLink} onPress={() => openWebsite(item.url)} />
      <Text variant="caption" tone="muted" className="text-center">
        Opens {new URL(item.url).hostname} in your browser
      </Text>
    </>
  );
  return (
    <Screen title="App" footer={footer}>
      <ItemHeader item={item} />
      <MarkdownBody markdown={item.body_md} />
    </Screen>
  );
}
