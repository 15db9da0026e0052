import EyeOff from "lucide-react-native/icons/eye-off";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import { Platform } from "react-native";

import { Intro } from "../../components/ui/Intro";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Notice } from "../../components/ui/Notice";
import { OptionList } from "../../components/ui/OptionList";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { showErrorToast } from "../../components/ui/Toast";
import { ToggleRow } from "../../components/ui/Toggle";
import { useServices } from "../../context/ServicesContext";
import { useAppLock, useScreenPrivacyPreference } from "../../hooks/useAppLock";
import { BiometricsRow } from "./BiometricsRow";

const AVATAR = { shape: "ghost", colour: "sky", eyes: "dots", mouth: "smile" };

const TIMEOUT_OPTIONS = [
  { value: 0, label: "Straight away" },
  { value: 60_000, label: "After 1 minute" },
  { value: 300_000, label: "After 5 minutes" },
];

export function AppLockScreen({ navigation }) {
  const { appLock } = useServices();
  const { isEnabled, timeoutMs } = useAppLock();
  const [isScreenPrivate, setIsScreenPrivate] = useScreenPrivacyPreference();

  return (
    <Screen title="App lock">
      <Intro
        avatar={AVATAR}
        title="For your eyes only"
        message="A PIN just for Fretless, even if someone knows your phone’s passcode. Help stays one tap away."
      />
      <ListGroup>
        <ToggleRow
          icon={Lock}
          title="Lock with a PIN"
          isOn={isEnabled}
          onChange={(isOn) => navigation.navigate("AppLockPin", { isDisabling: !isOn })}
        />
        {isEnabled && (
          <ListRow icon={KeyRound} colour="sun" title="Change PIN" onPress={() => navigation.navigate("AppLockPin")} />
        )}
        <ToggleRow
          icon={EyeOff}
          colour="slate"
          title="Hide in the app switcher"
          subtitle={Platform.OS === "android" ? "Also blocks screenshots" : undefined}
          isOn={isScreenPrivate}
          onChange={setIsScreenPrivate}
        />
      </ListGroup>
      {isEnabled && (
        <>
          <BiometricsRow />
          <Section title="Lock when I leave the app">
            <OptionList
              label="Lock when I leave the app"
              options={TIMEOUT_OPTIONS}
              value={timeoutMs}
              onChange={(value) => appLock.setOptions({ timeoutMs: value }).catch(showErrorToast)}
            />
          </Section>
        </>
      )}
      <Notice
        icon={Mail}
        title="Can someone else read your e-mail?"
        message="They could get a code and sign in as you, and a PIN won’t stop that. Two-step sign-in in Settings will."
      />
    </Screen>
  );
}
