import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { formatNumber } from '../../../lib/money';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { LinkButton } from '../../../ui/controls/Button';
import { Touchable } from '../../../ui/controls/Touchable';
import { mergeClasses, useIsLargeText, useIsNarrowWindow } from '../../../ui/theme';
import { MeasurementSheet } from './MeasurementSheet';

function formatChange(change) {
  return `${Number(change) > 0 ? '+' : '−'}${formatNumber(change.replace('-', ''))}`;
}

function MeasurementCard({ set, hasDate, onPress }) {
  const { t } = useTranslation('clients');
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable className="rounded-card bg-surface p-1.5" onPress={onPress}>
      {hasDate ? (
        <Text variant="label" className="px-2.5 pb-1 pt-2">
          {formatDate(set.measuredOn, 'longDate')}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap">
        {set.measurements.map(({ label, value, change }) => (
          <View
            key={label}
            className={mergeClasses('p-1', isLargeText || isNarrow ? 'w-1/2' : 'w-1/3')}
          >
            <View className="grow justify-between rounded-field bg-background px-3 py-2">
              <Text variant="small">{label}</Text>
              <View className="flex-row flex-wrap items-baseline gap-x-1">
                <Text variant="strong" isTabular>
                  {`${formatNumber(value)} ${t(`measurements.units.${set.unit}`)}`}
                </Text>
                {Number(change) ? <Text variant="caption">{formatChange(change)}</Text> : null}
              </View>
            </View>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

/** The latest set, with the earlier ones on request. */
export function Measurements({ client }) {
  const { t } = useTranslation('clients');
  const [sheet, setSheet] = useState({ visible: false });
  const [isExpanded, setIsExpanded] = useState(false);
  const [latestSet, ...earlierSets] = client.measurementSets;
  const openSheet = (set) => setSheet({ visible: true, set });
  const date = latestSet && formatDate(latestSet.measuredOn);
  return (
    <Section
      title={latestSet ? t('measurements.datedTitle', { date }) : t('measurements.title')}
      action={
        latestSet && (
          <LinkButton title={t('measurements.new')} isWrite onPress={() => openSheet()} />
        )
      }
    >
      {latestSet ? (
        <MeasurementCard set={latestSet} onPress={() => openSheet(latestSet)} />
      ) : (
        <RowGroup>
          <Row
            leading={<RowIcon icon={Ruler} tone="accent" />}
            title={t('measurements.addFirst')}
            subtitle={t('measurements.addFirstHint')}
            subtitleLines={2}
            hasChevron
            isWrite
            onPress={() => openSheet()}
          />
        </RowGroup>
      )}
      {isExpanded &&
        earlierSets.map((set) => (
          <MeasurementCard key={set.id} set={set} hasDate onPress={() => openSheet(set)} />
        ))}
      {earlierSets.length > 0 ? (
        <LinkButton
          title={
            isExpanded
              ? t('measurements.hideEarlier')
              : t('measurements.showEarlier', { count: earlierSets.length })
          }
          className="-mb-3 -mt-2 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
      <MeasurementSheet
        {...sheet}
        client={client}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </Section>
  );
}
