import { fireEvent, screen } from '@testing-library/react-native';

import { saveCache } from '../../../api/persistence';
import { renderApp } from '../../../testing/renderApp';

/** Respond to Home with a body that it cannot render. */
function renderCrash() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderApp('/', { responses: { 'GET /home': { orders: { upNext: null } } } });
}

test('a rendering error is reported', async () => {
  const { adapters } = await renderCrash();

  await screen.findByText('Something came undone');

  expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('the crash screen offers a restart', async () => {
  const { adapters } = await renderCrash();

  fireEvent.press(await screen.findByRole('button', { name: 'Restart Ourela' }));

  expect(adapters.system.restartApp).toHaveBeenCalled();
});

test('a crash erases the stored cache, so that the restart does not repeat it', async () => {
  const { adapters } = await renderCrash();
  await screen.findByText('Something came undone');

  await saveCache();

  expect(adapters.cacheStorage.text).toBeNull();
});
