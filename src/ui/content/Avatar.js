import { View } from 'react-native';

import { getInitials } from '../../lib/initials';
import { Picture } from './Picture';
import { Text } from './Text';
import { mergeClasses, TONES, useIsLargeText } from '../theme';

const AVATAR_TONES = ['accent', 'info', 'success', 'warning'];

/** The same name always gets the same tone. */
function pickTone(name) {
  const sum = [...name].reduce((total, character) => total + character.codePointAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length];
}

export function Avatar({ name, url, size = 44, tone = pickTone(name) }) {
  if (url) return <Picture url={url} size={size} className="rounded-full" />;
  return (
    <View
      aria-hidden
      className={mergeClasses('items-center justify-center rounded-full', TONES[tone].background)}
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 60 ? 'title' : size > 36 ? 'body' : 'caption'}
        maxFontSizeMultiplier={1}
        className={mergeClasses('font-bold', TONES[tone].text)}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** An Avatar in a Row, which gives its width to the name when text is large. */
export function RowAvatar(props) {
  return useIsLargeText() ? null : <Avatar {...props} />;
}
