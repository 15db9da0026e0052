import NativeSlider from "@react-native-community/slider";
import { View } from "react-native";

const THUMB_SIZE = 28;

/** The platform's slider takes the gestures and the screen reader actions; the track and thumb are drawn over it. */
export function Slider({ label, value, minimum, maximum, step = 1, valueText, onChange, ...sliderProps }) {
  const position = `${((value - minimum) / (maximum - minimum)) * 100}%`;
  return (
    <View className="h-11 justify-center">
      <NativeSlider
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={{ height: 44 }}
        {...sliderProps}
      />
      <View aria-hidden className="pointer-events-none absolute inset-0 justify-center">
        <View className="h-2 rounded-full bg-border" />
        <View className="absolute justify-center" style={{ left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 }}>
          <View className="flex-row items-center" style={{ width: position }}>
            <View className="h-2 flex-1 rounded-l-full bg-primary" style={{ marginLeft: -THUMB_SIZE / 2 }} />
            <View
              className="rounded-full border-[3px] border-primary bg-card"
              style={{ width: THUMB_SIZE, height: THUMB_SIZE, marginHorizontal: -THUMB_SIZE / 2 }}
            />
          </View>
        </View>
      </View>
    </View>
  );
}
