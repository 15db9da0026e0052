import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmergencyButton, HelplineList } from "../../components/support/HelplineList";
import { ErrorState } from "../../components/ui/EmptyState";
import { ContentColumn } from "../../components/ui/ScreenBody";
import { Section } from "../../components/ui/Section";

/** Needs no navigator and no stored data, so that the helplines are reachable when nothing else is. */
export function FailureScreen({ title, message, onRetry }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <View className="bg-header" style={{ height: insets.top }} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
        <ContentColumn>
          <ErrorState title={title} message={message} onRetry={onRetry} />
          <Section title="Need help now?">
            <EmergencyButton />
            <HelplineList />
          </Section>
        </ContentColumn>
      </ScrollView>
    </>
  );
}
