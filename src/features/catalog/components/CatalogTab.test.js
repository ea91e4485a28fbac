import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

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

const EMPTY_PAGE = { items: [], nextCursor: null };

test('a pull to refresh also reloads the categories', async () => {
  const responses = {
    'GET /catalog': EMPTY_PAGE,
    'GET /catalog/categories': { items: ['Fabrics'] },
  };
  await renderApp('/community?tab=catalog', { responses });
  await screen.findByRole('tab', { name: 'Fabrics' });
  responses['GET /catalog/categories'] = { items: ['Kits'] };

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('tab', { name: 'Kits' })).toBeOnTheScreen();
});

test('an emptied category is named in the empty state', async () => {
  const responses = {
    'GET /catalog': EMPTY_PAGE,
    'GET /catalog/categories': { items: ['Fabrics'] },
  };
  await renderApp('/community?tab=catalog', { responses });

  fireEvent.press(await screen.findByRole('tab', { name: 'Fabrics' }));

  expect(await screen.findByText('Nothing in Fabrics')).toBeOnTheScreen();
});

test('a search without results names the active filter', async () => {
  await renderApp('/community?tab=catalog', { responses: { 'GET /catalog': EMPTY_PAGE } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Favourites' }));

  fireEvent.changeText(screen.getByLabelText('Search the catalog'), 'veil');

  expect(await screen.findByText(/nothing for “veil” in Favourites/)).toBeOnTheScreen();
});
