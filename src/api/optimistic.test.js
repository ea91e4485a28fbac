import { noop } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { clearPendingValues, saveOptimistically, useOptimisticValue } from './optimistic';

/** Start saving `value`, with a request that the test settles. */
async function startSave(value) {
  const request = { save: jest.fn() };
  const response = new Promise((resolve, reject) => Object.assign(request, { resolve, reject }));
  request.save.mockReturnValue(response);
  const change = { kind: 'reaction', id: 'm1', value };
  await act(async () => void saveOptimistically(change, request.save).catch(noop));
  return request;
}

const renderValue = () => renderHook(() => useOptimisticValue('reaction', 'm1', 'stored')).result;

beforeEach(clearPendingValues);

test('the value shows before the response', async () => {
  const value = renderValue();

  await startSave('love');

  expect(value.current).toBe('love');
});

test('a failure returns to the stored value', async () => {
  const value = renderValue();
  const request = await startSave('love');

  request.reject(new Error('Network error'));

  await waitFor(() => expect(value.current).toBe('stored'));
});

test('the failure of an earlier save keeps the later value', async () => {
  const value = renderValue();
  const [first, second] = [await startSave('love'), await startSave('like')];

  first.reject(new Error('Network error'));
  await waitFor(() => expect(second.save).toHaveBeenCalled());

  expect(value.current).toBe('like');
});

test('a value that was replaced before its turn is not sent', async () => {
  const first = await startSave('love');
  const [second, third] = [await startSave('like'), await startSave('idea')];

  first.resolve();
  await waitFor(() => expect(third.save).toHaveBeenCalled());

  expect(second.save).not.toHaveBeenCalled();
});

test('a waiting save is dropped at the end of the session', async () => {
  const [first, second] = [await startSave('love'), await startSave('like')];

  clearPendingValues();
  await act(async () => first.resolve());

  expect(second.save).not.toHaveBeenCalled();
});
