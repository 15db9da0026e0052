import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../context/ThemeContext";
import { GUTTER } from "../../styles/tokens";
import { ContentColumn, ScreenBody } from "./ScreenBody";
import { ScreenHeader } from "./ScreenHeader";

const FADE_HEIGHT = 16;

function ScreenFooter({ maxWidth, onLayout, children }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={onLayout}>
      <LinearGradient
        colors={[`${colours.background}00`, colours.background]}
        style={{
          position: "absolute",
          top: -FADE_HEIGHT,
          left: 0,
          right: 0,
          height: FADE_HEIGHT,
          pointerEvents: "none",
        }}
      />
      <View className="bg-background pt-1" style={{ paddingBottom: insets.bottom + GUTTER }}>
        <ContentColumn maxWidth={maxWidth} className="gap-2">
          {children}
        </ContentColumn>
      </View>
    </KeyboardStickyView>
  );
}

/**
 * The shell of a stack screen: header, scrolling content, and a `footer` that stays above the keyboard.
 * Remaining props go to `ScreenBody`.
 */
export function Screen({ title, onBack, backIcon, backLabel, footer, ...bodyProps }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={title} onBack={onBack} backIcon={backIcon} backLabel={backLabel} />
      <View className="flex-1">
        <ScreenBody bottomPadding={footer ? 0 : insets.bottom} keyboardOffset={footerHeight + 24} {...bodyProps} />
      </View>
      {footer && (
        <ScreenFooter
          maxWidth={bodyProps.maxWidth}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

/** The shell of a stack screen that lays out its own content, which shrinks to stay above the keyboard. */
export function FixedScreen({ children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <ScreenHeader {...headerProps} />
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
