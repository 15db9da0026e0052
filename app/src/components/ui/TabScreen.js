import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../context/ThemeContext";
import { IconButton } from "./Button";
import { ContentColumn, ScreenBody } from "./ScreenBody";
import { Heading, Text } from "./Text";

/** Height of the strip where the floating tab bar covers the screen. */
export const TAB_BAR_OVERLAP = 24;

const COLLAPSE_SCROLL_OFFSET = 12;

function ExpandedHeader({ title, subtitle, maxWidth, children }) {
  return (
    <View className="bg-header pb-4 pt-3">
      <View className="absolute inset-x-0 bottom-full h-[600px] bg-header" />
      <ContentColumn maxWidth={maxWidth} className="gap-3">
        <View className="min-h-11 justify-center pr-14">
          <Heading variant="title" tone="onHeader" maxFontSizeMultiplier={1.5}>
            {title}
          </Heading>
          {subtitle ? <Text tone="onHeaderMuted">{subtitle}</Text> : null}
        </View>
        {children}
      </ContentColumn>
    </View>
  );
}

function CollapsedHeader({ title, maxWidth, isVisible }) {
  const { colours } = useTheme();
  const navigation = useNavigation();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, { duration: 120 }) }));
  return (
    <View className="absolute inset-x-0 top-0" pointerEvents="box-none">
      <Animated.View
        aria-hidden
        style={[{ backgroundColor: colours.header, pointerEvents: isVisible ? "auto" : "none" }, fadeStyle]}
      >
        <ContentColumn maxWidth={maxWidth} className="h-16 justify-center pt-1">
          <Text variant="section" tone="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.3} className="pr-14">
            {isVisible ? title : ""}
          </Text>
        </ContentColumn>
      </Animated.View>
      <View className="absolute inset-x-0 top-3" pointerEvents="box-none">
        <ContentColumn maxWidth={maxWidth} className="items-end" pointerEvents="box-none">
          <IconButton
            label="Settings"
            icon={Settings}
            variant="header"
            onPress={() => navigation.navigate("Settings")}
          />
        </ContentColumn>
      </View>
    </View>
  );
}

/**
 * The shell of a tab: a header that collapses on scroll, with `headerContent` below its title.
 * Remaining props go to `ScreenBody`.
 */
export function TabScreen({ title, subtitle, headerContent, ...bodyProps }) {
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View className="flex-1 bg-header" style={{ paddingTop: insets.top }}>
      <View className="flex-1 bg-background">
        <ScreenBody
          bottomPadding={TAB_BAR_OVERLAP}
          onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_SCROLL_OFFSET)}
          header={
            <ExpandedHeader title={title} subtitle={subtitle} maxWidth={bodyProps.maxWidth}>
              {headerContent}
            </ExpandedHeader>
          }
          {...bodyProps}
        />
        <CollapsedHeader title={title} maxWidth={bodyProps.maxWidth} isVisible={isCollapsed} />
      </View>
    </View>
  );
}
