import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { CheckIndicator } from "../../components/ui/OptionList";

/** @param {{examplesByName: Record<string, string>, selectedNames: string[]}} props */
export function ThinkingTrapList({ examplesByName, selectedNames, onChange }) {
  return (
    <ListGroup>
      {Object.entries(examplesByName).map(([name, example]) => {
        const isSelected = selectedNames.includes(name);
        const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
        return (
          <ListRow
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            title={name}
            subtitle={example}
            trailing={<CheckIndicator isChecked={isSelected} />}
            onPress={() => onChange(isSelected ? otherNames : [...otherNames, name])}
          />
        );
      })}
    </ListGroup>
  );
}
