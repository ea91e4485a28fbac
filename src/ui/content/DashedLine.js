import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '../theme';

/** The running stitch. It is an SVG because iOS cannot dash one side of a border. */
export function DashedLine({ color = 'stitch', className }) {
  const stroke = useColors()[color];
  return (
    <View aria-hidden className={className}>
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={stroke}
          strokeWidth={2}
          strokeDasharray="7 5"
        />
      </Svg>
    </View>
  );
}
