import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../ui/content/Text';
import { CourseCover } from './CourseCover';
import { CourseProgress, useProgressText } from './CourseProgress';

export function CourseOverview({ course }) {
  const { t } = useTranslation('academy');
  const progressText = useProgressText(course);
  const minutes = course.lessons.reduce((total, lesson) => total + lesson.durationMinutes, 0);
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <CourseCover course={course} />
      <View className="gap-2 p-4">
        {course.description ? <Text className="mb-1">{course.description}</Text> : null}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label">{progressText}</Text>
          <Text variant="small">{t('minutes', { minutes })}</Text>
        </View>
        <CourseProgress course={course} />
      </View>
    </View>
  );
}
