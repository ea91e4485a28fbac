import fs from 'node:fs';
import path from 'node:path';

import { CATALOGS } from './catalogs';

const LANGUAGES = Object.keys(CATALOGS);

function flattenCatalog(value, key = '') {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenCatalog(child, `${key}/${name}`));
}

/** Reads the files, so that `permissions.json` is covered too. */
function readTexts(language) {
  const directory = path.join(__dirname, language);
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith('.json'));
  return fileNames.flatMap((name) => flattenCatalog(require(path.join(directory, name)), name));
}

/** A singular may spell out its count, as in "1 course". */
function listPlaceholders([key, text]) {
  const names = (text.match(/{{\w+}}/g) ?? []).filter(
    (name) => !(name === '{{count}}' && /_(zero|one)$/.test(key)),
  );
  return [key, [...new Set(names)].sort()];
}

test.each(LANGUAGES)('%s has every English key, with the same placeholders', (language) => {
  const [expected, actual] = ['en', language].map((name) =>
    Object.fromEntries(readTexts(name).map(listPlaceholders)),
  );

  expect(actual).toEqual(expected);
});

test.each(LANGUAGES)('%s exports every namespace', (language) => {
  expect(Object.keys(CATALOGS[language])).toEqual(Object.keys(CATALOGS.en));
});

test('the app and the server have the same languages', () => {
  const serverCatalogs = fs.readdirSync(path.join(__dirname, '../../server/ourela/locales'));

  expect(['en', ...serverCatalogs.map((name) => path.parse(name).name)]).toEqual(LANGUAGES);
});
