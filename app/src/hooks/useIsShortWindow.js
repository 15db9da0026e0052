import { useWindowDimensions } from "react-native";

const SHORT_WINDOW_HEIGHT = 700;

/** Whether a screen that must fit without scrolling should drop its illustration and use smaller controls. */
export function useIsShortWindow() {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
