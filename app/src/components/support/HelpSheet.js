import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Shield from "lucide-react-native/icons/shield";
import Wind from "lucide-react-native/icons/wind";
import { useState } from "react";
import { View } from "react-native";

import { useAppLock } from "../../hooks/useAppLock";
import { useHelplines } from "../../hooks/useHelplines";
import { useProfile } from "../../hooks/useRows";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { CountrySheet } from "./CountrySheet";
import { EmergencyButton, HelplineList } from "./HelplineList";
import { useMemberHelp } from "./useMemberHelp";

const EXERCISES = [
  { routeName: "Breathing", label: "Breathe", icon: Wind },
  { routeName: "Grounding", label: "Get grounded", icon: Eye },
];

/** Mount it to open it. The numbers come first, and only chat and the safety plan need an unlocked account. */
export function HelpSheet({ onClose }) {
  const navigation = useNavigation();
  const { countryName } = useHelplines();
  const { chatLabel, openChat, openSafetyPlan } = useMemberHelp();
  const { isLocked } = useAppLock();
  const profile = useProfile();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const hasMemberScreens = profile?.role === "member" && Boolean(profile.stage) && !isLocked;

  const closeAndOpen = (openScreen) => () => {
    onClose();
    openScreen();
  };

  return (
    <>
      <Sheet isOpen={!isChoosingCountry} onClose={onClose} title="Someone will listen">
        <Text tone="muted">You don’t need the right words, and no problem is too small.</Text>
        <EmergencyButton />
        <HelplineList />
        <View className="gap-2">
          {hasMemberScreens && (
            <>
              <Button
                variant="secondary"
                isCompact
                icon={MessageCircle}
                label={chatLabel}
                onPress={closeAndOpen(openChat)}
              />
              <Button
                variant="accent"
                isCompact
                icon={Shield}
                label="Open my safety plan"
                onPress={closeAndOpen(openSafetyPlan)}
              />
            </>
          )}
          <View className="flex-row flex-wrap gap-2">
            {EXERCISES.map(({ routeName, label, icon }) => (
              <Button
                key={routeName}
                variant="secondary"
                isCompact
                icon={icon}
                label={label}
                onPress={closeAndOpen(() => navigation.navigate(routeName))}
                className="grow"
              />
            ))}
          </View>
          <Button
            variant="link"
            isCompact
            label={`${countryName} · Change country`}
            onPress={() => setIsChoosingCountry(true)}
          />
        </View>
      </Sheet>
      <CountrySheet isOpen={isChoosingCountry} onClose={() => setIsChoosingCountry(false)} />
    </>
  );
}
