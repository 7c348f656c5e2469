const {default: DefaultSequencer} = require('@jest/test-sequencer');

const isLogicSuite = ({context}) => context.config.displayName.name === 'logic';

/**
 * Starts one screen suite, then the logic suites, then the other screen suites.
 * With an empty cache, one worker then compiles the app and its libraries while
 * the others run tests. In Jest's own order, every worker compiles them all.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const suites = super.sort(tests);
    const screenSuites = suites.filter(suite => !isLogicSuite(suite));
    return [
      ...screenSuites.slice(0, 1),
      ...suites.filter(isLogicSuite),
      ...screenSuites.slice(1),
    ];
  }
};
