import { View } from 'react-native';

export function CatalogTab({ header }) {
  return <View className="gap-3 px-4">{header}</View>;
}
