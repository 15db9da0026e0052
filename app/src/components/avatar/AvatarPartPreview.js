import Svg, { Circle, G, Path } from "react-native-svg";

import { avatarColours } from "../../styles/tokens";
import { EYES, MOUTHS, SHAPE_PATHS, STROKE_PROPS } from "./avatarParts";

const PREVIEWS = {
  shape: {
    viewBox: "8 30 104 104",
    render: ({ shape }, fill) => <Path d={SHAPE_PATHS[shape]} fill={fill} strokeWidth={3.4} />,
  },
  colour: {
    viewBox: "8 30 104 104",
    render: (_, fill) => <Circle cx={60} cy={82} r={38} fill={fill} strokeWidth={3.4} />,
  },
  eyes: { viewBox: "28 46 64 64", centreY: 78, radius: 31, render: ({ eyes }) => EYES[eyes] },
  mouth: { viewBox: "38 75 44 44", centreY: 97, radius: 21, render: ({ mouth }) => MOUTHS[mouth] },
};

/** One `part` of `avatar` on its own, as a choice in the builder. */
export function AvatarPartPreview({ part, avatar, size }) {
  const { viewBox, centreY, radius, render } = PREVIEWS[part];
  const fill = avatarColours[avatar.colour];
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      {radius && <Circle cx={60} cy={centreY} r={radius} fill={fill} />}
      <G {...STROKE_PROPS}>{render(avatar, fill)}</G>
    </Svg>
  );
}
