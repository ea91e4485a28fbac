import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/ApiError';
import { Button } from '../../../ui/controls/Button';
import { IconCircle } from '../../../ui/content/Icon';
import { Footer } from '../../../ui/layout/Screen';
import { Text } from '../../../ui/content/Text';
import { CourseProgress, isCourseComplete } from './CourseProgress';

// The footer does not scroll, and must leave room for the lesson.
const MAX_FONT_SCALE = 1.3;

function NextStep({ lesson }) {
  const { t } = useTranslation('academy');
  const { course } = lesson;
  const nextLesson = isCourseComplete(course) ? null : lesson.nextLesson;
  return (
    <View className="flex-1 gap-3">
      <View className="flex-row items-center gap-3 px-1">
        <IconCircle icon={Check} tone="success" />
        <View className="flex-1 gap-px">
          <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(isCourseComplete(course) ? 'courseComplete' : 'lessonComplete')}
          </Text>
          <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {nextLesson ? t('next', { title: nextLesson.title }) : course.title}
          </Text>
        </View>
        <CourseProgress course={course} className="w-14" />
      </View>
      {nextLesson ? (
        <Button
          title={t('nextLesson')}
          icon={ArrowRight}
          onPress={() => router.replace(`/academy/lessons/${nextLesson.id}`)}
        />
      ) : (
        <Button
          title={t('backToCourse')}
          onPress={() => router.dismissTo(`/academy/${course.id}`)}
        />
      )}
    </View>
  );
}

/** `completion` is the action that completes the lesson. */
export function LessonFooter({ lesson, completion }) {
  const { t } = useTranslation('academy');
  if (lesson.isCompleted) {
    return (
      <Footer>
        <NextStep lesson={lesson} />
      </Footer>
    );
  }
  return (
    <Footer error={completion.error && getErrorMessage(completion.error)}>
      <Button
        title={t('markComplete')}
        icon={Check}
        isWrite
        isLoading={completion.isRunning}
        className="flex-1"
        onPress={() => completion.run()}
      />
    </Footer>
  );
}
