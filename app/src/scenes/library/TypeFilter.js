import { ScrollView } from "react-native";

import { Chip } from "../../components/ui/Chip";
import { GUTTER } from "../../styles/tokens";
import { ITEM_TYPES } from "./itemTypes";

export const filterByType = (items, type) => (type ? items.filter((item) => item.type === type) : items);

/** One chip for each type in `items`. `value` is null for all types. */
export function TypeFilter({ items, value, onChange }) {
  const types = Object.keys(ITEM_TYPES).filter((type) => type === value || items.some((item) => item.type === type));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Type"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER, marginVertical: -4, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
    >
      {[null, ...types].map((type) => (
        <Chip
          key={type}
          role="radio"
          label={type ? ITEM_TYPES[type].pluralLabel : "All"}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}
