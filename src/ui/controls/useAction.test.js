import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../api/queryClient';
import { useAction } from './useAction';

function renderAction(perform) {
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => useAction(perform, { onError: null }), { wrapper });
  return { result, tap: () => act(async () => void result.current.run()) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [500, 1],
  [700, 2],
])('two taps %i ms apart perform the action %i time(s)', async (intervalMs, expectedCount) => {
  const perform = jest.fn(async () => {});
  const { tap } = renderAction(perform);
  await tap();
  act(() => jest.advanceTimersByTime(intervalMs));

  await tap();

  expect(perform).toHaveBeenCalledTimes(expectedCount);
});

test('ignores a tap while the action is pending', async () => {
  const perform = jest.fn(() => new Promise(() => {}));
  const { tap } = renderAction(perform);
  await tap();
  act(() => jest.advanceTimersByTime(5000));

  await tap();

  expect(perform).toHaveBeenCalledTimes(1);
});

test('accepts a retry immediately after a failure', async () => {
  const perform = jest.fn().mockRejectedValue(new Error('network'));
  const { tap } = renderAction(perform);
  await tap();

  await tap();

  expect(perform).toHaveBeenCalledTimes(2);
});

test('exposes the error of a failed action', async () => {
  const error = new Error('network');
  const { result, tap } = renderAction(jest.fn().mockRejectedValue(error));

  await tap();

  await waitFor(() => expect(result.current.error).toBe(error));
});
