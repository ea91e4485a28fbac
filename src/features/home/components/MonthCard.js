import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useHiddenAmounts } from '../../../session/hiddenAmounts';
import { useCurrency, useToday } from '../../../session/store';
import { AmountCard, AmountCardFigure } from '../../../ui/content/Card';
import { Icon } from '../../../ui/content/Icon';
import { Touchable } from '../../../ui/controls/Touchable';

export function MonthCard({ money }) {
  const { t } = useTranslation('home');
  const { format } = useCurrency();
  const { isHidden, toggleAmounts, maskAmount } = useHiddenAmounts();
  return (
    <Touchable
      accessibilityHint={t(isHidden ? 'month.show' : 'month.hide')}
      onPress={toggleAmounts}
    >
      <AmountCard
        overline={t('month.left', { month: formatDate(useToday(), 'month') })}
        amount={maskAmount(format(money.netAmount))}
        badge={<Icon icon={isHidden ? EyeOff : Eye} size={16} color="on-inverse-secondary" />}
        trailing={
          <AmountCardFigure label={t('money:owed')} value={maskAmount(format(money.owedAmount))} />
        }
      />
    </Touchable>
  );
}
