import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAdapters } from '../adapters/context';
import { formatDuration } from '../lib/dates';
import { formatNumber } from '../lib/money';
import { Icon } from '../ui/content/Icon';
import { Text } from '../ui/content/Text';
import { Touchable } from '../ui/controls/Touchable';
import { mergeClasses, useColors } from '../ui/theme';
import { seekPlayback, cyclePlaybackRate, togglePlayback, useVoicePlayback } from './voicePlayback';
import { Waveform } from './Waveform';

// Less than the distance that starts a swipe to reply, so that this gesture wins.
const DRAG_DISTANCE = 6;
const STEP_RATIOS = { increment: 0.1, decrement: -0.1 };
const SLIDER_ACTIONS = Object.keys(STEP_RATIOS).map((name) => ({ name }));

const clampRatio = (ratio) => Math.min(Math.max(ratio, 0), 1);

function SeekBar({ levels, ratio, valueText, isInverse, onSeek }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const [draggedRatio, setDraggedRatio] = useState(null);
  const seekToTouch = ({ x }, isCompleted) => isCompleted && onSeek(clampRatio(x / width));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .failOffsetY([-2 * DRAG_DISTANCE, 2 * DRAG_DISTANCE])
    .onUpdate(({ x }) => setDraggedRatio(clampRatio(x / width)))
    .onEnd(seekToTouch)
    .onFinalize(() => setDraggedRatio(null));
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_DISTANCE).onEnd(seekToTouch);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(ratio * 100)}
        aria-valuetext={valueText}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(clampRatio(ratio + STEP_RATIOS[nativeEvent.actionName]))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="flex-1"
      >
        <Waveform levels={levels} playedRatio={draggedRatio ?? ratio} isInverse={isInverse} />
      </View>
    </GestureDetector>
  );
}

/** Plays an upload or a recording. `trailing` shares the line of the duration. */
export function VoicePlayer({ playbackKey, attachment, isInverse, trailing, className, style }) {
  const { t } = useTranslation();
  const { audio } = useAdapters();
  const colors = useColors();
  const { key, seconds, isPlaying, isLoading, rate } = useVoicePlayback(playbackKey);
  const { waveform, durationSeconds } = attachment;
  const voice = { key: playbackKey, attachment };
  const total = formatDuration(Math.max(durationSeconds, 1));
  const time = key ? t('voice.progress', { elapsed: formatDuration(seconds), total }) : total;
  const rateText = `${formatNumber(rate)}×`;
  return (
    <View className={className} style={style}>
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={t(isPlaying || isLoading ? 'voice.pause' : 'voice.play')}
          hitSlop={4}
          className="h-9 w-9 items-center justify-center rounded-full bg-accent"
          onPress={() => togglePlayback(audio, voice)}
        >
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors['on-accent']} />
          ) : (
            <Icon icon={isPlaying ? Pause : Play} size={16} color="on-accent" isFilled />
          )}
        </Touchable>
        <SeekBar
          levels={waveform}
          ratio={clampRatio(seconds / durationSeconds)}
          valueText={time}
          isInverse={isInverse}
          onSeek={(ratio) => seekPlayback(audio, voice, ratio * durationSeconds)}
        />
        <Touchable
          aria-label={t('voice.speed', { rate: rateText })}
          hitSlop={{ top: 10, bottom: 10, right: 4 }}
          className={mergeClasses(
            'min-h-6 w-10 items-center justify-center rounded-full',
            isInverse ? 'bg-inverse-muted' : 'bg-muted',
          )}
          onPress={cyclePlaybackRate}
        >
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className={mergeClasses('font-semibold', isInverse && 'text-on-inverse')}
          >
            {rateText}
          </Text>
        </Touchable>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" isTabular className={isInverse && 'text-on-inverse-secondary'}>
          {time}
        </Text>
        {trailing}
      </View>
    </View>
  );
}
