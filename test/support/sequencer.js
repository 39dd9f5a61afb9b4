const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isEndToEndTest = ({ path }) => /test[\\/]e2e[\\/]/.test(path);

/**
 * With no cached timings, Jest starts the largest files first. The end-to-end files are small, but
 * wait for Metro to bundle the whole app, so started last they would leave the other workers idle.
 */
module.exports = class EndToEndFirstSequencer extends DefaultSequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    return [
      ...sortedTests.filter(isEndToEndTest),
      ...sortedTests.filter((test) => !isEndToEndTest(test)),
    ];
  }
};
