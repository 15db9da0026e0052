import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { lightColours, moodColours } from "../../styles/tokens";

const OPEN_EYES = "M17.5 17v4M30.5 17v4";

const FEATURES = {
  1: { lines: "M13 21.5l7-3.5M35 21.5l-7-3.5", openMouth: "M16.5 34a7.5 7.5 0 0 1 15 0z" },
  2: { lines: `${OPEN_EYES}M16.5 33q7.5-7 15 0` },
  3: { lines: `${OPEN_EYES}M17 31h14` },
  4: { lines: `${OPEN_EYES}M16 28.5q8 8 16 0` },
  5: { lines: "M13.5 20.5q3.5-6 7 0M27.5 20.5q3.5-6 7 0", openMouth: "M15 27h18a9 9.5 0 0 1-18 0z" },
};

/** A decorative face for a `mood` from 1 to 5. */
export function MoodFace({ mood, size }) {
  const { lines, openMouth } = FEATURES[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G stroke={lightColours.outline} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={24} cy={24} r={22} fill={moodColours[mood]} />
          <Path d={lines} fill="none" />
          {openMouth && <Path d={openMouth} fill={lightColours.white} />}
        </G>
      </Svg>
    </View>
  );
}
