import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import FileText from "lucide-react-native/icons/file-text";
import Globe from "lucide-react-native/icons/globe";
import Shield from "lucide-react-native/icons/shield";
import { useState } from "react";

import { CountrySheet } from "../../components/support/CountrySheet";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useHelplines } from "../../hooks/useHelplines";
import { SyncRow } from "./SyncRow";

export function HelpSection() {
  const navigation = useNavigation();
  const { countryName } = useHelplines();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  return (
    <Section title="Getting help">
      <ListGroup>
        <ListRow icon={Shield} colour="lilac" title="Safety plan" onPress={() => navigation.navigate("SafetyPlan")} />
        <ListRow
          icon={Globe}
          title="Helpline country"
          subtitle={countryName}
          onPress={() => setIsChoosingCountry(true)}
        />
        <ListRow
          icon={FileText}
          colour="rose"
          title="Summary to share"
          subtitle="One page for a doctor or counsellor"
          onPress={() => navigation.navigate("Summary")}
        />
      </ListGroup>
      <CountrySheet isOpen={isChoosingCountry} onClose={() => setIsChoosingCountry(false)} />
    </Section>
  );
}

export function DataSection() {
  const navigation = useNavigation();
  return (
    <Section title="Your data">
      <ListGroup>
        <SyncRow />
        <ListRow icon={Eye} colour="lilac" title="Your privacy" onPress={() => navigation.navigate("Privacy")} />
        <ListRow icon={Download} colour="lime" title="Export my data" onPress={() => navigation.navigate("Export")} />
      </ListGroup>
    </Section>
  );
}
