import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findLatest } from '../../../lib/findLatest';
import { formatDate } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row, RowValue } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { LinkButton } from '../../../ui/controls/Button';
import { findNextInstalment } from '../orderRules';
import { InstalmentSheet } from './InstalmentSheet';
import { ReminderSheet } from './ReminderSheet';

const STATE_TONES = { paid: 'success', overdue: 'danger', next: 'accent', later: 'neutral' };

function InstalmentRow({ instalment, label, isNext, currency, onPress }) {
  const { t } = useTranslation('orders');
  const today = useToday();

  function getState() {
    if (Number(instalment.unpaid) === 0) return 'paid';
    if (instalment.dueOn < today) return 'overdue';
    return isNext ? 'next' : 'later';
  }

  const state = getState();
  const isPaid = state === 'paid';
  const isThisYear = instalment.dueOn.slice(0, 4) === today.slice(0, 4);
  const details = [
    label,
    state === 'overdue' && t('groups.overdue'),
    isPaid && t('list.paid'),
    !isPaid &&
      Number(instalment.paid) > 0 &&
      t('instalments.left', { amount: currency.format(instalment.unpaid) }),
  ];
  return (
    <Row
      leading={
        <IconCircle
          icon={isPaid ? Check : Clock}
          tone={STATE_TONES[state]}
          size={44}
          iconSize={20}
        />
      }
      title={formatDate(instalment.dueOn, isThisYear ? 'dayMonth' : 'date')}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLines={2}
      trailing={
        <RowValue value={currency.format(instalment.amount)}>
          {isNext ? (
            <Text variant="label" className="text-accent-text">
              {t('reminder.action')}
            </Text>
          ) : null}
        </RowValue>
      }
      onPress={isPaid ? undefined : onPress}
    />
  );
}

/** The next instalment opens its reminder, and a later one its editor. */
export function InstalmentList({ order, currency, onChangePlan }) {
  const { t } = useTranslation('orders');
  const [isReminding, setIsReminding] = useState(false);
  const [edited, setEdited] = useState(null);
  const next = findNextInstalment(order);
  const numbered = order.instalments.filter(({ isDeposit }) => !isDeposit);

  function getLabel(instalment) {
    if (instalment.isDeposit) return t('payments.deposit');
    const number = numbered.indexOf(instalment) + 1;
    return t('instalments.number', { number, total: numbered.length });
  }

  return (
    <Section
      title={t('instalments.title')}
      action={next && <LinkButton title={t('instalments.change')} isWrite onPress={onChangePlan} />}
    >
      <RowGroup>
        {order.instalments.map((instalment) => (
          <InstalmentRow
            key={instalment.id}
            instalment={instalment}
            label={getLabel(instalment)}
            isNext={instalment === next}
            currency={currency}
            onPress={() => (instalment === next ? setIsReminding(true) : setEdited(instalment))}
          />
        ))}
      </RowGroup>
      {next ? (
        <ReminderSheet
          order={order}
          instalment={next}
          currency={currency}
          visible={isReminding}
          onEdit={() => setEdited(next)}
          onClose={() => setIsReminding(false)}
        />
      ) : null}
      <InstalmentSheet
        order={order}
        instalment={findLatest(order.instalments, edited)}
        currency={currency}
        onClose={() => setEdited(null)}
      />
    </Section>
  );
}
