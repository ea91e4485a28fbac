import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { AmountCard, AmountCardFigure } from '../../../ui/content/Card';

export function WaitingCard({ counts: { sentTotal, accepted, rejected } }) {
  const { t } = useTranslation('quotes');
  const answered = accepted + rejected;
  return (
    <AmountCard
      overline={t('list.waiting')}
      amount={useCurrency().format(sentTotal)}
      trailing={
        answered > 0 && (
          <AmountCardFigure
            label={t('status.accepted')}
            value={t('list.acceptedShare', { accepted, answered })}
          />
        )
      }
    />
  );
}
