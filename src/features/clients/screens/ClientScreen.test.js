import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../testing/actions';
import { buildMember, buildRefusal, renderApp } from '../../../testing/renderApp';

const CLIENT = {
  id: 'client-1',
  clientName: 'Beatriz Lima',
  clientContact: null,
  createdAt: '2025-06-01T12:00:00Z',
  orderedAmount: '2745.50',
  owedAmount: '1624.35',
  notes: null,
  photos: [],
  measurementSets: [
    {
      id: 'set-1',
      measuredOn: '2027-01-05',
      unit: 'cm',
      measurements: [
        { label: 'Bust', value: '92', change: null },
        { label: 'Waist', value: '70', change: '-2' },
      ],
    },
  ],
};

function openClient({ modules, responses } = {}) {
  return renderApp('/clients/client-1', {
    member: buildMember({ modules }),
    responses: { 'GET /clients/client-1': CLIENT, ...responses },
  });
}

function listSetRequests(requests) {
  return requests.filter(({ key }) => key.startsWith('PUT /clients/client-1/measurement-sets/'));
}

test('shows the change since the last measurements', async () => {
  await openClient();

  expect(await screen.findByText('−2')).toBeOnTheScreen();
});

test('a new set saves only the filled ones of her earlier labels', async () => {
  const { requests } = await openClient();
  await pressButton('+ New');
  await typeText('Waist', '69,5');

  await pressButton('Save');

  await waitFor(() => expect(listSetRequests(requests)).toHaveLength(1));
  expect(listSetRequests(requests)[0].body.measurements).toEqual([
    { label: 'Waist', value: '69.5' },
  ]);
});

test('a set without a value is not sent', async () => {
  const { requests } = await openClient();
  await pressButton('+ New');

  await pressButton('Save');

  await screen.findByText('Fill in at least one measurement.');
  expect(listSetRequests(requests)).toEqual([]);
});

test('keeps the typed values after a failed save', async () => {
  const refusal = buildRefusal(503, { code: 'unavailable', message: 'Try again.' });
  await openClient({ responses: { 'PUT /clients/client-1/measurement-sets/set-1': refusal } });
  await pressButton(/Bust/);
  await typeText('Waist', '71');

  await pressButton('Save');

  await screen.findByText('Try again.');
  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('71');
});

test.each([
  ['quotes', 'New quote', 'New order'],
  ['orders', 'New order', 'New quote'],
])('a plan with only %s offers %s', async (module, expectedName, absentName) => {
  await openClient({ modules: [module] });

  await screen.findByRole('button', { name: expectedName });

  expect(screen.queryByRole('button', { name: absentName })).toBeNull();
});

test('a plan without Quotes and Orders requests no client', async () => {
  const { requests } = await openClient({ modules: ['pricing'] });

  await screen.findByRole('button', { name: 'Back' });

  expect(requests.map(({ key }) => key)).not.toContain('GET /clients/client-1');
});
