import { screen } from '@testing-library/react-native';

import { testOnAndroid, testOnIos } from '../../../testing/platforms';
import { buildMember, renderApp } from '../../../testing/renderApp';

async function openLockedModule() {
  await renderApp('/academy', { member: buildMember({ modules: [] }) });
  await screen.findByText('Not in your Studio plan');
}

testOnIos('the notice urges no purchase', async () => {
  await openLockedModule();

  expect(screen.queryByText(/Unlock|Upgrade/)).toBeNull();
});

testOnAndroid('the notice offers an upgrade', async () => {
  await openLockedModule();

  expect(screen.getByRole('button', { name: 'Upgrade plan' })).toBeOnTheScreen();
});
