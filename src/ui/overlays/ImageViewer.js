import { Image } from 'expo-image';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { buildMediaSource } from '../../api/client';
import { IconButton } from '../controls/Button';
import { ModalLayer } from './ModalLayer';

/** An upload's preview in full screen, with zoom. `onShare` adds a share button. */
export function ImageViewer({ visible, url, label, isSharing, onShare, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer visible={visible} label={label} onClose={onClose}>
      <View className="flex-1 bg-media">
        <ResumableZoom maxScale={6}>
          <Image
            source={url ? buildMediaSource(`${url}/preview`) : null}
            // Otherwise the image is decoded at the screen's size, and zooming blurs it.
            allowDownscaling={false}
            accessibilityLabel={label}
            contentFit="contain"
            style={{ width, height }}
          />
        </ResumableZoom>
        <View
          className="absolute left-4 right-4 flex-row justify-between"
          style={{ top: insets.top + 12 }}
        >
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          {onShare ? (
            <IconButton
              icon={Share}
              label={t('actions.share')}
              isLoading={isSharing}
              onPress={onShare}
            />
          ) : null}
        </View>
      </View>
    </ModalLayer>
  );
}
