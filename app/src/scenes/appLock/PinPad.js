import Delete from "lucide-react-native/icons/delete";
import ScanFace from "lucide-react-native/icons/scan-face";
import { useState } from "react";
import { View } from "react-native";

import { IconButton } from "../../components/ui/Button";
import { Heading, Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useServices } from "../../context/ServicesContext";
import { PIN_LENGTH } from "../../entities/appLock";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";

const DIGIT_ROWS = ["123", "456", "789"];

function PinDots({ digitCount }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      className="mt-2 flex-row gap-4"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          className={`h-4 w-4 rounded-full border-2 border-primary ${index < digitCount ? "bg-primary" : "bg-transparent"}`}
        />
      ))}
    </View>
  );
}

/**
 * A keypad of the app's own, so that no keyboard sees the PIN or covers "Need help now".
 *
 * @param {object} props
 * @param {import("react").ReactNode} [props.illustration] omitted on a short screen
 * @param {(pin: string) => Promise<void> | void} props.onComplete the digits are cleared when it settles
 * @param {() => void} [props.onBiometrics] adds a key for face or fingerprint
 */
export function PinPad({ illustration, title, message, error, isDisabled = false, onComplete, onBiometrics }) {
  const { haptics } = useServices().platform;
  const [pin, setPin] = useState("");
  const isShort = useIsShortWindow();
  const keySize = isShort ? 54 : 72;
  useAnnouncement(error ?? title);

  async function addDigit(digit) {
    if (pin.length === PIN_LENGTH) return;
    haptics.playSelection();
    setPin(pin + digit);
    if (pin.length + 1 < PIN_LENGTH) return;
    await onComplete(pin + digit);
    setPin("");
  }

  const renderDigitKey = (digit) => (
    <Touchable
      key={digit}
      label={digit}
      isDisabled={isDisabled}
      onPress={() => addDigit(digit)}
      className="items-center justify-center rounded-full bg-panel"
      style={{ width: keySize, height: keySize }}
    >
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Touchable>
  );
  const renderIconKey = (iconProps) => (
    <View className="items-center justify-center" style={{ width: keySize }}>
      {iconProps && <IconButton size={54} {...iconProps} />}
    </View>
  );

  return (
    <View className={`grow items-center justify-center ${isShort ? "gap-3" : "gap-6"}`}>
      <View className="items-center gap-1">
        {!isShort && illustration}
        <Heading variant="title" className="text-center">
          {title}
        </Heading>
        <Text
          key={error ? "error" : "message"}
          role={error ? "alert" : undefined}
          tone={error ? "danger" : "muted"}
          className="min-h-12 max-w-72 text-center"
        >
          {error ?? message}
        </Text>
        <PinDots digitCount={pin.length} />
      </View>
      <View className={isShort ? "gap-2" : "gap-3.5"}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits} className="flex-row gap-6">
            {[...digits].map(renderDigitKey)}
          </View>
        ))}
        <View className="flex-row gap-6">
          {renderIconKey(onBiometrics && { label: "Use face or fingerprint", icon: ScanFace, onPress: onBiometrics })}
          {renderDigitKey("0")}
          {renderIconKey({ label: "Delete digit", icon: Delete, onPress: () => setPin(pin.slice(0, -1)) })}
        </View>
      </View>
    </View>
  );
}
