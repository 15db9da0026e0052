import { useNavigation } from "@react-navigation/native";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { formatDayAndTime } from "../../entities/days";
import { getDeviceName } from "../../entities/signIns";
import { useNewSignIns } from "../../hooks/useAccount";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

/** Asks about the newest sign-in by another device, until this device answers. Renders nothing without one. */
export function NewDeviceNotice() {
  const navigation = useNavigation();
  const { account } = useServices();
  const [signIn] = useNewSignIns();
  if (!signIn) return null;

  return (
    <Notice
      icon={MonitorSmartphone}
      title="A new device signed in"
      message={`${getDeviceName(signIn)}, ${formatDayAndTime(signIn.created_at)}. Was that you?`}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button isCompact label="It wasn’t me" className="grow" onPress={() => navigation.navigate("Devices")} />
        <Button
          isCompact
          variant="secondary"
          label="That was me"
          className="grow"
          onPress={() => account.dismissSignIns([signIn.id])}
        />
      </View>
    </Notice>
  );
}
