const {test: baseTest, expect} = require('@playwright/test');
const {Phone} = require('./phone');

// Logged by react-native-web's TouchableWithoutFeedback, not by the app.
const LIBRARY_ERROR = 'Accessing element.ref was removed';

const test = baseTest.extend({
  /** The app in the preview. Any console error or exception fails the test. */
  async phone({page}, provideFixture) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !message.text().startsWith(LIBRARY_ERROR)
      ) {
        errors.push(message.text());
      }
    });
    await provideFixture(new Phone(page));
    expect(errors).toEqual([]);
  },
});

module.exports = {test, expect};
