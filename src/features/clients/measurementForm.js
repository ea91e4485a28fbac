import { randomUUID } from 'expo-crypto';

import { mergeEdits } from '../../lib/mergeEdits';
import { formatDecimalInput, parseDecimalInput } from '../../lib/numberInput';
import { DEVICE_LOCALE } from '../../lib/region';

export const LENGTH_UNITS = ['cm', 'in', 'mm'];
export const MAX_MEASUREMENT_COUNT = 60;

export function buildMeasurementRow(label = '') {
  return { label, value: '' };
}

/**
 * An empty set with the labels of the client's latest one, or else those that the member used last.
 * It has its id from the start, so that a retried save stores it once.
 */
export function buildNewSetValues({ latestSet, defaults, today }) {
  const labels = latestSet?.measurements.map(({ label }) => label) ?? defaults?.labels ?? [];
  return {
    id: randomUUID(),
    measuredOn: today,
    unit: latestSet?.unit ?? defaults?.unit ?? (DEVICE_LOCALE.endsWith('-US') ? 'in' : 'cm'),
    measurements: (labels.length > 0 ? labels : ['']).map((label) => buildMeasurementRow(label)),
  };
}

export function buildSetValues(set) {
  const measurements = set.measurements.map(({ label, value }) => ({
    label,
    value: formatDecimalInput(value),
  }));
  return { id: set.id, measuredOn: set.measuredOn, unit: set.unit, measurements };
}

/** The values of a set are in its unit, so after a change of unit the edited rows stay whole. */
export function mergeSetValues(base, edited, latest) {
  if (edited.unit !== latest.unit) return edited;
  return mergeEdits(base, edited, latest, { getLineId: ({ label }) => label });
}

/** A row without a value is left out. */
export function buildSetBody({ measuredOn, unit, measurements }) {
  return {
    measuredOn,
    unit,
    measurements: measurements
      .filter(({ value }) => value.trim())
      .map(({ label, value }) => ({ label, value: parseDecimalInput(value).value })),
  };
}
