import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '../../../ui/content/Picture';
import { Text } from '../../../ui/content/Text';
import { mergeClasses } from '../../../ui/theme';
import { useCatalogItem } from '../../catalog/api';

/** The current state of `sharedItem`, which has only the id and the title when it was shared. */
export function useSharedItem(sharedItem) {
  const { data, error } = useCatalogItem(sharedItem.id);
  return error?.code === 'not_found' ? { ...sharedItem, isDeleted: true } : (data ?? sharedItem);
}

export function CatalogItemSummary({ item: { title, imageUrl, isDeleted }, isInverse, className }) {
  const { t } = useTranslation('chat');
  return (
    <View className={mergeClasses('flex-row items-center gap-2.5', className)}>
      <Picture url={imageUrl} icon={isDeleted ? Ban : undefined} size={46} />
      <View className="shrink">
        <Text
          numberOfLines={2}
          className={mergeClasses('font-semibold', isInverse && 'text-on-inverse')}
        >
          {title}
        </Text>
        <Text variant="caption" className={isInverse && 'text-on-inverse-secondary'}>
          {t(isDeleted ? 'share.unavailable' : 'share.origin')}
        </Text>
      </View>
    </View>
  );
}
