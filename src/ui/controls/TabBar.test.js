import { screen } from '@testing-library/react-native';

import { testOnAndroid, testOnIos } from '../../testing/platforms';
import { renderUi } from '../../testing/renderUi';
import { TabBar } from './TabBar';

function getBarOffset(bottomInset) {
  renderUi(<TabBar tabs={[]} />, { bottomInset });
  return screen.UNSAFE_getByProps({ role: 'tablist' }).props.style.bottom;
}

testOnAndroid('the bar is above the three-button navigation', () => {
  expect(getBarOffset(48)).toBeGreaterThanOrEqual(48);
});

testOnIos('the bar uses the free part of the home indicator’s inset', () => {
  expect(getBarOffset(34)).toBe(24);
});
