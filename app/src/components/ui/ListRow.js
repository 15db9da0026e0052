import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children } from "react";
import { View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { CARD_CLASS_NAME } from "./Card";
import { Icon, IconTile } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A title and subtitle between an icon tile (or `leading`) and `trailing`. With `onPress` it is a control, and
 * `trailing` defaults to a chevron. `action` is a second control beside it. Large text replaces the icon tile.
 *
 * @param {{isCard?: boolean}} props `isCard` draws the row as its own card, for use outside a `ListGroup`
 */
export function ListRow({
  title,
  subtitle,
  icon,
  colour,
  leading = icon && <IconTile icon={icon} colour={colour} />,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
  action,
  tone,
  isCard = false,
  ...touchableProps
}) {
  const hasLargeText = useHasLargeText();
  const contentClassName = `min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4 ${action ? "pr-1" : "pr-4"}`;
  const content = (
    <>
      {!(hasLargeText && icon) && leading}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View className={`flex-row items-center ${isCard ? CARD_CLASS_NAME : ""}`}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          className={contentClassName}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {action && <View className="pr-3">{action}</View>}
    </View>
  );
}

/** One card that holds several rows, with a divider between them. */
export function ListGroup({ children }) {
  return (
    <View className={CARD_CLASS_NAME}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-track" />}
          {row}
        </View>
      ))}
    </View>
  );
}
