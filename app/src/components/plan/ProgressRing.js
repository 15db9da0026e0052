import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { Text } from "../ui/Text";

const LARGE_SIZE = 96;

/** @param {{label: string, percent: number, size?: number}} props `percent` is a whole number from 0 to 100 */
export function ProgressRing({ label, percent, size = 58 }) {
  const { colours } = useTheme();
  const strokeWidth = size / 9;
  const centre = size / 2;
  const circleProps = { cx: centre, cy: centre, r: centre - strokeWidth / 2, fill: "none", strokeWidth };
  const circumference = 2 * Math.PI * circleProps.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colours.track} />
        {percent > 0 && (
          <Circle
            {...circleProps}
            stroke={percent === 100 ? colours.positive : colours.chart}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant={size >= LARGE_SIZE ? "title" : "captionStrong"} maxFontSizeMultiplier={1.1}>
          {percent}%
        </Text>
      </View>
    </View>
  );
}
