import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';

import { IconCircle } from '../../../ui/content/Icon';
import { Picture } from '../../../ui/content/Picture';
import { Touchable } from '../../../ui/controls/Touchable';
import { ImageViewer } from '../../../ui/overlays/ImageViewer';
import { mergeClasses } from '../../../ui/theme';

function Thumbnails({ urls, currentIndex, onSelect }) {
  const { t } = useTranslation('catalog');
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0">
      <View role="tablist" className="flex-row gap-1">
        {urls.map((url, index) => (
          <Touchable
            key={url}
            role="tab"
            aria-label={t('imageNumber', { number: index + 1, total: urls.length })}
            aria-selected={index === currentIndex}
            className={mergeClasses(
              'rounded-[20px] border-2 p-0.5',
              index === currentIndex ? 'border-foreground' : 'border-transparent',
            )}
            onPress={() => onSelect(index)}
          >
            <Picture url={url} size={56} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

/** The images at `urls`, one at a time. A swipe or a thumbnail changes it, and a tap enlarges it. */
export function ItemGallery({ urls, label }) {
  const { t } = useTranslation('catalog');
  const listRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // A refetch can remove the image that is shown.
  const currentIndex = Math.min(scrolledIndex, urls.length - 1);

  return (
    <>
      <View
        className="aspect-square w-full overflow-hidden rounded-card bg-muted"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <FlatList
          ref={listRef}
          data={width > 0 ? urls : []}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          // Only the neighbors of the shown image are downloaded.
          initialNumToRender={1}
          windowSize={3}
          keyExtractor={String}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) =>
            setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
          }
          renderItem={({ item: url, index }) => (
            <Touchable
              aria-label={t('enlarge')}
              aria-hidden={index !== currentIndex}
              focusable={index === currentIndex}
              onPress={() => setIsViewerOpen(true)}
            >
              <Picture url={url} isFullSize size={width} className="rounded-none" />
            </Touchable>
          )}
        />
        <View className="pointer-events-none absolute bottom-3 right-3">
          <IconCircle icon={Maximize2} className="bg-surface" />
        </View>
      </View>
      {urls.length > 1 ? (
        <Thumbnails
          urls={urls}
          currentIndex={currentIndex}
          onSelect={(index) => listRef.current.scrollToIndex({ index, animated: false })}
        />
      ) : null}
      <ImageViewer
        visible={isViewerOpen}
        images={urls.map((url) => ({ url, label }))}
        initialIndex={currentIndex}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}
