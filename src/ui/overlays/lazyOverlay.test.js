import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createLazyOverlay } from './lazyOverlay';

const Overlay = createLazyOverlay(({ visible }) => <Text>{visible ? 'open' : 'closed'}</Text>);

test('an overlay that has never been visible is not mounted', () => {
  render(<Overlay visible={false} />);

  expect(screen.toJSON()).toBeNull();
});

test('an overlay stays mounted after it closes, so that it can fade out', () => {
  render(<Overlay visible={false} />);

  screen.rerender(<Overlay visible />);
  screen.rerender(<Overlay visible={false} />);

  expect(screen.getByText('closed')).toBeOnTheScreen();
});
