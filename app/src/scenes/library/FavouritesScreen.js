import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { Text } from "../../components/ui/Text";
import { sortNewestFirst } from "../../entities/collections";
import { useAreTablesLoaded, useRows } from "../../hooks/useRows";
import { createItemList } from "./ItemRow";
import { useLibraryItems } from "./useLibrary";

const EMPTY_AVATAR = { shape: "blob", colour: "rose", eyes: "dots", mouth: "smile" };

export function FavouritesScreen({ navigation }) {
  const { items } = useLibraryItems();
  const isLoaded = useAreTablesLoaded("favourites");
  const favourites = sortNewestFirst(useRows("favourites"), (favourite) => favourite.updated_at);
  const favouriteItems = favourites.flatMap((favourite) => items.find(({ id }) => id === favourite.item_id) ?? []);

  if (favouriteItems.length > 0) {
    return (
      <Screen title="Favourites" list={createItemList(favouriteItems)}>
        <Text tone="muted">The things you’ve kept, newest first.</Text>
      </Screen>
    );
  }
  return (
    <Screen title="Favourites">
      {isLoaded ? (
        <EmptyState
          avatar={EMPTY_AVATAR}
          title="No favourites yet"
          message="Tap a heart to keep something here."
          actionLabel="Browse the library"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
