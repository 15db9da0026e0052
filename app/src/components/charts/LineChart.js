import { Fragment, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { fonts } from "../../styles/tokens";
import { createAreaPath, createCurvePath, getGroupMeans, splitAtGaps } from "./curve";

const PADDING = { top: 14, right: 16, bottom: 34, left: 36 };
const MAX_POINT_RADIUS = 5;
const MIN_POINT_RADIUS = 2;

function CurveMarks({ segment, baselineY, radius }) {
  const { colours } = useTheme();
  return (
    <>
      <Path d={createAreaPath(segment, baselineY)} fill={colours.chart} opacity={0.12} />
      <Path d={createCurvePath(segment)} fill="none" stroke={colours.chart} strokeWidth={Math.min(3, radius * 0.8)} />
      {segment.map(({ x, y, fill = colours.card }) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={fill} stroke={colours.chart} strokeWidth={radius * 0.4} />
      ))}
    </>
  );
}

function TrendMarks({ positions, groupSize, radius }) {
  const { colours } = useTheme();
  const dotProps = { r: radius + 0.5, stroke: colours.inputBorder, strokeWidth: 0.6 };
  return (
    <>
      {positions.filter(Boolean).map(({ x, y, fill = colours.card }) => (
        <Circle key={x} cx={x} cy={y} fill={fill} {...dotProps} />
      ))}
      {splitAtGaps(getGroupMeans(positions, groupSize)).map((segment) => (
        <Path
          key={segment[0].x}
          d={createCurvePath(segment)}
          fill="none"
          stroke={colours.chart}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}

/**
 * A line through evenly spaced values. A null value is a gap in the line.
 *
 * @param {object} props
 * @param {string} props.label text equivalent of the whole chart
 * @param {{value: number | null, label?: string, fill?: string}[]} props.points `label` is drawn on the x axis
 * @param {number[]} props.ticks values that get a grid line; the first and last are the bounds of the y axis
 * @param {number} [props.trendGroupSize] draws each value as a dot, and the line through the means of this many values
 * @param {(value: number) => import("react").ReactNode} [props.renderTick] a 20 pt view in place of the tick's number
 */
export function LineChart({ label, points, ticks, renderTick, trendGroupSize, height = 140 }) {
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - PADDING.left - PADDING.right;
  const plotBottom = height - PADDING.bottom;
  const [minimum, maximum] = [ticks[0], ticks[ticks.length - 1]];

  const getX = (index) => PADDING.left + plotWidth * (points.length === 1 ? 0.5 : index / (points.length - 1));
  const getY = (value) => plotBottom - ((value - minimum) / (maximum - minimum)) * (plotBottom - PADDING.top);
  const radius = Math.min(MAX_POINT_RADIUS, Math.max(MIN_POINT_RADIUS, plotWidth / points.length / 2.6));
  const positions = points.map(({ value, fill }, index) =>
    value === null ? null : { x: getX(index), y: getY(value), fill },
  );
  const axisTextProps = { fill: colours.muted, fontFamily: fonts.regular, fontSize: 12, textAnchor: "middle" };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line
                x1={PADDING.left - 8}
                x2={width - 4}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colours.border}
                strokeDasharray="2 4"
              />
              {!renderTick && (
                <SvgText x={10} y={getY(tick) + 4} {...axisTextProps}>
                  {tick}
                </SvgText>
              )}
            </Fragment>
          ))}
          {trendGroupSize ? (
            <TrendMarks positions={positions} groupSize={trendGroupSize} radius={radius} />
          ) : (
            splitAtGaps(positions).map((segment) => (
              <CurveMarks key={segment[0].x} segment={segment} baselineY={plotBottom + 6} radius={radius} />
            ))
          )}
          {points.map(
            (point, index) =>
              point.label && (
                <SvgText key={index} x={Math.min(getX(index), width - 20)} y={height - 6} {...axisTextProps}>
                  {point.label}
                </SvgText>
              ),
          )}
        </Svg>
      )}
      {renderTick &&
        ticks.map((tick) => (
          <View key={tick} className="absolute left-0" style={{ top: getY(tick) - 10 }}>
            {renderTick(tick)}
          </View>
        ))}
    </View>
  );
}
