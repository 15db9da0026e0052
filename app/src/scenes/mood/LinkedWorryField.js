import { ScrollView } from "react-native";

import { Field } from "../../components/ui/Field";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { WorryAvatar } from "../../components/worries/WorryAvatar";
import { selectWorries } from "../../entities/worries";
import { useRows } from "../../hooks/useRows";
import { getTint, GUTTER } from "../../styles/tokens";

/** Offers the active worries, and the linked one even if it is resolved. Pressing the linked worry unlinks it. */
export function LinkedWorryField({ worryId, onChange }) {
  const allWorries = useRows("worries");
  const worries = [
    ...selectWorries(allWorries, "resolved").filter(({ id }) => id === worryId),
    ...selectWorries(allWorries, "active"),
  ];
  if (worries.length === 0) return null;

  return (
    <Field label="Is a worry part of it? (optional)">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      >
        {worries.map((worry) => {
          const isLinked = worry.id === worryId;
          return (
            <Touchable
              key={worry.id}
              role="checkbox"
              label={worry.title}
              aria-checked={isLinked}
              onPress={() => onChange(isLinked ? null : worry.id)}
              className={`w-[104px] items-center rounded-card border-2 p-2 ${isLinked ? "border-primary" : "border-transparent"}`}
              style={{ backgroundColor: getTint(worry.avatar.colour) }}
            >
              <WorryAvatar worry={worry} size={56} />
              <Text variant="captionStrong" numberOfLines={2} className="text-center">
                {worry.title}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Field>
  );
}
