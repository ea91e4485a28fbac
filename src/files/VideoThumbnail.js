import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Icon } from '../ui/content/Icon';
import { Picture } from '../ui/content/Picture';

/**
 * A play button over the first frame of the upload at `url`. The frame is blank before the upload,
 * and for a video that the server cannot decode. It also takes the props of Picture.
 */
export function VideoThumbnail({ buttonSize, ...props }) {
  return (
    <View>
      <Picture {...props} />
      <View className="absolute inset-0 items-center justify-center">
        <View
          className="items-center justify-center rounded-full bg-accent"
          style={{ width: buttonSize, height: buttonSize }}
        >
          <Icon icon={Play} size={buttonSize * 0.45} color="on-accent" isFilled />
        </View>
      </View>
    </View>
  );
}
