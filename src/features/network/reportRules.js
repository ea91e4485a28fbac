const WEEK_DAY_COUNT = 7;
const LONG_PERIOD_LABEL_COUNT = 4;

/** The change of a total: `direction` is -1, 0 or 1, and `percent` is null from a total of 0. */
export function calculateChange(total, previousTotal) {
  const difference = total - previousTotal;
  const percent = previousTotal ? Math.round((Math.abs(difference) / previousTotal) * 100) : null;
  return { direction: Math.sign(difference), percent };
}

/** The index of the point nearest to `ratio`, a position from 0 at the first to 1 at the last. */
export function findNearestIndex(ratio, pointCount) {
  return Math.round(Math.min(Math.max(ratio, 0), 1) * (pointCount - 1));
}

export function isWeekPeriod(points) {
  return points.length === WEEK_DAY_COUNT;
}

/** The points that get an axis label: every day of a week, or a few at equal intervals. */
export function selectLabelledPoints(points) {
  const labelCount = isWeekPeriod(points) ? WEEK_DAY_COUNT : LONG_PERIOD_LABEL_COUNT;
  return Array.from(
    { length: labelCount },
    (_, index) => points[findNearestIndex(index / (labelCount - 1), points.length)],
  );
}

/** The latest point with the highest value. */
export function findPeak(points) {
  return points.reduce((peak, point) => (point.value >= peak.value ? point : peak));
}
