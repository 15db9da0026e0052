import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { ReminderSettings } from "../../components/reminders/ReminderSettings";
import { Button } from "../../components/ui/Button";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Heading, Text } from "../../components/ui/Text";

const AVATAR = { shape: "cloud", colour: "sky", eyes: "calm", mouth: "smile" };

/** @param {{finish: {run: () => void, isPending: boolean, error: ?Error}}} props `finish` is from `useAsyncAction` */
export function ReminderStep({ onBack, finish }) {
  return (
    <Screen
      title="Reminder"
      onBack={onBack}
      footer={<Button label="See my plan" isLoading={finish.isPending} onPress={finish.run} />}
    >
      <View className="items-center gap-2 py-2">
        <Avatar avatar={AVATAR} size={120} isAnimated />
        <Heading variant="title" className="text-center">
          Want a daily nudge?
        </Heading>
        <Text tone="muted" className="text-center">
          One a day, when it suits you. It never mentions feelings, in case someone else sees your phone.
        </Text>
      </View>
      <ReminderSettings />
      <Text variant="caption" tone="muted" className="text-center">
        It’s fine to leave it off. You can change it in Settings.
      </Text>
      <ErrorNotice error={finish.error} />
    </Screen>
  );
}
