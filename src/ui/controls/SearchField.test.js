import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import '../../i18n/i18n';
import { SearchField } from './SearchField';

test.each([
  [1, 'Search the catalog'],
  [2, 'Search'],
])('at font scale %i the placeholder is "%s"', (fontScale, expectedPlaceholder) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<SearchField value="" placeholder="Search the catalog" />);

  expect(screen.getByLabelText('Search the catalog')).toHaveProp(
    'placeholder',
    expectedPlaceholder,
  );
});
