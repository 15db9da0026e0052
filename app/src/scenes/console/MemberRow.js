import Flag from "lucide-react-native/icons/flag";
import { View } from "react-native";

import { Badge } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { formatAgeBand } from "../../entities/ageBands";
import { getMemberName } from "../../entities/chat";

/** Returns, for example, "Age 15–17 · typing…". */
export function formatMemberDetails({ member_age_band }, ...details) {
  return [member_age_band && `Age ${formatAgeBand(member_age_band)}`, ...details].filter(Boolean).join(" · ");
}

/** The content of a row in the console: an initial, the nickname, `details` and badges. `children` follow them. */
export function MemberRow({ member, details, unreadLabel, children }) {
  const name = getMemberName(member);
  return (
    <View className="flex-row items-center gap-3 p-3.5">
      <View aria-hidden className="h-11 w-11 items-center justify-center rounded-tile bg-panel">
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {Array.from(name)[0].toUpperCase()}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {details}
        </Text>
        {(member.risk_flag || unreadLabel) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            {member.risk_flag && <Badge kind="error" icon={Flag} label="Risk" />}
            {unreadLabel && <Badge kind="help" label={unreadLabel} />}
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
