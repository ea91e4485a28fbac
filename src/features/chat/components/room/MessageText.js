import { useAdapters } from '../../../../adapters/context';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { showErrorToast } from '../../../../ui/overlays/Toast';
import { buildLinkUrl, isResolvedMention, splitMessageText } from '../../messageText';

/** A message's text, with tappable links and emphasized mentions. */
export function MessageText({ message, isInverse, onLongPress, className, ...props }) {
  const { system } = useAdapters();
  const sizeClass = 'text-input leading-[22px]';
  const accentClasses = mergeClasses(sizeClass, isInverse ? 'text-accent' : 'text-accent-text');

  function renderPart({ type, value }, index) {
    if (type === 'link') {
      return (
        <Text
          key={index}
          role="link"
          className={mergeClasses(accentClasses, 'underline', isInverse && 'text-on-inverse')}
          onPress={() => system.openUrl(buildLinkUrl(value)).catch(showErrorToast)}
          onLongPress={onLongPress}
        >
          {value}
        </Text>
      );
    }
    if (type === 'text' || !isResolvedMention(value, message.mentionedUsernames)) return value;
    return (
      <Text key={index} className={mergeClasses(accentClasses, 'font-bold')}>
        {value}
      </Text>
    );
  }

  return (
    <Text className={mergeClasses(sizeClass, isInverse && 'text-on-inverse', className)} {...props}>
      {splitMessageText(message.text).map(renderPart)}
    </Text>
  );
}
