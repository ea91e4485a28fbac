import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { openWebPage } from '../../../lib/navigation';
import { Icon } from '../../../ui/content/Icon';
import { Picture } from '../../../ui/content/Picture';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { Touchable } from '../../../ui/controls/Touchable';

/** Opens the public page in the system browser, or the private preview while unpublished. */
export function ShowcaseCard({ showcase }) {
  const { t } = useTranslation('network');
  const { system } = useAdapters();
  const { name, headline, isPublished, ownerUrl, photoUrls } = showcase;

  function openShowcase() {
    if (isPublished) system.openUrl(ownerUrl).catch(showErrorToast);
    else openWebPage('/showcase/preview');
  }

  return (
    <Touchable className="overflow-hidden rounded-card bg-surface" onPress={openShowcase}>
      {photoUrls.length > 0 ? (
        <View className="flex-row gap-[3px]">
          {photoUrls.map((url, index) => (
            <Picture key={`${index}:${url}`} url={url} className="h-[104px] flex-1 rounded-none" />
          ))}
        </View>
      ) : null}
      <Row
        title={name}
        subtitle={isPublished ? headline || t('showcase.published') : t('showcase.unpublished')}
        trailing={
          <View className="flex-row items-center gap-1">
            <Text className="font-semibold text-accent-text">
              {t(isPublished ? 'showcase.view' : 'showcase.preview')}
            </Text>
            <Icon icon={ArrowUpRight} size={17} color="accent-text" />
          </View>
        }
      />
    </Touchable>
  );
}
