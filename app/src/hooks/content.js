import { useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

/**
 * `isLoading` and `error` are set only while the device has no copy of the list. `items` is stable until it changes.
 * @typedef {{items: object[], isLoading: boolean, error: ?Error, refresh: () => Promise<void>}} ContentList
 */

/** @returns {ContentList} a summary of every library item, with strategies whole */
export function useContentItems() {
  const { content } = useServices();
  return { ...useStore(content.itemState), refresh: content.refresh };
}

/** @returns {ContentList} */
export function useStrategies() {
  const { items, ...status } = useContentItems();
  const strategies = useMemo(() => items.filter(({ type }) => type === "strategy"), [items]);
  return { items: strategies, ...status };
}

/** @returns {ContentList} the templates of every stage */
export function useQuestTemplates() {
  const { content } = useServices();
  return { ...useStore(content.questTemplateState), refresh: content.refresh };
}
