import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../ui/content/Icon';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { CourseCover } from './CourseCover';

export function ContinueCard({ course }) {
  const { t } = useTranslation('academy');
  const { id, number, title, kind, durationMinutes } = course.currentLesson;
  const overlineKey = course.isStarted ? 'continueOverline' : 'startOverline';
  return (
    <Touchable
      className="overflow-hidden rounded-card bg-surface"
      {...buildLinkProps('lesson', id, course.title)}
    >
      <CourseCover course={course} />
      <View className="flex-row items-center gap-3 p-4">
        <View className="flex-1 gap-px">
          <Text variant="overline">
            {t(overlineKey, { number, total: course.lessonIds.length })}
          </Text>
          <Text variant="heading">{course.title}</Text>
          <Text variant="small" numberOfLines={2}>
            {t('lessonCaption', { title, minutes: durationMinutes })}
          </Text>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
          <Icon icon={kind === 'video' ? Play : BookOpen} color="on-accent" />
        </View>
      </View>
    </Touchable>
  );
}
