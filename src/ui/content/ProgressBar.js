import { View } from 'react-native';

import { mergeClasses } from '../theme';

const FILL_CLASSES = { accent: 'bg-accent', success: 'bg-success', danger: 'bg-danger' };

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, isInverse = false, tone = 'accent', className }) {
  const percentage = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={mergeClasses(
        'overflow-hidden rounded-full',
        isInverse ? 'h-2 bg-inverse-muted' : 'h-1.5 bg-muted',
        className,
      )}
    >
      <View
        className={mergeClasses('h-full', FILL_CLASSES[tone])}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
