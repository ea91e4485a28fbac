import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useOptimisticValue } from '../../../api/optimistic';
import { Button, IconButton } from '../../../ui/controls/Button';
import { Card } from '../../../ui/content/Card';
import { QueryView } from '../../../ui/layout/QueryView';
import { Footer, Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { useOptimisticAction } from '../../../ui/controls/useAction';
import { setFavourite, useCatalogItem } from '../api';
import { ItemGallery } from '../components/ItemGallery';
import { ItemDownloads, ItemLink } from '../components/ItemResources';

function ItemDetails({ item }) {
  const { t } = useTranslation('catalog');
  // Until its details arrive, `item` is the list's entry, which has only the first image.
  const imageUrls = item.images?.length ? item.images.map(({ url }) => url) : [item.imageUrl];
  const isFavourite = useOptimisticValue('favourite', item.id, item.isFavourite);
  const toggleFavourite = useOptimisticAction(async () => {
    await setFavourite(item.id, !isFavourite);
    showToast(t(isFavourite ? 'removed' : 'added'));
  });

  return (
    <>
      <ScreenScroll>
        <ItemGallery urls={imageUrls} label={item.title} />
        <Card className="gap-1.5">
          <Text variant="overline">{item.category}</Text>
          <Text variant="heading" role="heading">
            {item.title}
          </Text>
          <Text selectable>{item.description}</Text>
        </Card>
        {item.linkUrl ? <ItemLink url={item.linkUrl} /> : null}
        {item.files?.length ? <ItemDownloads files={item.files} /> : null}
      </ScreenScroll>
      <Footer>
        <Button
          title={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
          icon={isFavourite ? HeartOff : Heart}
          variant={isFavourite ? 'secondary' : 'primary'}
          isWrite
          className="flex-1"
          onPress={toggleFavourite}
        />
      </Footer>
    </>
  );
}

export function CatalogItemScreen() {
  const { t } = useTranslation('catalog');
  const query = useCatalogItem(useLocalSearchParams().id);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-80" />
      <SkeletonBlock className="h-24" />
    </Skeleton>
  );
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('modules.community')} title={t('title')}>
        {query.data && query.error?.code !== 'not_found' ? (
          <IconButton
            icon={Send}
            label={t('chat:share.title')}
            onPress={() =>
              router.push({
                pathname: '/chat/share',
                params: { id: query.data.id, title: query.data.title },
              })
            }
          />
        ) : null}
      </ScreenHeader>
      <QueryView query={query} skeleton={skeleton}>
        {(item) => <ItemDetails item={item} />}
      </QueryView>
    </Screen>
  );
}
