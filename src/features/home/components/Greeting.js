import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMember } from '../../../session/store';
import { Headline } from '../../../ui/content/Brand';
import { getDayPeriod, selectStatusLine } from '../headline';

export function Greeting({ home }) {
  const { t } = useTranslation('home');
  const [firstName] = useMember().displayName.split(/\s+/);
  const { key, count } = selectStatusLine(home);
  return (
    <View className="pb-1">
      <Headline
        boldLine={t(`greeting.${getDayPeriod(new Date().getHours())}`, { name: firstName })}
        lightLine={t(`status.${key}`, { count })}
      />
    </View>
  );
}
