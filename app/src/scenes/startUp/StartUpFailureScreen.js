import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmergencyButton, HelplineList } from "../../components/support/HelplineList";
import { ErrorState } from "../../components/ui/EmptyState";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { Section } from "../../components/ui/Section";

/** Needs no navigator and no stored data, so that the helplines are reachable when nothing else is. */
export function StartUpFailureScreen({ onRetry }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}>
      <ContentColumn>
        <ErrorState
          title="Fretless couldn’t open"
          message="It’s nothing you did. If your phone is full, free up some space first."
          onRetry={onRetry}
        />
        <Section title="Need help now?">
          <EmergencyButton />
          <HelplineList />
        </Section>
      </ContentColumn>
    </ScrollView>
  );
}
