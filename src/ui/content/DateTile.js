import { View } from 'react-native';

import { formatDate } from '../../lib/dates';
import { Text } from './Text';
import { mergeClasses, TONES } from '../theme';

export function DateTile({ date, tone: toneName }) {
  const tone = TONES[toneName];
  return (
    <View
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-field',
        tone?.background ?? 'bg-muted',
      )}
    >
      <Text variant="heading" maxFontSizeMultiplier={1} className={tone?.text}>
        {formatDate(date, 'day')}
      </Text>
      <Text
        variant="overline"
        maxFontSizeMultiplier={1}
        className={mergeClasses('-mt-0.5', tone?.text ?? 'text-foreground')}
      >
        {formatDate(date, 'shortMonth').replace('.', '')}
      </Text>
    </View>
  );
}
