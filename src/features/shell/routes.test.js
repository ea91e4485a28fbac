import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildMember, renderApp } from '../../testing/renderApp';

const RECORD_ID = '00000000-0000-4000-8000-000000000000';

const PATHS = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.js') && !file.endsWith('_layout.js'))
  .map(
    (file) =>
      `/${file}`.replace(/\/\(\w+\)|\/index\.js$|\.js$/g, '').replace(/\[\w+\]/g, RECORD_ID) || '/',
  );

test.each(PATHS)('the route %s renders', async (path) => {
  const member = path === '/sign-in' ? null : buildMember({ role: 'moderator' });
  const { adapters } = await renderApp(path, { member });

  await screen.findAllByRole('button');

  expect(adapters.crashReporter.recordError).not.toHaveBeenCalled();
});
