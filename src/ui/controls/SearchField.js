import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Input } from '../forms/Input';
import { useIsLargeText } from '../theme';
import { Touchable } from './Touchable';

export function SearchField({ value, onChangeText, placeholder, ...props }) {
  const { t } = useTranslation();
  // A placeholder cannot wrap.
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-[46px] flex-row items-center gap-2.5 rounded-full bg-surface pl-4 pr-1">
      <Icon icon={Search} size={18} color="secondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={isLargeText ? t('actions.search') : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        className="min-h-[46px] flex-1"
        {...props}
      />
      {value ? (
        <Touchable
          aria-label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon icon={CircleX} size={18} color="secondary" />
        </Touchable>
      ) : null}
    </View>
  );
}
