import { ApiError, getErrorMessage } from '../api/ApiError';
import { i18n } from '../i18n/i18n';
import { formatNumber } from './money';
import { formatDecimalInput, parseDecimalInput, parseMoneyInput } from './numberInput';

export const QUANTITY_LIMITS = { decimalPlaces: 4, max: 99_999_999, isPositive: true };
export const PERCENTAGE_LIMITS = { decimalPlaces: 2, max: 100 };
export const TAX_RATE_LIMITS = { decimalPlaces: 3, max: 100 };

/** Parse a number field's `text` by the rule of its `limits`: as an amount or as a quantity. */
export function parseNumberInput(text, { isMoney = false }) {
  return isMoney ? parseMoneyInput(text) : parseDecimalInput(text);
}

/** @returns {string | undefined} The message for a number field's `text`, if it is invalid. */
export function findDecimalError(text, limits) {
  const { decimalPlaces, min = 0, max, isPositive = false, isOptional = false } = limits;
  const { value, error, readings = [] } = parseNumberInput(text, limits);
  if (error === 'required' && isOptional) return undefined;
  if (error) {
    const [fraction, thousands] = readings.map((reading) => formatDecimalInput(reading));
    return i18n.t(`validation.${error}`, { fraction, thousands });
  }
  if ((value.split('.')[1] ?? '').length > decimalPlaces) {
    return i18n.t(decimalPlaces ? 'validation.decimals' : 'validation.whole', { decimalPlaces });
  }
  if (isPositive && Number(value) === 0) return i18n.t('validation.positive');
  if (Number(value) < min) return i18n.t('validation.min', { min: formatNumber(min) });
  if (Number(value) > max) return i18n.t('validation.max', { max: formatNumber(max) });
  return undefined;
}

/** react-hook-form rules for a number field, e.g. `{...currency.limits, isOptional: true}`. */
export function createDecimalRules(limits) {
  return { validate: (text) => findDecimalError(text, limits) ?? true };
}

/** react-hook-form rules for a text field. */
export function createTextRules({ maxLength, isOptional = false }) {
  return {
    validate(text) {
      const { length } = [...text.trim()];
      if (length === 0 && !isOptional) return i18n.t('validation.required');
      return length <= maxLength || i18n.t('validation.maxLength', { maxLength });
    },
  };
}

/** Show a failed save under its fields, or as `errors.root` when the form has no such field. */
export function setSubmitError(form, error) {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => typeof form.getValues(name) === 'string',
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name, { message }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}

/** `form.handleSubmit`, with a rejection of `save` shown in the form. */
export function createSubmitHandler(form, save) {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      setSubmitError(form, error);
    }
  });
}
