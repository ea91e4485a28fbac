import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AdaptersContext } from './adapters/context';

const routes = require.context('../app', true, /\.js$/);

/**
 * Start the app with the given implementations of the native capabilities.
 * @param {import('./adapters/context').Adapters} adapters
 */
export function registerApp(adapters) {
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routes} />
      </AdaptersContext>
    );
  });
}
