import '../i18n/i18n';

import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AdaptersContext } from '../adapters/context';

/** Render a part of `src/ui` without the routes. */
export function renderUi(element, { adapters = {}, bottomInset = 0 } = {}) {
  const insets = { top: 0, right: 0, bottom: bottomInset, left: 0 };
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={insets}>
      <AdaptersContext value={adapters}>{children}</AdaptersContext>
    </SafeAreaInsetsContext>
  );
  return render(element, { wrapper });
}
