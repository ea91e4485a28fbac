import { i18n } from '../../i18n/i18n';
import { formatDate } from '../../lib/dates';
import { formatNumber } from '../../lib/money';

export function formatSaleNumber(number, prefix = '#') {
  return prefix + String(number).padStart(4, '0');
}

/** A list row's name for the lines: "Linen apron +1", or "6 × Linen apron" for an order. */
export function summarizeLines({ firstItemDescription, firstItemQty = '1', itemCount }) {
  if (itemCount > 1) return `${firstItemDescription} +${itemCount - 1}`;
  if (firstItemQty === '1') return firstItemDescription;
  return `${formatNumber(firstItemQty)} × ${firstItemDescription}`;
}

/** A tax's name and rate: "VAT, 23%". */
export function formatTaxName({ taxLabel, taxPct }) {
  return i18n.t('sales:tax.name', {
    label: taxLabel || i18n.t('sales:tax.title'),
    percentage: formatNumber(taxPct),
  });
}

/** The Badge tone of a quote's or an order's status. Any other status is neutral. */
export const STATUS_TONES = {
  accepted: 'success',
  rejected: 'danger',
  expired: 'warning',
  in_production: 'info',
  ready: 'success',
  cancelled: 'danger',
};

/** What tells two clients of the same name apart. */
export function describeClient({ clientContact, createdAt }) {
  return clientContact ?? i18n.t('sales:client.addedOn', { date: formatDate(createdAt) });
}
