import { ActivityIndicator } from 'react-native';

import { Row, RowIcon } from '../../../ui/content/Row';
import { useColors } from '../../../ui/theme';

export function SettingsRow({ icon, hasChevron = true, isLoading = false, onPress, ...props }) {
  const { secondary } = useColors();
  return (
    <Row
      leading={<RowIcon icon={icon} size={34} />}
      trailing={isLoading ? <ActivityIndicator color={secondary} aria-hidden /> : null}
      hasChevron={hasChevron && !isLoading}
      aria-busy={isLoading}
      onPress={() => isLoading || onPress()}
      {...props}
    />
  );
}
