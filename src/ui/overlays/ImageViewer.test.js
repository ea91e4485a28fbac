import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderUi } from '../../testing/renderUi';
import { ImageViewer } from './ImageViewer';

test('the viewer decodes the bounded preview at its full resolution', async () => {
  renderUi(<ImageViewer visible url="/uploads/1" label="Veil" />);
  await screen.findByRole('button', { name: 'Close' });

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: 'https://api.test/uploads/1/preview' },
    allowDownscaling: false,
  });
});
