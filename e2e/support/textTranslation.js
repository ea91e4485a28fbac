/**
 * Translate the texts that a change of the app's language leaves in English: toasts, errors, open
 * dialogs and server-rendered pages. Runs in the page, and returns a function that restores them.
 */
function translateTexts(translations) {
  const exactTranslations = new Map(translations);
  // A template without a long word, such as "{count} of {total}", would match a member's text too.
  const templates = translations
    .filter(([text]) => text.includes('{') && /\w{4}/.test(text.replace(/{\w+}/g, '')))
    .sort(([first], [second]) => second.length - first.length)
    .map(([text, translation]) => {
      const source = text.replace(/[$()*+.?[\]^|]/g, '\\$&').replace(/{\w+}/g, '(.+)');
      return {
        pattern: new RegExp(`^${source}$`),
        placeholders: text.match(/{\w+}/g),
        translation,
      };
    });

  function translateText(text) {
    // An English singular can spell out its count, as in "1 member".
    if (exactTranslations.has(text)) return exactTranslations.get(text).replace('{count}', 1);
    const template = templates.find(({ pattern }) => pattern.test(text));
    if (!template) return null;
    const { pattern, placeholders, translation } = template;
    const [, ...values] = pattern.exec(text);
    return translation.replace(
      /{\w+}/g,
      (placeholder) => values[placeholders.indexOf(placeholder)],
    );
  }

  const nodes = [...document.body.querySelectorAll('*')].flatMap((element) => [
    ...[...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE),
    ...[...element.attributes].filter(({ name }) => name === 'placeholder'),
  ]);
  const replacements = [];
  for (const node of nodes) {
    const original = node.nodeValue;
    const translation = translateText(original.trim());
    if (!translation) continue;
    node.nodeValue = original.replace(original.trim(), () => translation);
    replacements.push({ node, original, translated: node.nodeValue });
  }

  return function restoreTexts() {
    for (const { node, original, translated } of replacements) {
      if (node.nodeValue === translated) node.nodeValue = original;
    }
  };
}

module.exports = { translateTexts };
