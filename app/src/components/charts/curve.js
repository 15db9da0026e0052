/** Splits `points` into runs of consecutive non-null points. */
export function splitAtGaps(points) {
  const segments = [];
  points.forEach((point, index) => {
    if (point === null) return;
    if (!points[index - 1]) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
}

/** The mean position of each `groupSize` consecutive `points`, or null for a group that holds only nulls. */
export function getGroupMeans(points, groupSize) {
  return Array.from({ length: Math.ceil(points.length / groupSize) }, (_, groupIndex) => {
    const group = points.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize).filter(Boolean);
    const getMean = (axis) => group.reduce((sum, point) => sum + point[axis], 0) / group.length;
    return group.length > 0 ? { x: getMean("x"), y: getMean("y") } : null;
  });
}

/** A smooth SVG path through `points`. Its tangent is horizontal at each point, so it never overshoots a value. */
export function createCurvePath(points) {
  return points
    .map(({ x, y }, index) => {
      if (index === 0) return `M${x} ${y}`;
      const previous = points[index - 1];
      const middleX = (previous.x + x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join("");
}

export function createAreaPath(points, baselineY) {
  return `${createCurvePath(points)}V${baselineY}H${points[0].x}Z`;
}
