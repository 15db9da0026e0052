import Bug from "lucide-react-native/icons/bug";
import Trash from "lucide-react-native/icons/trash";

import { LogOutRow } from "../../components/account/LogOutRow";
import { NewDeviceNotice } from "../../components/account/NewDeviceNotice";
import { ReminderSettings } from "../../components/reminders/ReminderSettings";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { usePreference } from "../../hooks/usePreference";
import { useProfile } from "../../hooks/useRows";
import { DataSection, HelpSection } from "./MemberSections";
import { ProfileCard } from "./ProfileCard";
import { SecuritySection } from "./SecuritySection";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Auto" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function SettingsScreen({ navigation }) {
  const profile = useProfile();
  const [appearance, setAppearance] = usePreference("appearance", "system");
  if (!profile) return null;
  const isMember = profile.role === "member";

  return (
    <Screen title="Settings">
      <NewDeviceNotice />
      <ProfileCard profile={profile} />
      {isMember && <ReminderSettings />}
      <Section title="Appearance">
        <SegmentedControl label="Appearance" options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />
      </Section>
      {isMember && <HelpSection />}
      <SecuritySection />
      {isMember && <DataSection />}
      <ListGroup>
        <ListRow icon={Bug} colour="sun" title="Crash details" onPress={() => navigation.navigate("CrashLog")} />
        <LogOutRow isMember={isMember} />
        {isMember && (
          <ListRow
            icon={Trash}
            colour="rose"
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
