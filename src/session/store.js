import { create } from 'zustand';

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
