import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { mergeClasses, useColors } from '../theme';
import { Touchable } from './Touchable';

const TAB_BAR_HEIGHT = 60;
// On a narrower screen the active tab has room for its label only.
const MIN_WIDTH_FOR_ACTIVE_ICON = 360;
// The home indicator leaves part of its inset free; Android's navigation buttons fill theirs.
const INSET_ADJUSTMENT = Platform.OS === 'android' ? 4 : -10;

function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom + INSET_ADJUSTMENT, 12);
}

/** The distance from the bottom of the screen to the top of the tab bar. */
export function useTabBarClearance() {
  return useTabBarOffset() + TAB_BAR_HEIGHT;
}

function Tab({ icon, title, label, isActive, isLocked, hasDot, onPress }) {
  const { width } = useWindowDimensions();
  const hasIcon = !isActive || width >= MIN_WIDTH_FOR_ACTIVE_ICON;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className={mergeClasses(
        'h-12 min-w-10 flex-row items-center justify-center gap-1.5 rounded-full',
        isActive ? 'shrink bg-accent' : 'flex-1 bg-transparent',
        isActive && (hasIcon ? 'px-4' : 'px-2.5'),
      )}
    >
      {hasIcon ? (
        <View className={isLocked && !isActive ? 'opacity-30' : 'opacity-100'}>
          <Icon icon={icon} size={22} color={isActive ? 'on-accent' : 'foreground'} />
          {hasDot && !isActive ? (
            <View className="absolute -right-2 -top-1.5 h-3.5 w-3.5 rounded-full border-2 border-raised bg-accent" />
          ) : null}
        </View>
      ) : null}
      {isActive ? (
        <Text
          variant="label"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          className="shrink font-bold text-on-accent"
        >
          {title}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function TabBar({ tabs }) {
  const bottom = useTabBarOffset();
  const { background, scrim } = useColors();
  return (
    <>
      {/* Content fades out behind the bar instead of showing beneath it. */}
      <View
        className="pointer-events-none absolute bottom-0 left-0 right-0"
        style={{ height: bottom + TAB_BAR_HEIGHT }}
      >
        <LinearGradient
          colors={[`${background}00`, background]}
          locations={[0, 0.65]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View
        role="tablist"
        className="absolute left-4 right-4 flex-row items-center rounded-full bg-raised px-1.5"
        style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: `0 10px 24px -12px ${scrim}` }}
      >
        {tabs.map(({ name, ...tab }) => (
          <Tab key={name} {...tab} />
        ))}
      </View>
    </>
  );
}
