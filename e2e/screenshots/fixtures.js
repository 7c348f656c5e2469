const {findControlProblems} = require('../support/accessibility');
const {expect, test: baseTest} = require('../support/fixtures');

// Longer than any transition of the app.
const SETTLE_DELAY_MS = 600;

const test = baseTest.extend({
  /** Waits for `text`, then saves the phone's screen as screenshots/PROJECT/NAME.png and audits its controls. */
  async capture({phone, page, screenSize}, provideFixture, testInfo) {
    const directory = testInfo.project.name.replace('-', '/');
    await provideFixture(async (name, text) => {
      await phone.setPanel({screenSize});
      await phone.expectText(text);
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await phone.frame.screenshot({path: `${directory}/${name}.png`});
      expect.soft(await findControlProblems(page), name).toEqual([]);
    });
  },
});

module.exports = {test};
