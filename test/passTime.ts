import { jest } from '@jest/globals';

/** Moves the machine's clock on and leaves timers real. Undo it with `jest.useRealTimers()`. */
export function passTime(minutes: number) {
  jest.useFakeTimers({
    now: Date.now() + minutes * 60_000,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
