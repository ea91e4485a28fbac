import { View } from 'react-native';

import { mergeClasses } from '../theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, isInverse = false, isComplete = false, className }) {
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
        className={mergeClasses('h-full', isComplete ? 'bg-success' : 'bg-accent')}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
