const { default: Sequencer } = require('@jest/test-sequencer');

const isLong = ({ path }) => Number(/simulation|layout/.test(path));

/** In a fresh clone Jest goes by file size, and would start these last and then wait for them. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((one, other) => isLong(other) - isLong(one));
  }
};
