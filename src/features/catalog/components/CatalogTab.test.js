import { act, fireEvent, screen } from '@testing-library/react-native';

import { invalidateQueries } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { renderApp } from '../../../testing/renderApp';

test('the filter returns to All when its category disappears', async () => {
  const responses = { 'GET /catalog/categories': { items: ['Fabrics'] } };
  await renderApp('/community', { responses });
  fireEvent.press(await screen.findByRole('tab', { name: 'Catalog' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Fabrics' }));

  responses['GET /catalog/categories'] = { items: [] };
  act(() => invalidateQueries(queryKeys.catalog.all));

  expect(await screen.findByRole('tab', { name: 'All', selected: true })).toBeOnTheScreen();
});
