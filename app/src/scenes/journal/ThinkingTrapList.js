import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { CheckIndicator } from "../../components/ui/OptionList";
import { toggleValue } from "../../entities/collections";

/** @param {{examplesByName: Record<string, string>, selectedNames: string[]}} props */
export function ThinkingTrapList({ examplesByName, selectedNames, onChange }) {
  return (
    <ListGroup>
      {Object.entries(examplesByName).map(([name, example]) => {
        const isSelected = selectedNames.includes(name);

        return (
          <ListRow
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            title={name}
            subtitle={example}
            trailing={<CheckIndicator isChecked={isSelected} />}
            onPress={() => onChange(toggleValue(selectedNames, name))}
          />
        );
      })}
    </ListGroup>
  );
}
