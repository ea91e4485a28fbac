import { getCurrency } from '../lib/money';

export const USD = getCurrency({ currency: 'USD', currencyDecimals: 2 });
export const JPY = getCurrency({ currency: 'JPY', currencyDecimals: 0 });
