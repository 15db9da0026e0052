import { useTheme } from "../../app/src/context/ThemeContext";
import { fonts, radii } from "../../app/src/styles/tokens";

/** The browser's own date or time input. Playwright picks with `getByLabel(label).fill(value)`. */
export function DateTimePicker({ mode, label, value, onChange, minimumDate, maximumDate }) {
  const { colours, isDark } = useTheme();
  const style = {
    backgroundColor: colours.panel,
    border: "none",
    borderRadius: radii.tile,
    color: colours.ink,
    colorScheme: isDark ? "dark" : "light",
    font: `16px ${fonts.semibold}`,
    minHeight: 48,
    padding: "0 12px",
  };

  // The input reports an empty value while it is incomplete, which a phone's picker never does.
  const handleChange = ({ target }) => target.value && onChange(target.value);

  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      style={style}
    />
  );
}
