import { screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { renderUi } from '../../testing/renderUi';
import { ScreenHeader } from './ScreenHeader';

test.each([
  ['Linen apron', 1.3],
  ['Orçamento #0003', 1],
])('between three buttons on a narrow phone, "%s" grows by at most %d', (title, expectedScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });

  renderUi(
    <ScreenHeader hasBack title={title}>
      <View />
      <View />
    </ScreenHeader>,
  );

  expect(screen.getByRole('heading')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
