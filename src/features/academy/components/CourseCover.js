import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';

import { IconCircle } from '../../../ui/content/Icon';
import { Picture } from '../../../ui/content/Picture';

const BANNER_STYLE = { aspectRatio: 1.88 };

/** The cover image at the top of a course's card. */
export function CourseCover({ course }) {
  if (!course.coverUrl) {
    return (
      <View className="w-full items-center justify-center bg-accent-soft" style={BANNER_STYLE}>
        <IconCircle icon={GraduationCap} tone="accent" size={96} className="bg-surface" />
      </View>
    );
  }
  return (
    <Picture
      url={course.coverUrl}
      isFullSize
      className="w-full rounded-none"
      style={BANNER_STYLE}
    />
  );
}
