import { View } from 'react-native';

import { mergeClasses } from '../ui/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

/** A bar for each of `levels`, from 0 to 100. The first `playedRatio` of them are in the accent. */
export function Waveform({ levels, playedRatio, isInverse }) {
  const [playedClass, remainingClass] = isInverse
    ? ['bg-accent', 'bg-on-inverse-secondary']
    : ['bg-accent-text', 'bg-border'];
  return (
    <View className="h-11 flex-row items-center justify-between gap-px overflow-hidden">
      {levels.map((level, index) => (
        <View
          key={index}
          className={mergeClasses(
            'w-[2.5px] shrink rounded-full',
            index < playedRatio * levels.length ? playedClass : remainingClass,
          )}
          style={{ height: MIN_BAR_HEIGHT + (level / 100) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}
