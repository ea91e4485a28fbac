import { act, renderHook } from '@testing-library/react-native';

import { useFollowEnd } from './useFollowEnd';

function shrinkList({ lastVisibleKey }) {
  const listRef = { current: { scrollToEnd: jest.fn() } };
  const { result } = renderHook(() => useFollowEnd(listRef, 'latest'));
  act(() => {
    result.current.trackLayout({ nativeEvent: { layout: { height: 700 } } });
    result.current.trackLastRow(lastVisibleKey);
    result.current.trackLayout({ nativeEvent: { layout: { height: 400 } } });
  });
  return listRef.current;
}

test('a list at its end scrolls to the end when the keyboard shortens it', () => {
  const list = shrinkList({ lastVisibleKey: 'latest' });

  expect(list.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a list at older rows keeps its offset when the keyboard shortens it', () => {
  const list = shrinkList({ lastVisibleKey: 'older' });

  expect(list.scrollToEnd).not.toHaveBeenCalled();
});
