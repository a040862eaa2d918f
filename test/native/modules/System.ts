import { EventEmitter } from 'node:events';

export const IS_ANDROID = process.env.EXPO_OS === 'android';

const { DateTimeFormat } = Intl;

/** What the operating system tells the app and does for it, apart from storage and notifications. */
export class System {
  appState = 'background';
  isConnected = true;
  /** Set it to move the phone. As in Hermes, `Intl` follows and `Date` does not. */
  timeZone = new DateTimeFormat().resolvedOptions().timeZone;
  /** The shortcut and the link that the app's screens were opened with. */
  launchedBy = {};
  /** The last link that this run was given, whether or not JavaScript was listening. */
  latestLink = null;
  shortcuts = [];
  /** The sign-in page, while one is open: its `url`, and on iOS how to `close` it. */
  browser = null;
  /** What the app has opened: addresses, or 'settings'. */
  opened = [];
  haptics = [];
  private events = new EventEmitter();
  private run;

  constructor(readonly window) {}

  attach(run) {
    this.run = run;
    this.events = new EventEmitter();
    // An iPhone's sign-in sheet belongs to the app. Android's tab belongs to the browser.
    run.onKill(() => {
      Object.assign(this, { appState: 'background', launchedBy: {}, latestLink: null });
      if (!IS_ANDROID) this.browser = null;
    });
  }

  send(name, event) {
    const { events } = this;
    this.run.post(() => void events.emit(name, event));
  }

  setAppState(state) {
    if (state === this.appState) return;
    if (!IS_ANDROID && state === 'background') this.send('change', 'inactive');
    this.appState = state;
    this.send('change', state);
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.run.emit('netInfo.networkStatusDidChange', this.connection());
  }

  /** As in Hermes, a new `Intl.DateTimeFormat` follows the phone's time zone, and `Date` never does. */
  dateTimeFormat() {
    const system = this;
    return function (locale, options) {
      return new DateTimeFormat(locale, { timeZone: system.timeZone, ...options });
    };
  }

  appStateModule() {
    const system = this;
    return {
      addEventListener: this.listen,
      get currentState() {
        return system.appState;
      },
    };
  }

  linkingModule() {
    return {
      addEventListener: this.listen,
      getInitialURL: this.run.async(() => this.launchedBy.url ?? null),
      openURL: this.run.async((url) => void this.opened.push(url)),
      openSettings: this.run.async(() => void this.opened.push('settings')),
    };
  }

  netInfoModule() {
    return {
      configure() {},
      addListener() {},
      removeListeners() {},
      getCurrentState: this.run.async(() => this.connection()),
    };
  }

  expoLinkingModule() {
    return {
      getLinkingURL: () => this.latestLink,
      clearInitialURL: () => void (this.latestLink = null),
    };
  }

  quickActionsModule() {
    const system = this;
    return {
      get initial() {
        return system.launchedBy.shortcut;
      },
      setItems: this.run.async((items) => void (this.shortcuts = items)),
      addListener: this.listen,
    };
  }

  /** On Android the library only opens a tab. Its JavaScript then waits for a link or the app's return. */
  webBrowserModule() {
    return {
      openBrowserAsync: this.run.async((url) => {
        this.opened.push(url);
        if (!IS_ANDROID) return { type: 'cancel' };
        this.browser = { url };
        this.setAppState('background');
        return { type: 'opened' };
      }),
      openAuthSessionAsync: (url) => new Promise((close) => (this.browser = { url, close })),
    };
  }

  hapticsModule() {
    const record = this.run.async((kind) => void this.haptics.push(kind));
    return { impactAsync: record, selectionAsync: record, notificationAsync: record };
  }

  private connection() {
    const { isConnected } = this;
    return { type: isConnected ? 'wifi' : 'none', isConnected, details: isConnected ? {} : null };
  }

  private listen = (name, listener) => {
    const { events } = this;
    events.setMaxListeners(0).on(name, listener);
    return { remove: () => void events.off(name, listener) };
  };
}
