import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HelpBar } from "../components/support/HelpBar";
import { Icon } from "../components/ui/Icon";
import { TAB_BAR_OVERLAP } from "../components/ui/TabScreen";
import { Text } from "../components/ui/Text";
import { Touchable } from "../components/ui/Touchable";
import { MAX_CONTENT_WIDTH } from "../styles/tokens";

const MIN_BOTTOM_MARGIN = 8;

function TabButton({ name, icon, badgeLabel, isSelected, onPress }) {
  const tone = isSelected ? "outline" : "onHeader";
  return (
    <Touchable
      role="tab"
      label={badgeLabel ? `${name}, ${badgeLabel}` : name}
      aria-selected={isSelected}
      onPress={onPress}
      className={`shrink grow items-center gap-0.5 rounded-panel py-1.5 ${isSelected ? "bg-activeTab" : "bg-transparent"}`}
    >
      <View>
        <Icon icon={icon} tone={tone} />
        {badgeLabel ? (
          <View className="absolute -right-2 -top-1 h-3 w-3 rounded-full border-2 border-header bg-highlight" />
        ) : null}
      </View>
      <Text variant={isSelected ? "smallStrong" : "small"} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {name}
      </Text>
    </Touchable>
  );
}

/** The floating tab bar. A tab's options are `icon` and, for a badge, `badgeLabel` such as "2 new messages". */
export function TabBar({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-full self-center px-2"
      style={{
        maxWidth: MAX_CONTENT_WIDTH,
        marginTop: -TAB_BAR_OVERLAP,
        marginBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN),
      }}
    >
      <View className="rounded-card" style={{ boxShadow: "0 4px 14px #0F222633" }}>
        <HelpBar />
        <View role="tablist" className="flex-row rounded-b-card bg-header p-1.5">
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name}
              icon={descriptors[route.key].options.icon}
              badgeLabel={descriptors[route.key].options.badgeLabel}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
