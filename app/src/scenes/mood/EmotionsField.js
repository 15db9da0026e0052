import { useState } from "react";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Chip, ChipGroup } from "../../components/ui/Chip";
import { Field } from "../../components/ui/Field";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { toggleValue } from "../../entities/collections";
import { LIMITS } from "../../entities/generated/contract";
import { EMOTION_GROUPS } from "../../entities/moods";

const MAX_EMOTION_COUNT = LIMITS.Emotions.maxItems;
const NEUTRAL_MOOD = 3;
const LISTED_WORDS = EMOTION_GROUPS.flatMap(({ words }) => words);

/** Shows the groups suggested for `mood`, and any group with a chosen word, until the member asks for all of them. */
export function EmotionsField({ mood, emotions, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isSuggested = ({ suggestedMoods }) => suggestedMoods.includes(mood ?? NEUTRAL_MOOD);
  const otherGroups = [
    ...EMOTION_GROUPS.filter((group) => !isSuggested(group)),
    { name: "Other words", words: emotions.filter((word) => !LISTED_WORDS.includes(word)) },
  ];
  const groups = [
    ...EMOTION_GROUPS.filter(isSuggested),
    ...otherGroups.filter(({ words }) => words.some((word) => isExpanded || emotions.includes(word))),
  ];

  function toggleWord(word) {
    const newEmotions = toggleValue(emotions, word);
    if (newEmotions.length <= MAX_EMOTION_COUNT) onChange(newEmotions);
    else showToast(`You can pick up to ${MAX_EMOTION_COUNT} words. Take one away first.`, "error");
  }

  return (
    <Field label="Any words that fit?" valueText={`${emotions.length} / ${MAX_EMOTION_COUNT}`}>
      {groups.map(({ name, words }) => (
        <View key={name} className="gap-0.5">
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <ChipGroup label={name}>
            {words.map((word) => (
              <Chip key={word} label={word} isSelected={emotions.includes(word)} onPress={() => toggleWord(word)} />
            ))}
          </ChipGroup>
        </View>
      ))}
      <Button
        variant="link"
        isCompact
        label={isExpanded ? "Fewer words" : "More words"}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Field>
  );
}
