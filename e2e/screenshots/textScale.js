/* eslint-env browser */

// Icons, which are aria-hidden or images, keep their size on a phone.
const TEXT_SELECTOR = [
  ':is([dir], [dir] span, [data-testid=button-text], input, textarea)',
  ':not(html, [aria-hidden=true], [role=img], [data-scaled], [data-testid=panel] *)',
].join('');
// MAX_FONT_SCALE.button of the theme.
const MAX_BUTTON_SCALE = 1.4;

/** Imitates the system's text size, which react-native-web ignores. */
function scaleText(page, textScale) {
  return page.locator(TEXT_SELECTOR).evaluateAll(
    (elements, scales) => {
      const styles = elements.map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        const isButton = element.dataset.testid === 'button-text';
        const scale = isButton ? scales.button : scales.text;
        return {
          fontSize: `${parseFloat(fontSize) * scale}px`,
          lineHeight: `${parseFloat(lineHeight) * scale}px`,
        };
      });
      elements.forEach((element, index) => {
        Object.assign(element.style, styles[index]);
        element.dataset.scaled = 'true';
      });
    },
    {text: textScale, button: Math.min(textScale, MAX_BUTTON_SCALE)},
  );
}

module.exports = {scaleText};
