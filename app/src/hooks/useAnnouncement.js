import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `text` on mount and whenever it changes; a falsy `text` is silent. Use it in place of
 * `aria-live`, which iOS ignores, and beside `role="alert"`, which neither platform speaks.
 *
 * @param {{isSilentOnMount?: boolean}} [options]
 */
export function useAnnouncement(text, { isSilentOnMount = false } = {}) {
  const previousText = useRef(isSilentOnMount ? text : null);
  useEffect(() => {
    if (text && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
