import { useState } from "react";

import { Chip, ChipGroup } from "../../components/ui/Chip";
import { Intro } from "../../components/ui/Intro";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { PROMPT_THEMES } from "../../entities/journalPrompts";

export function PromptsScreen({ navigation }) {
  const [selectedTheme, setSelectedTheme] = useState(PROMPT_THEMES.imagine);
  return (
    <Screen title="Prompts">
      <Intro avatar={selectedTheme.avatar} title="Pick a spark" message="Silly or serious. There’s no wrong answer." />
      <ChipGroup label="Kind of prompt" role="radiogroup">
        {Object.values(PROMPT_THEMES).map((theme) => (
          <Chip
            key={theme.label}
            role="radio"
            label={theme.label}
            isSelected={theme === selectedTheme}
            onPress={() => setSelectedTheme(theme)}
          />
        ))}
      </ChipGroup>
      <ListGroup>
        {selectedTheme.prompts.map((prompt) => (
          <ListRow key={prompt} title={prompt} onPress={() => navigation.replace("JournalEditor", { prompt })} />
        ))}
      </ListGroup>
    </Screen>
  );
}
