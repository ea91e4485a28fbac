import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { storeMember } from '../session/lifecycle';
import { buildMember, buildRefusal, renderApp, restartApp } from '../testing/renderApp';
import { MAX_SOURCE_AGE_MS } from './formSources';

const STOCK_PATH = '/supplies/stock/supply-1';
const SUPPLY_REQUEST = 'GET /supplies/supply-1';

function buildSupply(purchasePrice) {
  return {
    id: 'supply-1',
    name: 'Linen',
    unit: 'm',
    purchaseQty: '2',
    purchasePrice,
    onHand: null,
    minimumQty: null,
  };
}

async function openStock(responses = { [SUPPLY_REQUEST]: buildSupply('70') }) {
  const app = await renderApp(STOCK_PATH, { responses });
  await screen.findByText('Bought more');
  return app;
}

async function openRestoredPurchase(responses) {
  await restartApp(await openStock(), STOCK_PATH, { responses });
  fireEvent.press(await screen.findByText('Bought more'));
}

test('a sheet on current data opens without a request', async () => {
  const { requests } = await openStock();

  fireEvent.press(screen.getByText('Bought more'));

  expect(await screen.findByDisplayValue('70')).toBeOnTheScreen();
  expect(requests.filter(({ key }) => key === SUPPLY_REQUEST)).toHaveLength(1);
});

test('a sheet on restored data has no form until the server answers', async () => {
  await openRestoredPurchase({});

  await screen.findByRole('heading', { name: 'Bought more' });

  expect(screen.queryByDisplayValue('70')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('a sheet on restored data is filled from the response', async () => {
  let sendSupply;
  await openRestoredPurchase({
    [SUPPLY_REQUEST]: new Promise((resolve) => (sendSupply = resolve)),
  });

  sendSupply(buildSupply('74'));

  expect(await screen.findByDisplayValue('74')).toBeOnTheScreen();
});

test('a failed refresh is retried from the sheet', async () => {
  const responses = {
    [SUPPLY_REQUEST]: buildRefusal(429, { code: 'rate_limited', message: 'Wait' }),
  };
  await openRestoredPurchase(responses);
  await screen.findByText('That didn’t load');
  // The screen behind the sheet has one too.
  const retryButton = screen.getAllByRole('button', { name: 'Retry' }).at(-1);
  responses[SUPPLY_REQUEST] = buildSupply('74');

  fireEvent.press(retryButton);

  expect(await screen.findByDisplayValue('74')).toBeOnTheScreen();
});

test('a sheet refreshes data that aged in memory', async () => {
  const responses = { [SUPPLY_REQUEST]: buildSupply('70') };
  await openStock(responses);
  responses[SUPPLY_REQUEST] = buildSupply('74');
  jest.setSystemTime(Date.now() + MAX_SOURCE_AGE_MS + 1);

  fireEvent.press(screen.getByText('Bought more'));

  expect(await screen.findByDisplayValue('74')).toBeOnTheScreen();
});

describe('the profile form, when the member is refreshed during an edit', () => {
  async function editAndRefresh() {
    const app = await renderApp('/settings/profile', { member: buildMember({ city: 'Recife' }) });
    fireEvent.changeText(await screen.findByDisplayValue('Marina Costa'), 'Marina Lima');
    await act(() => storeMember(buildMember({ city: 'Olinda' })));
    return app;
  }

  test('shows the newer value of another field', async () => {
    await editAndRefresh();

    expect(await screen.findByDisplayValue('Olinda')).toBeOnTheScreen();
  });

  test('saves only the edit', async () => {
    const { requests } = await editAndRefresh();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    const findWrite = () => requests.find(({ key }) => key === 'PATCH /me');
    await waitFor(() => expect(findWrite()?.body).toEqual({ displayName: 'Marina Lima' }));
  });
});
