import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from './Card';
import { mergeClasses } from '../theme';

const TITLE_WIDTHS = ['w-3/4', 'w-1/2', 'w-4/5', 'w-2/3', 'w-2/5'];

/** Wraps SkeletonBlocks: pulses them, and announces loading once. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true));
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={style}>
      <View className="gap-2.5">{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }) {
  return <View className={mergeClasses('h-3 rounded-card bg-muted', className)} />;
}

function SkeletonRows({ rowCount, hasPicture }) {
  return (
    <RowGroup>
      {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
        <View key={width} className="min-h-16 flex-row items-center gap-3 px-4 py-3">
          {hasPicture ? <SkeletonBlock className="h-[52px] w-[52px] rounded-picture" /> : null}
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className={width} />
            <SkeletonBlock className="h-2.5 w-1/3" />
          </View>
          <SkeletonBlock className="w-14" />
        </View>
      ))}
    </RowGroup>
  );
}

export function ListSkeleton({ rowCount = 5, hasPicture = true }) {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} hasPicture={hasPicture} />
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-32" />
      <SkeletonRows rowCount={3} hasPicture />
      <SkeletonRows rowCount={2} hasPicture={false} />
    </Skeleton>
  );
}
