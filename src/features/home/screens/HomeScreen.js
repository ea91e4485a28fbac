import { Logo } from '../../../ui/Brand';
import { Screen, ScreenScroll } from '../../../ui/Screen';

export function HomeScreen() {
  return (
    <Screen>
      <ScreenScroll>
        <Logo />
      </ScreenScroll>
    </Screen>
  );
}
