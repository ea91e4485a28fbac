import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('text that shrinks to fit has no class that sets a line height', () => {
  render(<Text adjustsFontSizeToFit>7 days</Text>);

  expect(screen.getByText('7 days').props.className).not.toContain('text-body');
});

test('text that shrinks to fit has the font size of its variant', () => {
  render(
    <Text variant="label" adjustsFontSizeToFit>
      7 days
    </Text>,
  );

  expect(screen.getByText('7 days')).toHaveStyle({ fontSize: 13 });
});
