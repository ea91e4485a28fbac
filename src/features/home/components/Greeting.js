import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { useMember, useToday } from '../../../session/store';
import { Headline } from '../../../ui/content/Brand';
import { Text } from '../../../ui/content/Text';
import { getDayPeriod, selectStatusLine } from '../headline';

export function Greeting({ home }) {
  const { t } = useTranslation('home');
  const [firstName] = useMember().displayName.split(/\s+/);
  const today = useToday();
  const { key, count } = selectStatusLine(home);
  return (
    <View className="gap-1 pb-2 pt-1.5">
      <Text variant="overline" className="px-1">
        {formatDate(today, 'longWeekdayDate')}
      </Text>
      <Headline
        boldLine={t(`greeting.${getDayPeriod(new Date().getHours())}`, { name: firstName })}
        lightLine={t(`status.${key}`, { count })}
      />
    </View>
  );
}
