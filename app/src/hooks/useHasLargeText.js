import { useWindowDimensions } from "react-native";

/** The window width, divided by the font scale, below which a word beside a picture would break. */
const MIN_SCALED_WIDTH = 240;

/** Whether the system text size is so large for this window that text needs the full width. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
