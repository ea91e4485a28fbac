import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { Picture } from '../../../ui/content/Picture';
import { Row } from '../../../ui/content/Row';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { CourseProgress, useProgressText } from './CourseProgress';

export function CourseRow({ course }) {
  const progressText = useProgressText(course);
  return (
    <Row
      leading={<Picture url={course.coverUrl} icon={GraduationCap} size={72} />}
      title={course.title}
      subtitle={progressText}
      aria-label={`${course.title}, ${progressText}`}
      {...buildLinkProps('course', course.id, course.title)}
    >
      <CourseProgress course={course} className="mt-2" />
    </Row>
  );
}
