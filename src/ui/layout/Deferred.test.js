import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { Deferred } from './Deferred';

function Section({ name, onMount }) {
  useLayoutEffect(() => void onMount(name), [name, onMount]);
  return null;
}

test('deferred content mounts after the content that follows it', () => {
  const onMount = jest.fn();

  render(
    <>
      <Deferred>
        <Section name="deferred" onMount={onMount} />
      </Deferred>
      <Section name="immediate" onMount={onMount} />
    </>,
  );

  expect(onMount.mock.calls.flat()).toEqual(['immediate', 'deferred']);
});
