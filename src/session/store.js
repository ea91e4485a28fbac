import { create } from 'zustand';

import { DEVICE_LANGUAGE, i18n } from '../i18n/i18n';
import { getToday } from '../lib/dates';
import { getCurrency } from '../lib/money';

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

/** The currency of `sale`, a quote or order, or else the member's. */
export function useCurrency(sale) {
  return useSessionStore(({ member }) => getCurrency(sale?.currency ? sale : member));
}

/** The member's currency, for form rules and other code outside a component. */
export function getMemberCurrency() {
  return getCurrency(useSessionStore.getState().member);
}
