import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { ImageViewer } from '../../../ui/overlays/ImageViewer';
import { Picture } from '../../../ui/content/Picture';
import { QueryView } from '../../../ui/layout/QueryView';
import { Footer, Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { Touchable } from '../../../ui/controls/Touchable';
import { useAction } from '../../../ui/controls/useAction';
import { setFavourite, useCatalogItem } from '../api';

function ItemDetails({ item }) {
  const { t } = useTranslation('catalog');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const favouriteToggle = useAction(async () => {
    await setFavourite(item.id, !item.isFavourite);
    showToast(t(item.isFavourite ? 'removed' : 'added'));
  });

  return (
    <>
      <ScreenScroll>
        <Touchable aria-label={t('enlarge')} onPress={() => setIsViewerOpen(true)}>
          <Picture url={item.imageUrl} isFullSize className="aspect-square w-full rounded-card" />
          <View className="absolute bottom-3 right-3">
            <IconCircle icon={Maximize2} className="bg-surface" />
          </View>
        </Touchable>
        <Card className="gap-1.5">
          <Text variant="overline">{item.category}</Text>
          <Text variant="heading" role="heading">
            {item.title}
          </Text>
          <Text selectable>{item.description}</Text>
        </Card>
      </ScreenScroll>
      <Footer>
        <Button
          title={t(item.isFavourite ? 'removeFavourite' : 'addFavourite')}
          icon={item.isFavourite ? HeartOff : Heart}
          variant={item.isFavourite ? 'secondary' : 'primary'}
          isWrite
          isLoading={favouriteToggle.isRunning}
          className="flex-1"
          onPress={() => favouriteToggle.run()}
        />
      </Footer>
      <ImageViewer
        visible={isViewerOpen}
        url={item.imageUrl}
        label={item.title}
        onClose={() => setIsViewerOpen(false)}
      />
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
      <ScreenHeader hasBack overline={t('modules.community')} title={t('title')} />
      <QueryView query={query} skeleton={skeleton}>
        {(item) => <ItemDetails item={item} />}
      </QueryView>
    </Screen>
  );
}
