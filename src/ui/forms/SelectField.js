import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Field, getFieldBoxClasses } from './Field';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { mergeClasses, useIsLargeText } from '../theme';
import { Touchable } from '../controls/Touchable';

/** Looks like a TextField and opens a chooser through `onPress`. */
export function SelectField({ label, text, placeholder, icon, hint, error, onPress, className }) {
  const isLargeText = useIsLargeText();
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Touchable
        aria-label={`${label}, ${text || placeholder}`}
        onPress={onPress}
        className={getFieldBoxClasses({ hasError: Boolean(error) })}
      >
        <Text
          numberOfLines={isLargeText ? 2 : 1}
          className={mergeClasses('flex-1 font-medium text-input', !text && 'text-secondary')}
        >
          {text || placeholder}
        </Text>
        <Icon icon={icon ?? ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}
