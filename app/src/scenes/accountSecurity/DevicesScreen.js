import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { IconTile } from "../../components/ui/Icon";
import { Badge, ErrorNotice, Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { formatDayAndTime } from "../../entities/days";
import { getDeviceName } from "../../entities/signIns";
import { useNewSignIns } from "../../hooks/useAccount";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { AccountGate } from "./AccountGate";

const TITLE = "Devices";

function DeviceCard({ device, badge, actionLabel, onAction }) {
  const signInText = `Signed in ${formatDayAndTime(device.created_at)}`;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Smartphone} colour={device.is_current ? "mint" : "slate"} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="bodyStrong" className="shrink">
              {getDeviceName(device)}
            </Text>
            {badge}
          </View>
          <Text variant="caption" tone="muted">
            {signInText}
          </Text>
          {device.last_used_at && !device.is_current && (
            <Text variant="caption" tone="muted">
              Last used {formatDayAndTime(device.last_used_at)}
            </Text>
          )}
        </View>
      </View>
      {actionLabel && (
        <Button
          variant="secondary"
          isCompact
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${getDeviceName(device)}. ${signInText}`}
          onPress={onAction}
        />
      )}
    </Card>
  );
}

function RevokeSheet({ device, onClose }) {
  const { account } = useServices();
  const revocation = useAsyncAction(async () => {
    await account.revokeDevice(device.id);
    showToast("That device is signed out");
    onClose();
  });
  return (
    <ConfirmSheet
      isOpen
      title={`Sign out ${getDeviceName(device)}?`}
      message="The next time it’s online, it hides your things and asks to sign in. Until then it can still show what it has."
      confirmLabel="Sign it out"
      isDestructive
      isLoading={revocation.isPending}
      onConfirm={revocation.run}
      onClose={onClose}
    >
      <ErrorNotice error={revocation.error} />
    </ConfirmSheet>
  );
}

function DeviceList({ account, devices, error, navigation }) {
  const { dismissSignIns } = useServices().account;
  const newSignIns = useNewSignIns();
  const [deviceToRevoke, setDeviceToRevoke] = useState(null);
  const otherDevices = devices.filter((device) => !device.is_current);
  const endedSignIns = newSignIns.filter(({ id }) => !devices.some((device) => device.id === id));
  const advice = account.is_two_step_enabled
    ? { steps: "change your password and get a new recovery code", label: "Change password", routeName: "Password" }
    : { steps: "turn on two-step, or they could sign in again", label: "Turn on two-step", routeName: "TwoStep" };

  return (
    <Screen title={TITLE}>
      <ErrorNotice error={error} />
      <DeviceCard
        device={devices.find((device) => device.is_current)}
        badge={<Badge kind="success" label="This one" />}
      />
      <Section title="Also signed in">
        {otherDevices.length === 0 && <Text tone="muted">No other device is signed in.</Text>}
        {otherDevices.map((device) => (
          <DeviceCard
            key={device.id}
            device={device}
            badge={newSignIns.some(({ id }) => id === device.id) && <Badge kind="help" label="New" />}
            actionLabel="Sign out"
            onAction={() => setDeviceToRevoke(device)}
          />
        ))}
      </Section>
      {endedSignIns.length > 0 && (
        <Section title="Signed in, then out again">
          {endedSignIns.map((signIn) => (
            <DeviceCard
              key={signIn.id}
              device={signIn}
              actionLabel="Dismiss"
              onAction={() => dismissSignIns([signIn.id])}
            />
          ))}
        </Section>
      )}
      <Notice icon={ShieldCheck} title="See one that isn’t yours?" message={`Sign it out. Then ${advice.steps}.`}>
        <Button isCompact label={advice.label} onPress={() => navigation.navigate(advice.routeName)} />
      </Notice>
      {deviceToRevoke && <RevokeSheet device={deviceToRevoke} onClose={() => setDeviceToRevoke(null)} />}
    </Screen>
  );
}

export function DevicesScreen({ navigation }) {
  return (
    <AccountGate title={TITLE} needsDevices>
      {(loadedProps) => <DeviceList {...loadedProps} navigation={navigation} />}
    </AccountGate>
  );
}
