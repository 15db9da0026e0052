import { Pressable } from "react-native";

/** Base of every control: an accessible name, a role, a 44 pt minimum target and pressed feedback. */
export function Touchable({ label, role = "button", isDisabled = false, className = "", ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={`min-h-11 min-w-11 active:opacity-70 ${isDisabled ? "opacity-50" : "opacity-100"} ${className}`}
      {...pressableProps}
    />
  );
}
