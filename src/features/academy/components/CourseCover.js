import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { Picture } from '../../../ui/Picture';

const BANNER_STYLE = { aspectRatio: 1.88 };

/** The top of a card. */
export function CourseCover({ course }) {
  return (
    <Picture
      url={course.coverUrl}
      icon={GraduationCap}
      isFullSize
      className="w-full rounded-none bg-accent-soft"
      style={BANNER_STYLE}
    />
  );
}
