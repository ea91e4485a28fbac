import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';

import { formatDate } from '../../../lib/dates';
import { formatNumber } from '../../../lib/money';
import { Text } from '../../../ui/content/Text';
import { useColors } from '../../../ui/theme';
import { findNearestIndex, findPeak, isWeekPeriod } from '../reportRules';

const MARKER_SIZE = 9;
// Keeps the markers inside the chart, on all four sides.
const INSET = 6;
// With this `yAxisExtraHeight`, LineChart's baseline is exactly `height` below its top.
const Y_AXIS_EXTRA_HEIGHT = 1;

/** Drawn over the chart, because LineChart's `customDataPoint` is sometimes not rendered on Android. */
function Marker({ x, y, color, fillColor }) {
  return (
    <View
      testID="chart-marker"
      className="absolute rounded-full border-2"
      style={{
        left: x - MARKER_SIZE / 2,
        bottom: y - MARKER_SIZE / 2,
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        borderColor: color,
        backgroundColor: fillColor,
      }}
    />
  );
}

/** A label above the chart. Its spacers align it with the point, within the card's bounds. */
function Tooltip({ point, ratio }) {
  const { t } = useTranslation('network');
  const values = { day: formatDate(point.day, 'shortDayMonth'), value: formatNumber(point.value) };
  return (
    <View
      className="absolute bottom-full left-0 right-0 flex-row"
      style={{ pointerEvents: 'none' }}
    >
      <View style={{ flexGrow: ratio }} />
      <View className="shrink rounded-full bg-inverse px-2 py-0.5">
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="font-semibold text-on-inverse"
        >
          {t('reports.point', values)}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - ratio }} />
    </View>
  );
}

/** A line of `{day, value}` points that shows the touched point's value. `color` is a token. */
export function MetricChart({ points, color, height }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const lineColor = colors[color];
  const plotWidth = width - 2 * INSET;
  const unitHeight = (height - 2 * INSET) / Math.max(findPeak(points).value, 1);
  const spacing = plotWidth / (points.length - 1);
  const heights = points.map(({ value }) => INSET + value * unitHeight);

  function selectPoint({ nativeEvent }) {
    setSelectedIndex(findNearestIndex((nativeEvent.locationX - INSET) / plotWidth, points.length));
  }

  return (
    <View
      testID="metric-chart"
      className="mt-3"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectPoint}
      onResponderMove={selectPoint}
      // The scroll view has taken over the touch.
      onResponderTerminate={() => setSelectedIndex(null)}
    >
      <View aria-hidden className="overflow-hidden" style={{ height, pointerEvents: 'none' }}>
        {width > 0 ? (
          <LineChart
            data={heights.map((value) => ({ value }))}
            width={width}
            height={height}
            maxValue={height}
            yAxisExtraHeight={Y_AXIS_EXTRA_HEIGHT}
            spacing={spacing}
            initialSpacing={INSET}
            endSpacing={INSET}
            color={lineColor}
            thickness={isWeekPeriod(points) ? 2.5 : 1.75}
            areaChart
            areaGradientId={`area-${color}`}
            areaGradientComponent={() => (
              <LinearGradient id={`area-${color}`} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={lineColor} stopOpacity={0.24} />
                <Stop offset="1" stopColor={lineColor} stopOpacity={0.1} />
              </LinearGradient>
            )}
            hideDataPoints
            hideAxesAndRules
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            disableScroll
          />
        ) : null}
        {heights.map((y, index) =>
          width > 0 && (isWeekPeriod(points) || index === selectedIndex) ? (
            <Marker
              key={points[index].day}
              x={INSET + index * spacing}
              y={y}
              color={lineColor}
              fillColor={index === selectedIndex ? lineColor : colors.surface}
            />
          ) : null,
        )}
      </View>
      {selectedIndex === null ? null : (
        <Tooltip point={points[selectedIndex]} ratio={selectedIndex / (points.length - 1)} />
      )}
    </View>
  );
}
