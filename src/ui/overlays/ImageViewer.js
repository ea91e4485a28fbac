import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { buildMediaSource } from '../../api/client';
import { MediaFrame } from './MediaFrame';
import { ModalLayer } from './ModalLayer';

// Each mounted image is decoded at its full resolution.
const MOUNTED_IMAGE_COUNT = 3;

function ZoomableImage({ url, label }) {
  const { width, height } = useWindowDimensions();
  return (
    <Image
      source={url ? buildMediaSource(`${url}/preview`) : null}
      // Otherwise the image is decoded at the screen's size, and zooming blurs it.
      allowDownscaling={false}
      accessibilityLabel={label}
      contentFit="contain"
      style={{ width, height }}
    />
  );
}

const renderImage = ({ url, label }) => <ZoomableImage url={url} label={label} />;

function ImagePages({ images, initialIndex = 0, onShare, ...props }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const total = images.length;
  return (
    <MediaFrame
      caption={total > 1 && t('photo.position', { number: index + 1, total })}
      onShare={onShare && (() => onShare(index))}
      {...props}
    >
      <Gallery
        data={images}
        initialIndex={initialIndex}
        windowSize={MOUNTED_IMAGE_COUNT}
        keyExtractor={({ url }) => url}
        renderItem={renderImage}
        onIndexChange={setIndex}
      />
    </MediaFrame>
  );
}

/**
 * Uploads' previews in full screen, with zoom: one `url` and `label`, or `images` of both to swipe
 * between from `initialIndex`. `onShare` adds a share button, and gets the current index.
 */
export function ImageViewer({ visible, url, label, images = [{ url, label }], ...props }) {
  return (
    <ModalLayer visible={visible} label={label ?? images[0]?.label} onClose={props.onClose}>
      <ImagePages images={images} {...props} />
    </ModalLayer>
  );
}
