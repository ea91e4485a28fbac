import { act, fireEvent, screen } from '@testing-library/react-native';

import { invalidateQueries } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { renderApp } from '../../../testing/renderApp';

const ATELIER = { name: 'Ateliê Marina', logoId: null, defaultValidityDays: 14 };

async function renderAtelier() {
  const responses = { 'GET /me/atelier': ATELIER };
  await renderApp('/settings/atelier', { responses });
  await screen.findByDisplayValue('Ateliê Marina');
  return function renameAtelier(name) {
    responses['GET /me/atelier'] = { ...ATELIER, name };
    act(() => invalidateQueries(queryKeys.atelier));
  };
}

test('a newer stored name replaces the cached one', async () => {
  const renameAtelier = await renderAtelier();

  renameAtelier('Casa Marina');

  expect(await screen.findByDisplayValue('Casa Marina')).toBeOnTheScreen();
});

test('a refetch keeps typed text', async () => {
  const renameAtelier = await renderAtelier();
  fireEvent.changeText(screen.getByLabelText('How to pay'), 'Cash');

  renameAtelier('Casa Marina');
  await screen.findByDisplayValue('Casa Marina');

  expect(screen.getByLabelText('How to pay')).toHaveDisplayValue('Cash');
});
