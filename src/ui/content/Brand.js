import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Text } from './Text';
import { PALETTES } from '../tokens';

const { accent, inverse } = PALETTES.light;
const HOLE_CENTERS = [27, 37].flatMap((x) => [27, 37].map((y) => [x, y]));

export function Logo({ size = 32 }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
        <Rect width={64} height={64} rx={19} fill={inverse} />
        <Circle cx={32} cy={32} r={20} fill={accent} />
        <Circle
          cx={32}
          cy={32}
          r={15}
          fill="none"
          stroke={inverse}
          strokeWidth={1.4}
          opacity={0.35}
        />
        {HOLE_CENTERS.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={3} fill={inverse} />
        ))}
      </Svg>
      <Text variant="title" style={{ fontSize: size * 0.72 }}>
        {t('brand')}
      </Text>
    </View>
  );
}

/** A bold line over a light line that ends in an accent full stop. */
export function Headline({ boldLine, lightLine }) {
  return (
    <View accessible role="heading" className="px-1">
      <Text variant="display">{boldLine}</Text>
      <Text variant="display" className="font-light">
        {lightLine}
        <Text variant="display" className="text-accent" aria-hidden>
          .
        </Text>
      </Text>
    </View>
  );
}
