import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules } from '../../../lib/formRules';
import { formatNumber } from '../../../lib/money';
import { goBack, useResultListener } from '../../../lib/navigation';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { useCurrency } from '../../../session/store';
import { AmountCard, AmountCardFigure, RowGroup } from '../../../ui/content/Card';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { FormField } from '../../../ui/forms/FormField';
import { useEditor } from '../../../ui/forms/useEditor';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { showToast } from '../../../ui/overlays/Toast';
import { updatePricingDefaults, useRatePreview } from '../api';
import { buildMonthValues, getMonthLimits, parseMonth } from '../monthForm';
import { calculateRates } from '../pricing';
import { RatePreview } from './RatePreview';
import { SettingRow } from './SettingRow';

// The form saves every answer with the rates that follow from them, so it needs no `update`.
const MONTH_RESOURCE = { buildValues: buildMonthValues };

function RateCard({ rates }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  return (
    <View role="region" aria-label={t('hour.rate')} className="px-4 pb-1.5">
      <AmountCard
        overline={t('hour.rate')}
        amount={rates ? format(rates.hourlyRate) : '—'}
        trailing={
          <AmountCardFigure
            label={t('settings.overheadPct')}
            value={rates ? `${formatNumber(rates.overheadPct)}%` : '—'}
          />
        }
      >
        <Text variant="small" maxFontSizeMultiplier={1.3} className="text-on-inverse-secondary">
          {t(rates ? 'hour.caption' : 'hour.incomplete')}
        </Text>
      </AmountCard>
    </View>
  );
}

function QuestionRow({ question, ...props }) {
  return <SettingRow {...props} name={question} />;
}

export function HourlyRateForm({ defaults }) {
  const { t } = useTranslation('products');
  const currency = useCurrency();
  const onSaved = useResultListener();
  const { form, errors, getSubmitProps, allowLeaving } = useEditor(MONTH_RESOURCE, defaults, {
    mode: 'onTouched',
  });
  const [isApplied, setIsApplied] = useState(false);
  const values = useWatch({ control: form.control });
  const month = useMemo(() => parseMonth(values, currency), [values, currency]);
  const rates = useMemo(() => month && calculateRates(month, currency), [month, currency]);
  const preview = useRatePreview(useDebouncedValue(rates));

  async function saveRates() {
    const saved = await updatePricingDefaults({ ...month, ...rates, appliesToProducts: isApplied });
    allowLeaving();
    showToast(t(isApplied ? 'hour.applied' : 'hour.saved'));
    goBack();
    onSaved?.(saved);
  }

  return (
    <>
      <RateCard rates={rates} />
      <ScreenScroll>
        <Section title={t('hour.month')}>
          <RowGroup>
            {Object.entries(getMonthLimits(currency)).map(([name, limits]) => (
              <FormField
                key={name}
                as={QuestionRow}
                control={form.control}
                name={name}
                question={name}
                rules={createDecimalRules(limits)}
                placeholder="0"
                {...(limits.isMoney
                  ? { prefix: currency.symbol }
                  : { suffix: t('labour.hoursSuffix') })}
              />
            ))}
          </RowGroup>
        </Section>
        {rates ? (
          <RatePreview query={preview} isApplied={isApplied} onChange={setIsApplied} />
        ) : null}
      </ScreenScroll>
      <Footer error={errors.root?.message}>
        <Button
          title={t('actions.save')}
          {...getSubmitProps('save', saveRates)}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
