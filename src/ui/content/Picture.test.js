import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderUi } from '../../testing/renderUi';
import { Picture } from './Picture';

test.each([
  [{ size: 54 }, 'small-thumbnail'],
  [{ size: 88 }, 'thumbnail'],
  [{}, 'thumbnail'],
  [{ size: 54, isFullSize: true }, 'preview'],
])('a picture with %j loads its %s', (props, expectedCopy) => {
  renderUi(<Picture url="/uploads/photo" {...props} />);

  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  expect(uri.split('/').at(-1)).toBe(expectedCopy);
});
