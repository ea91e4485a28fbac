import { View } from 'react-native';

import { ListSkeleton, SkeletonBlock } from '../../../ui/content/Skeleton';

export function CourseSkeleton() {
  return (
    <View className="gap-12">
      <SkeletonBlock className="h-72" />
      <ListSkeleton rowCount={4} />
    </View>
  );
}
