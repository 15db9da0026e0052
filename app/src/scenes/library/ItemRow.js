import { memo } from "react";

import { ListRow } from "../../components/ui/ListRow";
import { CoverThumbnail } from "./Cover";
import { FavouriteButton } from "./FavouriteButton";
import { ITEM_TYPES, formatItemDuration, joinDetails } from "./itemTypes";
import { useIsSavedOffline, useOpenItem } from "./useLibrary";

export const ItemRow = memo(function ItemRow({ item }) {
  const openItem = useOpenItem();
  // On a sensitive item the label would tell anyone holding the phone that the member has read it.
  const hasOfflineLabel = useIsSavedOffline(item) && !item.content_note;
  const details = [ITEM_TYPES[item.type].label, formatItemDuration(item), hasOfflineLabel && "saved offline"];
  return (
    <ListRow
      isCard
      title={item.title}
      subtitle={joinDetails(details)}
      leading={<CoverThumbnail item={item} />}
      trailing={null}
      action={<FavouriteButton item={item} />}
      onPress={() => openItem(item)}
    />
  );
});

const renderItem = ({ item }) => <ItemRow item={item} />;
const keyExtractor = (item) => item.id;

/** Returns a screen's `list` prop for `items`. */
export const createItemList = (items) => ({ data: items, renderItem, keyExtractor });
