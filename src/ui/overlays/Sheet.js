import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ModalLayer } from './ModalLayer';
import { InputFocusContext, SheetScroll } from './SheetScroll';
import { OfflineBanner } from '../layout/OfflineBanner';
import { Text } from '../content/Text';
import { ANIMATION_DURATION_MS } from '../tokens';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 90;
const TIMING = { duration: ANIMATION_DURATION_MS };

function SheetPanel({ overline, title, hasList, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, TIMING));
    });

  return (
    <View className="flex-1 bg-scrim">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + 24 }}
        />
        <Animated.View style={[{ flexShrink: 1, height: hasList ? '85%' : 'auto' }, panelStyle]}>
          <View
            className="shrink grow rounded-t-sheet border border-b-0 border-muted bg-background -mx-px"
            style={{ paddingBottom: hasList && !footer ? 0 : Math.max(insets.bottom, 16) }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-5 pb-3">
                <View className="mb-2.5 mt-2 h-[5px] w-10 self-center rounded-full bg-stitch" />
                {overline ? <Text variant="overline">{overline}</Text> : null}
                {title ? (
                  <Text variant="title" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                ) : null}
              </View>
            </GestureDetector>
            <OfflineBanner />
            {hasList ? (
              <View className="flex-1">{children}</View>
            ) : (
              <SheetScroll>{children}</SheetScroll>
            )}
            {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A bottom sheet that fits its content and stays above the keyboard. Its children mount when it
 * opens. With `hasList` it is tall, and its children do their own scrolling and padding.
 * To open one sheet over another, render it among the other's children.
 */
export function Sheet({ visible, label, ...props }) {
  return (
    <ModalLayer visible={visible} label={label ?? props.title} onClose={props.onClose}>
      {/* An input of this sheet must not scroll the sheet beneath it. */}
      <InputFocusContext value={null}>
        <SheetPanel {...props} />
      </InputFocusContext>
    </ModalLayer>
  );
}
