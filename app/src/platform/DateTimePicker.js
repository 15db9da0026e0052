import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { Platform, Pressable, Text } from "react-native";

import { useTheme } from "../context/ThemeContext";
import { typeStyles } from "../styles/tokens";

// A time is placed on a date with no daylight saving transition, where every wall-clock time exists.
const MODES = {
  date: { parseValue: (day) => dayjs(day), valueFormat: "YYYY-MM-DD", displayFormat: "D MMM YYYY" },
  time: { parseValue: (time) => dayjs(`2025-01-15 ${time}`), valueFormat: "HH:mm", displayFormat: "h:mm a" },
};

/**
 * A compact control that shows `value` and opens the system's picker: a popover on iOS, a dialog on Android.
 * It shows no label of its own. Dismissing the picker does not call `onChange`.
 *
 * @param {object} props
 * @param {"date" | "time"} props.mode
 * @param {string} props.label The accessibility label.
 * @param {string} props.value "YYYY-MM-DD" or "HH:MM", by `mode`.
 * @param {(value: string) => void} props.onChange
 * @param {string} [props.minimumDate] "YYYY-MM-DD", inclusive.
 * @param {string} [props.maximumDate] "YYYY-MM-DD", inclusive.
 */
export function DateTimePicker({ mode, label, value, onChange, minimumDate, maximumDate }) {
  const { colours, isDark } = useTheme();
  const { parseValue, valueFormat, displayFormat } = MODES[mode];
  const pickerProps = {
    mode,
    value: parseValue(value).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf("day").toDate() : undefined,
    onValueChange: (_event, date) => onChange(dayjs(date).format(valueFormat)),
  };

  if (Platform.OS === "ios") {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colours.link}
        themeVariant={isDark ? "dark" : "light"}
      />
    );
  }

  const displayValue = parseValue(value).format(displayFormat);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={displayValue}
      className="min-h-12 justify-center rounded-tile bg-panel px-4 active:opacity-70"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text style={[typeStyles.bodyStrong, { color: colours.ink }]}>{displayValue}</Text>
    </Pressable>
  );
}
