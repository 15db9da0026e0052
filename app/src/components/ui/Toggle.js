import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useTheme } from "../../context/ThemeContext";
import { ListRow } from "./ListRow";

/** The drawing of a switch. The enclosing control carries the role and state; `onClassName` fills the track while `isOn`. */
export function ToggleIndicator({ isOn, onClassName = "bg-positive" }) {
  const { colours } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 150 }) }],
  }));
  return (
    <View className={`h-[30px] w-[50px] rounded-full p-[3px] ${isOn ? onClassName : "bg-inputBorder"}`}>
      <Animated.View style={[{ width: 24, height: 24, borderRadius: 12, backgroundColor: colours.card }, thumbStyle]} />
    </View>
  );
}

/** A `ListRow` whose whole area is a switch. */
export function ToggleRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}
