import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";

import { getErrorMessage } from "../../entities/errorMessages";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Icon } from "./Icon";
import { Text } from "./Text";

const KINDS = {
  info: { className: "bg-panel", tone: "ink" },
  plain: { className: "bg-card", tone: "ink" },
  help: { className: "bg-help", tone: "onHelp" },
  success: { className: "bg-success", tone: "onSuccess" },
  error: { className: "bg-error", tone: "onError" },
  accent: { className: "bg-accent", tone: "onAccent" },
};

/** A pastel panel with a message. `children` are actions, shown below the message. */
export function Notice({ kind = "info", icon, title, message, children }) {
  const { className, tone } = KINDS[kind];
  return (
    <View role={kind === "error" ? "alert" : undefined} className={`gap-3 rounded-panel p-4 ${className}`}>
      <View className="flex-row gap-3">
        {icon && <Icon icon={icon} tone={tone} size={22} />}
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="bodyStrong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" tone={tone}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Renders nothing without an `error`. */
export function ErrorNotice({ error }) {
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  return message && <Notice kind="error" icon={CircleAlert} message={message} />;
}

/** A small status pill that is not a control. */
export function Badge({ kind = "info", icon, label }) {
  const { className, tone } = KINDS[kind];
  return (
    <View className={`max-w-full flex-row items-center gap-1.5 self-start rounded-panel px-3 py-1 ${className}`}>
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="captionStrong" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
