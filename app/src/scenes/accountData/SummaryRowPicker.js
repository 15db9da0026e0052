import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { CheckIndicator } from "../../components/ui/OptionList";
import { Section } from "../../components/ui/Section";
import { Text } from "../../components/ui/Text";
import { toggleValue } from "../../entities/collections";

/** A checklist of `rows` by title, of which at most `maxCount` can be chosen. Renders nothing without rows. */
export function SummaryRowPicker({ title, hint, rows, maxCount, selectedIds, onChange }) {
  if (rows.length === 0) return null;
  const isFull = selectedIds.length >= maxCount;
  return (
    <Section title={title}>
      <Text variant="caption" tone="muted">
        {hint} {rows.length > maxCount && `Up to ${maxCount} fit on the page.`}
      </Text>
      <ListGroup>
        {rows.map(({ id, title: rowTitle }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              title={rowTitle}
              isDisabled={isFull && !isSelected}
              trailing={<CheckIndicator isChecked={isSelected} />}
              onPress={() => onChange(toggleValue(selectedIds, id))}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
