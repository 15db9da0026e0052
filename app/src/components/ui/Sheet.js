import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../context/ThemeContext";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { GUTTER, MAX_CONTENT_WIDTH } from "../../styles/tokens";
import { Button, IconButton } from "./Button";
import { useSheetRegistration } from "./SheetHost";
import { Heading, Text } from "./Text";

function SheetBackground({ style }) {
  return <View className="rounded-t-[28px] bg-card" style={style} />;
}

function SheetLayer({ title, label = title, onClose, children }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useSheetRegistration();
  useAnnouncement(label);
  useAndroidBack(() => onClose?.());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    // A flattened view would not receive VoiceOver's escape gesture.
    <View
      role="dialog"
      collapsable={false}
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <Animated.View entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, backgroundColor: colours.backdrop, opacity: 0.65 }}
        />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={Boolean(onClose)}
        onClose={onClose}
        topInset={insets.top + 24}
        keyboardBlurBehavior="restore"
        activeOffsetY={[-8, 8]}
        failOffsetX={[-8, 8]}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3" style={{ padding: GUTTER + 4, paddingBottom: insets.bottom + GUTTER + 4 }}>
            {title ? (
              <View className="flex-row items-center gap-2">
                <Heading className="flex-1">{title}</Heading>
                {onClose && <IconButton label="Close" icon={X} onPress={onClose} className="-my-2 -mr-2" />}
              </View>
            ) : null}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/**
 * A bottom sheet, rendered in `SheetHost`. Its children are outside the screen's navigation context, and state for a
 * text input belongs in a child so that the caret does not lag behind the portal.
 *
 * @param {object} props
 * @param {string} [props.title] heading beside a close button; pass `label` instead where the content has its own
 * @param {() => void} [props.onClose] without it, Back, a swipe and a tap outside all leave the sheet open
 */
export function Sheet({ isOpen, ...layerProps }) {
  if (!isOpen) return null;
  return (
    <Portal>
      <SheetLayer {...layerProps} />
    </Portal>
  );
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading = false,
  onConfirm,
  children,
  ...sheetProps
}) {
  return (
    <Sheet {...sheetProps}>
      <Text tone="muted">{message}</Text>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
