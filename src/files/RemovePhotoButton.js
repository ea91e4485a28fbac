import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from '../ui/content/Icon';
import { Touchable } from '../ui/controls/Touchable';

/** Lies on the top right corner of the thumbnail at `index`. */
export function RemovePhotoButton({ index, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('photo.removeNumbered', { number: index + 1 })}
      hitSlop={8}
      className="absolute right-0.5 top-0.5 h-7 w-7 items-center justify-center rounded-full bg-surface"
      onPress={onPress}
    >
      <Icon icon={X} size={16} />
    </Touchable>
  );
}
