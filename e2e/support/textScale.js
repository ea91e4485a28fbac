/**
 * Enlarge the app's text as a phone's text size setting does. Runs in the page.
 *
 * react-native-web ignores `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, so both are read
 * from the React element.
 */
function applyTextScale(textScale) {
  function findTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps;
  }

  function setScale({ element, fontSize, lineHeight }, scale) {
    element.style.setProperty('--font-size', `${fontSize * scale}px`);
    element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
    element.dataset.isScaled = '';
  }

  /** `scrollWidth` is rounded, and a fraction of a pixel is enough for an ellipsis. */
  function isOverflowing(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.01;
  }

  // A server-rendered page has no React root, and its content security policy refuses the style.
  if (!document.getElementById('root')) return;
  window.textScaleStyle ??= document.head.appendChild(document.createElement('style'));
  window.textScaleStyle.textContent = `[data-is-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`;

  const elements = [...document.querySelectorAll('[dir=auto], span, input, textarea')];
  for (const element of elements) delete element.dataset.isScaled;
  const texts = elements
    .map((element) => ({
      element,
      props: findTextProps(element),
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      lineHeight: parseFloat(getComputedStyle(element).lineHeight),
    }))
    .filter(({ props }) => props);

  for (const text of texts) setScale(text, Math.min(textScale, text.props.maxFontSizeMultiplier));
  for (const text of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
    const { element, props } = text;
    let scale = Math.min(textScale, props.maxFontSizeMultiplier);
    while (isOverflowing(element) && scale > 0.3) setScale(text, (scale -= 0.05));
  }
}

module.exports = { applyTextScale };
