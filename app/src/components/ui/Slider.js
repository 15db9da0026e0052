import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const THUMB_SIZE = 28;
// Below the thresholds of the back swipe (5 pt), a sheet (8 pt) and a scroll view, so that a horizontal drag wins.
const DRAG_THRESHOLD = 3;
const SCROLL_THRESHOLD = 8;
const SCREEN_READER_STEP_COUNT = 20;
const ACTION_DIRECTIONS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_DIRECTIONS).map((name) => ({ name }));

/**
 * Sets an integer by a drag, a tap or a screen reader's adjust gesture. The community slider is not used, because its
 * touch area on Android has the height of a bare SeekBar and VoiceOver cannot adjust it.
 *
 * @param {object} props
 * @param {(value: number) => void} props.onChange called only with a value other than `value`
 * @param {(value: number) => void} [props.onSlidingStart] a drag has begun
 * @param {(value: number) => void} [props.onSlidingComplete] a drag has ended
 */
export function Slider({ label, value, minimum, maximum, valueText, onChange, onSlidingStart, onSlidingComplete }) {
  const [width, setWidth] = useState(0);
  const range = maximum - minimum;
  const clampValue = (number) => Math.min(Math.max(Math.round(number), minimum), maximum);
  const getValueAt = (x) => clampValue(minimum + (range * (x - THUMB_SIZE / 2)) / (width - THUMB_SIZE));

  function changeValue(newValue) {
    if (newValue !== value) onChange(newValue);
  }

  function adjustValue({ nativeEvent: { actionName } }) {
    changeValue(clampValue(value + ACTION_DIRECTIONS[actionName] * Math.ceil(range / SCREEN_READER_STEP_COUNT)));
  }

  const drag = Gesture.Pan()
    .withTestId("slider-drag")
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onStart(() => onSlidingStart?.(value))
    .onUpdate(({ x }) => changeValue(getValueAt(x)))
    .onEnd(({ x }) => onSlidingComplete?.(getValueAt(x)));
  const tap = Gesture.Tap()
    .withTestId("slider-tap")
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(({ x }) => changeValue(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // Unlike `role="slider"`, this gives the view the adjustable trait on iOS.
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="h-11 justify-center"
      >
        <View className="h-2 rounded-full bg-border" />
        <View className="absolute justify-center" style={{ left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 }}>
          <View className="flex-row items-center" style={{ width: `${((value - minimum) / range) * 100}%` }}>
            <View className="h-2 flex-1 rounded-l-full bg-primary" style={{ marginLeft: -THUMB_SIZE / 2 }} />
            <View
              className="rounded-full border-[3px] border-primary bg-card"
              style={{ width: THUMB_SIZE, height: THUMB_SIZE, marginHorizontal: -THUMB_SIZE / 2 }}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
