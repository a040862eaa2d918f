import { watchCommits } from './watchCommits';

const FRAME_MS = 16;

// Each run loads Testing Library afresh, inside a test. It must not add hooks or reset the clock.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

/** A module as the current run of the app sees it. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would be the first run's
export const loaded = (name) => require(name);

/**
 * One run of the app's JavaScript, from its first line until it is killed. Time passes, and native
 * answers and events arrive, only during `wait`, so a journey goes the same way on any machine.
 */
export class AppRun {
  /** Names of the components rendered, the SQL run and the paths fetched, in order. */
  log = { renders: [], sql: [], requests: [] };
  /** Kinds of call that get no answer for now. */
  held = new Set();
  screen;
  private queue = [];
  private endings = [];
  private root;
  private tasks = new Map();

  constructor(private layout = undefined) {
    jest.resetModules();
    watchCommits(
      (name) => this.log.renders.push(name),
      (views) => layout?.noteCommit(views),
    );
    jest.doMock('react-native/Libraries/ReactNative/AppRegistry', () => ({
      AppRegistry: {
        registerComponent: (_name, provide) => void (this.root = provide),
        registerHeadlessTask: (name, provide) => void this.tasks.set(name, provide),
      },
    }));
  }

  /** Makes an asynchronous native function of `work`. */
  async(work, kind = 'other') {
    return (...values) =>
      new Promise((resolve, reject) =>
        this.post(() => (async () => work(...values))().then(resolve, reject), kind),
      );
  }

  /** Queues something for JavaScript, as the native side does an event. */
  post(deliver, kind = 'other') {
    this.queue.push({ deliver, kind });
  }

  emit(name, event = undefined) {
    this.post(() => loaded('react-native').DeviceEventEmitter.emit(name, event));
  }

  /** Runs a headless task, as Android does with no screen showing. */
  runTask(name, data) {
    if (!this.tasks.has(name)) throw new Error(`No task is registered for ${name}`);
    this.post(() => void this.tasks.get(name)()(data));
  }

  show() {
    if (this.screen) return;
    const element = loaded('react').createElement(this.root());
    this.screen = loaded('@testing-library/react-native').render(element);
  }

  hide() {
    this.screen.unmount();
    this.screen = undefined;
  }

  async wait(ms) {
    const { act } = loaded('@testing-library/react-native');
    for (let left = ms; ;) {
      for (let next; (next = this.takeNext());) await act(async () => next.deliver());
      if (left <= 0) return;
      // Frame by frame at the end, and in longer strides before that.
      const stride = Math.min(left, Math.max(FRAME_MS, Math.floor(left / 20)));
      await act(async () => jest.advanceTimersByTime(stride));
      left -= stride;
    }
  }

  onKill(ending) {
    this.endings.push(ending);
  }

  /** Nothing is unmounted and no call is answered, as when the system ends a process. */
  kill() {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    for (const ending of this.endings.splice(0)) ending();
  }

  private takeNext() {
    this.layout?.catchUp();
    const index = this.queue.findIndex(({ kind }) => !this.held.has(kind));
    return index < 0 ? undefined : this.queue.splice(index, 1)[0];
  }
}
