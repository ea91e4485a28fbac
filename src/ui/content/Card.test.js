import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { RowGroup } from './Card';

function Probe({ name, onMount }) {
  useLayoutEffect(() => void onMount(name), [name, onMount]);
  return null;
}

/** The mount order of `rowCount` rows, by index, and of the content after their group. */
function listMounts(rowCount) {
  const onMount = jest.fn();
  render(
    <>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Probe key={index} name={index} onMount={onMount} />
        ))}
      </RowGroup>
      <Probe name="footer" onMount={onMount} />
    </>,
  );
  return onMount.mock.calls.flat();
}

test('a short group mounts all its rows with the screen', () => {
  expect(listMounts(3)).toEqual([0, 1, 2, 'footer']);
});

test('a long group mounts the rows after its tenth later', () => {
  expect(listMounts(12)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 'footer', 10, 11]);
});
