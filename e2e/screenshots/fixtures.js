const {findControlProblems} = require('../support/accessibility');
const {expect, test: baseTest} = require('../support/fixtures');
const {scaleText} = require('./textScale');

// Longer than any transition of the app.
const SETTLE_DELAY_MS = 600;

const test = baseTest.extend({
  screenSize: ['390×844', {option: true}],
  textScale: [1, {option: true}],

  /**
   * Waits for `text`, saves the phone's screen as screenshots/PROJECT/NAME.png
   * and checks its controls.
   */
  async capture(
    {phone, page, screenSize, textScale},
    provideFixture,
    testInfo,
  ) {
    const directory = testInfo.project.name.replace('-', '/');
    await provideFixture(async (name, text) => {
      await phone.setPanel({screenSize});
      await phone.expectText(text);
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await scaleText(page, textScale);
      await phone.frame.screenshot({path: `${directory}/${name}.png`});
      expect.soft(await findControlProblems(page), name).toEqual([]);
    });
  },
});

module.exports = {test};
