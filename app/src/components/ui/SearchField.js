import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { TextField } from "./TextField";

/** A search input with a clear button. Autocorrect is off, so that the keyboard does not learn the queries. */
export function SearchField({ value, onChangeText, ...fieldProps }) {
  return (
    <View className="justify-center">
      <TextField
        isLabelHidden
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        style={{ paddingLeft: 44 }}
        trailing={value ? <IconButton label="Clear search" icon={X} onPress={() => onChangeText("")} /> : null}
        {...fieldProps}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon icon={Search} tone="muted" />
      </View>
    </View>
  );
}
