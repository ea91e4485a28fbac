import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../../ui/content/ProgressBar';

export function isCourseComplete(course) {
  return course.completedCount === course.lessonIds.length;
}

/** "6 lessons", "3 of 8 lessons" or "Completed". */
export function useProgressText(course) {
  const { t } = useTranslation('academy');
  const { completedCount, lessonIds } = course;
  if (isCourseComplete(course)) return t('progress.completed');
  const key = completedCount ? 'progress.started' : 'progress.notStarted';
  return t(key, { completedCount, count: lessonIds.length });
}

export function CourseProgress({ course, className }) {
  const { t } = useTranslation('academy');
  return (
    <ProgressBar
      value={course.completedCount / course.lessonIds.length}
      label={t('progress.label', { title: course.title })}
      tone={isCourseComplete(course) ? 'success' : 'accent'}
      className={className}
    />
  );
}
