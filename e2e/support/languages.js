const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const CATALOGS_DIRECTORY = path.join(__dirname, '../../src/i18n');
const SERVER_CATALOGS_DIRECTORY = path.join(__dirname, '../../server/ourela/locales');
const PO_ENTRY_PATTERN =
  /^msgid (".+")\n(?:msgid_plural (".+")\n)?msgstr\S* (".+")(?:\nmsgstr\S* (".+"))?/gm;

function listTexts(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => listTexts(child, `${key}.${name}`));
}

function readCatalog(language) {
  const directory = path.join(CATALOGS_DIRECTORY, language);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) => listTexts(JSON.parse(readFileSync(path.join(directory, name))), name));
}

/** A function from an English text of the app to a pattern for its translations. */
function createTranslator(language) {
  const englishTexts = readCatalog('en');
  const translations = new Map(readCatalog(language));
  return (englishText, { isPrefix = false, ...values } = {}) => {
    const alternatives = englishTexts
      .filter(([, text]) => text === englishText)
      .map(([key]) => translations.get(key).replace(/{{(\w+)}}/g, (_, name) => values[name]))
      .map((text) => text.replace(/[$()*+.?[\]^|]/g, '\\$&'));
    if (alternatives.length === 0) throw new Error(`No catalog has englishText=${englishText}`);
    return new RegExp(`^(${alternatives.join('|')})${isPrefix ? '' : '$'}`);
  };
}

function readServerTranslations(language) {
  const source = readFileSync(path.join(SERVER_CATALOGS_DIRECTORY, `${language}.po`), 'utf8');
  const unwrappedSource = source.replaceAll('"\n"', '');
  return [...unwrappedSource.matchAll(PO_ENTRY_PATTERN)].flatMap(([, ...literals]) => {
    const [singular, plural, ...translations] = literals.map((text) => text && JSON.parse(text));
    return [singular, plural].filter(Boolean).map((text, index) => [text, translations[index]]);
  });
}

/** A page's headline has an element for each line. */
function splitLines([englishText, translation]) {
  const [englishLines, lines] = [englishText.split('\n'), translation.split('\n')];
  if (englishLines.length !== lines.length) return [];
  return englishLines.map((englishLine, index) => [englishLine, lines[index]]);
}

/** Every `[englishText, translation]` of the app and the server, with placeholders as `{name}`. */
function listTranslations(language) {
  const appTranslations = new Map(readCatalog(language));
  const appPairs = readCatalog('en').map(([key, text]) => [text, appTranslations.get(key)]);
  return [...appPairs, ...readServerTranslations(language).flatMap(splitLines)].map((texts) =>
    texts.map((text) => text.replace(/(?:{{|%\()(\w+)(?:}}|\)s)/g, '{$1}')),
  );
}

module.exports = { createTranslator, listTranslations };
