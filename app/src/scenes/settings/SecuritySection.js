import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { useAccount } from "../../hooks/useAccount";
import { useAppLock } from "../../hooks/useAppLock";

const formatSwitchState = (isOn) => (isOn ? "On" : "Off");

export function SecuritySection() {
  const navigation = useNavigation();
  const account = useAccount();
  const appLock = useAppLock();
  const rows = [
    { routeName: "AppLock", icon: Lock, title: "App lock", subtitle: formatSwitchState(appLock.isEnabled) },
    {
      routeName: "TwoStep",
      icon: ShieldCheck,
      colour: "mint",
      title: "Two-step sign-in",
      subtitle: account && formatSwitchState(account.is_two_step_enabled),
    },
    {
      routeName: "Password",
      icon: KeyRound,
      colour: "sun",
      title: "Password",
      subtitle: account && (account.has_password ? "Set" : "Not set"),
    },
    { routeName: "Email", icon: Mail, colour: "apricot", title: "E-mail", subtitle: account?.email },
    { routeName: "Devices", icon: MonitorSmartphone, colour: "slate", title: "Signed-in devices" },
  ];
  return (
    <Section title="Sign-in and security">
      <ListGroup>
        {rows.map(({ routeName, ...rowProps }) => (
          <ListRow key={routeName} {...rowProps} onPress={() => navigation.navigate(routeName)} />
        ))}
      </ListGroup>
    </Section>
  );
}
