import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderUi } from '../../testing/renderUi';
import { Row } from './Row';

test.each([
  [1, 3],
  [0, 0],
])('with large text, subtitleLines=%i gives numberOfLines=%i', (lineCount, expectedLineCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

  renderUi(<Row title="Hours" subtitle="Only making time" subtitleLines={lineCount} />);

  expect(screen.getByText('Only making time')).toHaveProp('numberOfLines', expectedLineCount);
});
