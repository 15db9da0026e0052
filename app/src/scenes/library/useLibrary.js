import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "../../context/ServicesContext";
import { useContentItems } from "../../hooks/content";
import { useProfile } from "../../hooks/useRows";
import { getMediaName } from "../../services/content/viewedItemCache";
import { ITEM_TYPES } from "./itemTypes";

/** Mixes the types by taking one of each in turn, so that a list opens with its variety rather than its alphabet. */
function interleaveByType(items) {
  const queues = Object.keys(ITEM_TYPES).map((type) => items.filter((item) => item.type === type));
  const turnCount = Math.max(...queues.map((queue) => queue.length));
  return Array.from({ length: turnCount }).flatMap((_, turnIndex) => queues.flatMap((queue) => queue[turnIndex] ?? []));
}

/** `useContentItems` in browsing order: the member's age band first. Types that this release lacks are left out. */
export function useLibraryItems() {
  const { items, ...status } = useContentItems();
  const ageBand = useProfile()?.age_band;
  const orderedItems = useMemo(
    () =>
      [true, false].flatMap((isForAge) =>
        interleaveByType(items.filter((item) => item.age_bands.includes(ageBand) === isForAge)),
      ),
    [items, ageBand],
  );
  return { items: orderedItems, ...status };
}

/** Returns whether the viewed-item cache holds `item` together with its media. */
export function useIsSavedOffline(item) {
  const mediaName = getMediaName(item);
  return useStore(
    useServices().content.viewedItemState,
    ({ entries, mediaFiles }) =>
      entries.some(({ id }) => id === item.id) && (!mediaName || mediaFiles.some(({ name }) => name === mediaName)),
  );
}

/** Returns the function that opens an item. It pushes, since one item can lead to another. */
export function useOpenItem() {
  const navigation = useNavigation();
  return (item) => {
    // The first of two quick taps takes the focus away, so the second opens no copy.
    if (!navigation.isFocused()) return;
    navigation.push(item.type === "strategy" ? "Strategy" : "LibraryItem", { itemId: item.id });
  };
}
