export { SignedInLayout as default } from '../../src/features/shell/layouts/SignedInLayout';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
