import RotateCw from "lucide-react-native/icons/rotate-cw";
import { View } from "react-native";

import { getTint } from "../../styles/tokens";
import { Avatar } from "../avatar/Avatar";
import { Button } from "./Button";
import { Text } from "./Text";

const DEFAULT_AVATAR = { shape: "blob", colour: "mint", eyes: "dots", mouth: "smile" };
const ERROR_AVATAR = { shape: "cloud", colour: "slate", eyes: "dots", mouth: "wavy" };

/** An illustration, one sentence and one action. */
export function EmptyState({ avatar = DEFAULT_AVATAR, title, message, actionLabel, actionIcon, onAction }) {
  return (
    <View className="items-center gap-4 px-4 py-6">
      <View
        className="h-36 w-36 items-center justify-center rounded-full"
        style={{ backgroundColor: getTint(avatar.colour) }}
      >
        <Avatar avatar={avatar} size={100} isAnimated />
      </View>
      <View className="gap-1">
        <Text variant="section" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {actionLabel ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} className="self-stretch" />
      ) : null}
    </View>
  );
}

/** `title` says what happened and `message` what to do. */
export function ErrorState({ title, message, onRetry }) {
  return (
    <EmptyState
      avatar={ERROR_AVATAR}
      title={title}
      message={message}
      actionLabel={onRetry && "Try again"}
      actionIcon={RotateCw}
      onAction={onRetry}
    />
  );
}
