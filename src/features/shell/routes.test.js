import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { i18n } from '../../i18n/i18n';
import { buildMember, renderApp } from '../../testing/renderApp';

const RECORD_ID = '00000000-0000-4000-8000-000000000000';

const FALLBACK_TITLE_PATTERN = new RegExp(
  `${i18n.t('states.crashTitle')}|${i18n.t('states.unknownLinkTitle')}`,
);

const PATHS = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.js') && !/(_layout|\+[\w-]+)\.js$/.test(file))
  .map(
    (file) =>
      `/${file}`.replace(/\/\(\w+\)|\/index\.js$|\.js$/g, '').replace(/\[\w+\]/g, RECORD_ID) || '/',
  );

test.each(PATHS)('the route %s renders its own screen', async (path) => {
  const member = path === '/sign-in' ? null : buildMember({ role: 'moderator' });
  const { getPathname } = await renderApp(path, { member });

  await screen.findAllByRole('button');

  expect(getPathname()).toBe(path);
  expect(screen.queryByText(FALLBACK_TITLE_PATTERN)).not.toBeOnTheScreen();
});

test('an unknown path renders the fallback screen', async () => {
  await renderApp('/no-such-route');

  expect(await screen.findByText(FALLBACK_TITLE_PATTERN)).toBeOnTheScreen();
});
