import { useTranslation } from 'react-i18next';

import { useToday } from '../../../session/store';
import { MonthPicker } from '../../../ui/forms/MonthPicker';
import { Sheet } from '../../../ui/overlays/Sheet';

/** `value` is the first day of a month. */
export function MonthSheet({ visible, value, onChange, onClose }) {
  const { t } = useTranslation('money');
  const today = useToday();

  function selectMonth(month) {
    onChange(`${month}-01`);
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('chooseMonth')} onClose={onClose}>
      <MonthPicker
        initialYear={Number(value.slice(0, 4))}
        value={value.slice(0, 7)}
        maximumMonth={today.slice(0, 7)}
        onChange={selectMonth}
      />
    </Sheet>
  );
}
