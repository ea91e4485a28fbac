import { DEVICE_DECIMAL_SEPARATOR } from './region';

const CURRENCY_SIGN_PATTERN = /^[A-Z]{0,2}[$€£¥₹₩₽₺₴₪₱฿]|[$€£¥₹₩₽₺₴₪₱฿]$/g;
const PLAIN_NUMBER_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three with one separator, then optional decimals after a different one.
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function joinDigits(integerPart, fractionPart = '') {
  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fractionPart.replace(/0+$/, '');
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

/**
 * Parse what a member typed into a decimal string such as `'1234.5'`.
 * An `ambiguous` result carries both `readings`: as a fraction, then as thousands.
 * @returns {{value?: string, error?: 'required' | 'negative' | 'invalid' | 'ambiguous', readings?: string[]}}
 */
export function parseDecimalInput(text, separator = DEVICE_DECIMAL_SEPARATOR) {
  if (text.trim() === '') return { error: 'required' };
  const numberText = text.trim().replace(CURRENCY_SIGN_PATTERN, '').trim();
  if (/^[-−]/.test(numberText)) return { error: 'negative' };
  if (!/\d/.test(numberText)) return { error: 'invalid' };

  const plain = numberText.match(PLAIN_NUMBER_PATTERN);
  const grouped = numberText.match(GROUPED_NUMBER_PATTERN);
  if (plain && grouped && grouped[2] !== separator) {
    const readings = [joinDigits(plain[1], plain[2]), joinDigits(grouped[1])];
    return { error: 'ambiguous', readings };
  }
  if (plain) return { value: joinDigits(plain[1], plain[2]) };
  if (grouped) return { value: joinDigits(grouped[1], grouped[3]) };
  return { error: 'invalid' };
}

/** As `parseDecimalInput`. An amount has no third decimal, so an ambiguous one is in thousands. */
export function parseMoneyInput(text, separator) {
  const result = parseDecimalInput(text, separator);
  return result.error === 'ambiguous' ? { value: result.readings[1] } : result;
}

/** Format a decimal string for a number field: no grouping, and the decimal `separator`. */
export function formatDecimalInput(value, separator = DEVICE_DECIMAL_SEPARATOR) {
  return String(value ?? '').replace('.', separator);
}

/** As `formatDecimalInput`. The API writes two decimals in every currency, so `.00` is dropped. */
export function formatMoneyInput(amount, separator) {
  return formatDecimalInput(String(amount ?? '').replace(/\.00$/, ''), separator);
}
