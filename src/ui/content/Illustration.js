import { Image } from 'expo-image';
import { View } from 'react-native';

import { Picture } from './Picture';

/** Each image with the colour of its own background. */
const ILLUSTRATIONS = {
  embroideryHoop: {
    source: require('../../../assets/illustrations/embroidery-hoop.png'),
    backgroundColor: '#F6E3BC',
  },
  linenApron: {
    source: require('../../../assets/illustrations/linen-apron.png'),
    backgroundColor: '#F3DFD2',
  },
  marketTote: {
    source: require('../../../assets/illustrations/market-tote.png'),
    backgroundColor: '#DDE6DA',
  },
  priceTags: {
    source: require('../../../assets/illustrations/price-tags.png'),
    backgroundColor: '#E5DAE6',
  },
  sewingPattern: {
    source: require('../../../assets/illustrations/sewing-pattern.png'),
    backgroundColor: '#DDE6DA',
  },
  threadSpools: {
    source: require('../../../assets/illustrations/thread-spools.png'),
    backgroundColor: '#E5DAE6',
  },
};

export function Illustration({ name, className }) {
  return <Picture source={ILLUSTRATIONS[name].source} className={className} />;
}

/** A square illustration centred on a wide card of the same colour. */
export function IllustrationBanner({ name }) {
  const { source, backgroundColor } = ILLUSTRATIONS[name];
  return (
    <View className="items-center rounded-card" style={{ backgroundColor }}>
      <Image source={source} accessibilityLabel="" style={{ width: 150, height: 150 }} />
    </View>
  );
}
