const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR = [
  ':is(button, input, textarea, [role=radio], [role=checkbox], [role=switch])',
  ':not([aria-hidden=true], [aria-hidden=true] *)',
  ':not([data-testid=panel] *, [data-testid=system-sheet] *)',
].join('');
// Chinese, or a name that has no translation.
const LABEL_PATTERN = /\p{Script=Han}|^(Wi-Fi|FaceTime|WPA\d)$/u;

/** Resolves to a line for each visible control that is too small or unlabelled. */
async function findControlProblems(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element => ({
        label: element.getAttribute('aria-label') ?? '',
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  return controls
    .filter(
      ({label, size}) => size < MIN_TOUCH_SIZE || !LABEL_PATTERN.test(label),
    )
    .map(({label, size}) => `label="${label}" size=${size}`);
}

module.exports = {findControlProblems};
