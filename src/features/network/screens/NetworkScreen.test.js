import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays } from '../../../lib/dates';
import { renderApp } from '../../../testing/renderApp';

const SHOWCASE = {
  name: 'Ateliê Rosa',
  headline: 'Veils',
  isPublished: true,
  isBlocked: false,
  url: 'https://ourela.example/s/rosa',
  ownerUrl: 'https://ourela.example/s/rosa/owner?key=1',
  photoUrls: [],
  newRequestCount: 0,
};

function buildReport({ params: { days } }) {
  const values = { views: 2, contactClicks: 0, quoteRequests: 0 };
  return {
    items: Array.from({ length: days }, (_, index) => ({
      ...values,
      day: addCalendarDays('2027-01-01', index),
    })),
    totals: { ...values, views: 2 * days },
    previousTotals: values,
  };
}

function renderNetwork(options) {
  const responses = { 'GET /showcase': SHOWCASE, 'GET /showcase/stats': buildReport };
  return renderApp('/network', { responses, ...options });
}

test('the card opens the address that excludes the owner from the statistics', async () => {
  const { adapters } = await renderNetwork();

  fireEvent.press(await screen.findByRole('button', { name: /Ateliê Rosa/ }));

  expect(adapters.system.openUrl).toHaveBeenCalledWith(SHOWCASE.ownerUrl);
});

test('Share sends the public address', async () => {
  const sharing = { shareText: jest.fn(async () => {}) };
  await renderNetwork({ adapters: { sharing } });

  fireEvent.press(await screen.findByRole('button', { name: 'Share showcase' }));

  expect(sharing.shareText).toHaveBeenCalledWith(SHOWCASE.url);
});

test('a measured chart of 7 days has 7 markers', async () => {
  await renderNetwork();
  fireEvent.press(await screen.findByRole('tab', { name: '7 days' }));
  await screen.findByLabelText(/^Views: 14 in the last 7 days/);

  const [chart] = screen.getAllByTestId('metric-chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(screen.getAllByTestId('chart-marker', { includeHiddenElements: true })).toHaveLength(7);
});

test('a touch that turns into a scroll leaves no day selected', async () => {
  await renderNetwork();
  const [chart] = await screen.findAllByTestId('metric-chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });
  expect(screen.getByText('Jan 1 · 2')).toBeOnTheScreen();

  fireEvent(chart, 'responderTerminate');

  expect(screen.queryByText('Jan 1 · 2')).toBeNull();
});
