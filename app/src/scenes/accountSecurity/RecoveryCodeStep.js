import { useNavigation } from "@react-navigation/native";
import CameraOff from "lucide-react-native/icons/camera-off";
import MapPin from "lucide-react-native/icons/map-pin";
import PenLine from "lucide-react-native/icons/pen-line";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { Heading, Text } from "../../components/ui/Text";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";

/** Shows `recoveryCode` for the only time. It is held in memory, and never stored or copied to the clipboard. */
export function RecoveryCodeStep({ recoveryCode }) {
  const navigation = useNavigation();
  const leaveGuard = useLeaveGuard(true);
  const leaveScreen = () => navigation.popTo("TwoStep");

  return (
    <Screen title="Recovery code" footer={<Button label="I’ve written it down" onPress={leaveScreen} />}>
      <View className="items-center gap-3 rounded-card bg-panel p-4">
        <Heading className="text-center">You’ll only see this once</Heading>
        <View
          accessible
          role="img"
          aria-label={`Recovery code: ${[...recoveryCode].join(" ")}`}
          className="max-w-[300px] flex-row flex-wrap justify-center gap-2"
        >
          {recoveryCode.split("-").map((group, index) => (
            <View key={index} className="rounded-tile bg-card px-3 py-2">
              <Text variant="section" style={{ letterSpacing: 2 }}>
                {group}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" className="text-center">
          Two-step is on. This code stands in if you forget your password or lose your e-mail.
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon={PenLine}
          colour="mint"
          title="Write it on paper"
          subtitle="Just the code. Leave off what it’s for."
        />
        <ListRow
          icon={MapPin}
          colour="sun"
          title="Keep it where only you look"
          subtitle="Your locker, or inside a book. Not with your password."
        />
        <ListRow
          icon={CameraOff}
          colour="rose"
          title="Don’t e-mail it or screenshot it"
          subtitle="Anyone who has this code and your inbox can sign in as you."
        />
      </ListGroup>
      <ConfirmSheet
        {...leaveGuard}
        title="Have you written it down?"
        message="We can’t show this code again. With your password and inbox, you can get a new one."
        confirmLabel="Leave"
        cancelLabel="Show the code"
        isDestructive
      />
    </Screen>
  );
}
