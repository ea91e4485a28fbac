import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderUi } from '../../testing/renderUi';
import { showToast, ToastHost } from './Toast';

test('a toast is above the keyboard', () => {
  jest.useFakeTimers();
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 336 }));
  renderUi(<ToastHost />);

  act(() => showToast('Saved'));

  expect(screen.UNSAFE_getAllByType(View)[0].props.style.bottom).toBeGreaterThan(336);
});
