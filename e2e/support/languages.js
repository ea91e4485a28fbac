const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const CATALOGS_DIRECTORY = path.join(__dirname, '../../src/i18n');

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

module.exports = { createTranslator };
