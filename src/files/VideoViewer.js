import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../adapters/context';
import { buildMediaSource } from '../api/client';
import { confirmAction } from '../ui/overlays/Dialog';
import { MediaFrame } from '../ui/overlays/MediaFrame';
import { ModalLayer } from '../ui/overlays/ModalLayer';

// The player's own controls must not lie beneath the frame's buttons.
const BUTTON_ROW_HEIGHT = 68;

function ignoreEvent() {}

/** Plays the upload `video`. `onOpenElsewhere` is offered when the phone cannot play it. */
export function VideoViewer({ video, onOpenElsewhere, ...props }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useAdapters();
  const insets = useSafeAreaInsets();

  async function offerOtherApp() {
    const isConfirmed = await confirmAction({
      title: t('video.failedTitle'),
      message: t('video.failedMessage'),
      confirmLabel: t('video.openElsewhere'),
    });
    props.onClose();
    if (isConfirmed) onOpenElsewhere(video);
  }

  return (
    <ModalLayer visible={Boolean(video)} label={video?.name} onClose={props.onClose}>
      <MediaFrame {...props}>
        <View
          className="flex-1"
          style={{ marginTop: insets.top + BUTTON_ROW_HEIGHT, marginBottom: insets.bottom }}
        >
          {video ? (
            <VideoPlayer
              isActive
              source={buildMediaSource(video.url)}
              label={video.name}
              startSeconds={0}
              onProgress={ignoreEvent}
              onPause={ignoreEvent}
              onEnd={ignoreEvent}
              onError={offerOtherApp}
            />
          ) : null}
        </View>
      </MediaFrame>
    </ModalLayer>
  );
}
