import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const CLIENT = { id: 'c1', clientName: 'Helena', clientContact: '555-0100', owedAmount: '0' };
const CLIENTS = { items: [CLIENT], nextCursor: null };

async function renderDirectory() {
  const { requests } = await renderApp('/clients', { responses: { 'GET /clients': CLIENTS } });
  const row = await screen.findByRole('button', { name: /Helena/ });
  const listReads = () => requests.map(({ key }) => key).filter((key) => key.includes('/c1'));
  return { row, listReads };
}

const fireRowEvent = (row, name) => act(async () => fireEvent(row, name));

test('a touch requests everything that the screen needs, before it opens', async () => {
  const { row, listReads } = await renderDirectory();

  await fireRowEvent(row, 'pressIn');

  expect(listReads()).toEqual(['GET /clients/c1', 'GET /clients/c1/history']);
});

test('the screen reuses the requests of the touch', async () => {
  const { row, listReads } = await renderDirectory();

  await fireRowEvent(row, 'pressIn');
  await fireRowEvent(row, 'press');

  expect(listReads()).toHaveLength(2);
});

test('the screen has the title of its row while it loads', async () => {
  const { row } = await renderDirectory();

  await fireRowEvent(row, 'press');

  expect(await screen.findByRole('heading', { name: 'Helena' })).toBeOnTheScreen();
});

test('a touch while offline leaves no request for the reconnection', async () => {
  const { row, listReads } = await renderDirectory();
  act(() => onlineManager.setOnline(false));

  await fireRowEvent(row, 'pressIn');
  await act(async () => onlineManager.setOnline(true));

  expect(listReads()).toEqual([]);
});
