import { View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Ellipse, G, Path } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { avatarColours, cheekColour, lightColours } from "../../styles/tokens";
import { BLINKING_EYES, EYES, MOUTHS, SHAPE_PATHS, STROKE_PROPS } from "./avatarParts";
import { createScribblePath } from "./scribble";
import { useIdleMotion } from "./useIdleMotion";

const FULL_VIEW_BOX = { x: 0, y: 0, width: 120, height: 126 };
const BODY_VIEW_BOX = { x: 10, y: 35, width: 100, height: 91 };
const GROUND = { x: 60, y: 118 };
const RESTING_SCALE = 0.74;

function getScale(intensity, isResting) {
  if (intensity === undefined) return 1;
  return isResting ? RESTING_SCALE : 0.73 + intensity * 0.027;
}

/**
 * @param {object} props
 * @param {{shape: string, colour: string, eyes: string, mouth: string}} props.avatar
 * @param {number} props.size width in points
 * @param {number} [props.intensity] 1 to 10, sets the scale and the scribble; without it the body fills the box
 * @param {boolean} [props.isResting] a resolved worry: small, calm and without a scribble
 * @param {string} [props.label] text equivalent; without it the avatar is hidden from screen readers
 * @param {string} [props.scribbleTone] name of a colour token
 */
export function Avatar({
  avatar,
  size,
  intensity,
  isResting = false,
  isAnimated = false,
  label,
  scribbleTone = "ink",
}) {
  const { colours } = useTheme();
  const { isBlinking, swayStyle } = useIdleMotion(isAnimated);
  const { eyes, mouth } = isResting ? { eyes: "calm", mouth: "smile" } : avatar;
  const box = intensity === undefined ? BODY_VIEW_BOX : FULL_VIEW_BOX;
  const scale = getScale(intensity, isResting);
  const accessibilityProps = label ? { accessible: true, role: "img", "aria-label": label } : { "aria-hidden": true };

  return (
    <View {...accessibilityProps}>
      <Animated.View style={[{ transformOrigin: "50% 92%" }, swayStyle]}>
        <Svg
          width={size}
          height={(size * box.height) / box.width}
          viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
        >
          <G transform={`matrix(${scale} 0 0 ${scale} ${GROUND.x * (1 - scale)} ${GROUND.y * (1 - scale)})`}>
            <Ellipse cx={GROUND.x} cy={GROUND.y + 1} rx={31} ry={4} fill={lightColours.outline} opacity={0.13} />
            <G {...STROKE_PROPS}>
              {intensity !== undefined && !isResting && (
                <Path d={createScribblePath(intensity)} stroke={colours[scribbleTone]} strokeWidth={2} />
              )}
              <Path d={SHAPE_PATHS[avatar.shape]} fill={avatarColours[avatar.colour]} />
              <G fill={cheekColour} stroke="none" opacity={0.38}>
                <Ellipse cx={38} cy={91} rx={5} ry={3} />
                <Ellipse cx={82} cy={91} rx={5} ry={3} />
              </G>
              {isBlinking && eyes !== "calm" ? BLINKING_EYES : EYES[eyes]}
              {MOUTHS[mouth]}
            </G>
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}
