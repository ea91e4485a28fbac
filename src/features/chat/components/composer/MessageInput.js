import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../../../api/useIsOnline';
import { IconButton } from '../../../../ui/controls/Button';
import { FieldError } from '../../../../ui/forms/Field';
import { Input } from '../../../../ui/forms/Input';
import { completeMention, findCaretIndex, findPartialMention } from '../../messageText';
import { MentionSuggestions } from './MentionSuggestions';

const MAX_MESSAGE_LENGTH = 4000;

/**
 * The growing text field with mention suggestions, between `leading` and the submit button.
 * It takes the focus whenever `focusKey` changes to a value.
 */
export function MessageInput({
  channel,
  text,
  placeholder,
  error,
  focusKey,
  leading,
  submit,
  onChangeText,
  onMention,
}) {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const inputRef = useRef(null);
  const [caretIndex, setCaretIndex] = useState(0);
  const mention = channel.type === 'group' ? findPartialMention(text, caretIndex) : null;
  const excessLength = [...text.trim()].length - MAX_MESSAGE_LENGTH;

  useEffect(() => {
    if (focusKey) inputRef.current.focus();
  }, [focusKey]);

  function changeText(nextText) {
    setCaretIndex(findCaretIndex(text, nextText));
    onChangeText(nextText);
  }

  function selectMember(member) {
    onChangeText(completeMention(text, mention, member.username));
    setCaretIndex(0);
    onMention?.(member);
    inputRef.current.focus();
  }

  return (
    <>
      {mention ? (
        <MentionSuggestions channelId={channel.id} query={mention.query} onSelect={selectMember} />
      ) : null}
      <FieldError
        message={excessLength > 0 ? t('composer.tooLong', { count: excessLength }) : error}
      />
      <View className="flex-row items-end gap-2">
        {leading}
        <Input
          ref={inputRef}
          multiline
          maxFontSizeMultiplier={1.6}
          aria-label={t('composer.message')}
          placeholder={isOnline ? placeholder : t('composer.offline')}
          textAlignVertical="top"
          value={text}
          onChangeText={changeText}
          className="max-h-36 min-h-11 flex-1 rounded-[22px] bg-surface px-4 py-[11px] leading-[22px]"
        />
        <IconButton
          isWrite
          variant="primary"
          {...submit}
          disabled={submit.disabled || excessLength > 0}
        />
      </View>
    </>
  );
}
