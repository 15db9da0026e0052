import BadgeCheck from "lucide-react-native/icons/badge-check";
import { View } from "react-native";

import { Badge } from "../../components/ui/Notice";
import { Section } from "../../components/ui/Section";
import { Heading, Text } from "../../components/ui/Text";
import { formatFullDay } from "../../entities/days";
import { selectRelatedItems } from "../../entities/librarySuggestions";
import { getItemTopics } from "../../entities/libraryTopics";
import { useProfile } from "../../hooks/useRows";
import { CoverPanel } from "./Cover";
import { FavouriteButton } from "./FavouriteButton";
import { ItemRow } from "./ItemRow";
import { formatItemDuration, joinDetails } from "./itemTypes";
import { useLibraryItems } from "./useLibrary";

/** `cover` (the item's illustration by default), then its title, details and summary. */
export function ItemHeader({ item, cover = <CoverPanel item={item} /> }) {
  const details = joinDetails([getItemTopics(item)[0]?.label, formatItemDuration(item)]);
  return (
    <>
      {cover}
      <View className="gap-1.5">
        <View className="-my-2.5 flex-row items-center gap-2">
          <Text variant="captionStrong" tone="muted" className="flex-1">
            {details}
          </Text>
          <FavouriteButton item={item} className="-mr-2" />
        </View>
        <Heading variant="title" maxFontSizeMultiplier={1.5}>
          {item.title}
        </Heading>
        <Text tone="muted">{item.summary}</Text>
        {item.reviewed_by && item.reviewed_on ? (
          <Badge
            kind="success"
            icon={BadgeCheck}
            label={`Reviewed by ${item.reviewed_by}, ${formatFullDay(item.reviewed_on)}`}
          />
        ) : null}
      </View>
    </>
  );
}

export function RelatedItems({ item }) {
  const { items } = useLibraryItems();
  const profile = useProfile();
  const relatedItems = profile ? selectRelatedItems(items, item, profile) : [];
  if (relatedItems.length === 0) return null;
  return (
    <Section title="More like this">
      {relatedItems.map((relatedItem) => (
        <ItemRow key={relatedItem.id} item={relatedItem} />
      ))}
    </Section>
  );
}
