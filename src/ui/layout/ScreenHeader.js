import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { goBack } from '../../lib/navigation';
import { IconButton } from '../controls/Button';
import { Text } from '../content/Text';
import { useIsNarrowWindow } from '../theme';

const LONG_TITLE_LENGTH = 18;
const BUTTON_WIDTH = 52;
// The header's padding and the back button.
const FIXED_WIDTH = 100;
const CHARACTER_WIDTH = 14.5;

/** The longest title that fits on one line between the back button and `actionCount` actions. */
function calculateMaxLength(windowWidth, actionCount) {
  return (windowWidth - FIXED_WIDTH - actionCount * BUTTON_WIDTH) / CHARACTER_WIDTH;
}

export function BackButton({ onPress = () => goBack() }) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onPress} />;
}

function Heading({ overline, title, maxLength, maxLineCount, className }) {
  const isLong = title.length > maxLength;
  // A single word shrinks instead of breaking.
  const canWrap = isLong && title.includes(' ');
  // Enlarged, such a word would break in a title that wraps.
  const hasLongWord = title.split(' ').some((word) => word.length >= maxLength);
  return (
    <View className={className}>
      {overline ? (
        <Text variant="overline" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {overline}
        </Text>
      ) : null}
      {title ? (
        <Text
          variant={isLong ? 'heading' : 'title'}
          role="heading"
          numberOfLines={canWrap ? maxLineCount : 1}
          adjustsFontSizeToFit={!canWrap}
          maxFontSizeMultiplier={canWrap && hasLongWord ? 1 : 1.3}
        >
          {title}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * `children` are the circular actions at the right. With `canStack`, a heading that would be cut
 * between the buttons takes the whole width below them.
 */
export function ScreenHeader({
  overline,
  title = '',
  hasBack = false,
  canStack = false,
  onBack,
  children,
}) {
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  // Any further children are the actions' sheets.
  const actionCount = Math.min(Children.toArray(children).length, 2);
  const maxLength = hasBack ? calculateMaxLength(width, actionCount) : LONG_TITLE_LENGTH;
  const isStacked = canStack && (isNarrow || title.length > 2 * maxLength);
  const texts = { overline, title };
  return (
    <View className="min-h-[76px] justify-center gap-2 px-5 pb-3.5 pt-3">
      <View className="flex-row items-center gap-2">
        {hasBack ? <BackButton onPress={onBack} /> : null}
        {isStacked ? (
          <View className="flex-1" />
        ) : (
          <Heading
            {...texts}
            maxLength={maxLength}
            maxLineCount={2}
            className={hasBack ? 'flex-1 pl-2' : 'flex-1'}
          />
        )}
        {children}
      </View>
      {isStacked ? <Heading {...texts} maxLength={LONG_TITLE_LENGTH} maxLineCount={0} /> : null}
    </View>
  );
}
