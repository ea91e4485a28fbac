import { create } from 'zustand';

import { DEVICE_LANGUAGE, i18n } from '../i18n/i18n';
import { getToday } from '../lib/dates';
import { formatMoney, getCurrencySymbol } from '../lib/money';

export const useSessionStore = create(() => ({
  isRestored: false,
  token: null,
  // Outlives the token, so that screens can finish rendering while they unmount at sign-out.
  member: null,
  /** @type {null | 'inactive' | 'unauthenticated' | 'deletion'} */
  signOutReason: null,
}));

useSessionStore.subscribe(({ token, member }) => {
  const language = (token && member.language) || DEVICE_LANGUAGE;
  if (language !== i18n.language) i18n.changeLanguage(language);
});

export function useIsSignedIn() {
  return useSessionStore((state) => state.token !== null);
}

/** @returns {import('../api/schema').components['schemas']['MemberResponse']} */
export function useMember() {
  return useSessionStore((state) => state.member);
}

export function useHasModule(module) {
  return useSessionStore((state) => state.member.plan.modules.includes(module));
}

/** Today's calendar date in the member's time zone. */
export function useToday() {
  return getToday(useMember().timeZone);
}

/** Money helpers for `currency`, by default the member's. */
export function useCurrency(currency) {
  const memberCurrency = useMember().currency;
  const code = currency ?? memberCurrency;
  return {
    code,
    symbol: getCurrencySymbol(code),
    format: (amount, maxDecimals) => formatMoney(amount, code, maxDecimals),
  };
}
