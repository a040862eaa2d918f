import { AppRun, loaded } from './AppRun';
import type { Layout } from './layout/Layout';
import { Disk } from './modules/Disk';
import { installNativeSide } from './modules/install';
import { Keyboard } from './modules/Keyboard';
import { Notifications } from './modules/Notifications';
import { IS_ANDROID, System } from './modules/System';
import { keepsPress, panEvents, pointOf, scrollViewTakesTap, selfAndAncestors } from './touches';

// How long a person takes before the next move.
const PAUSE_MS = 400;
const KEY_MS = 80;
const FRAME_MS = 16;

const isControl = ({ type, props }) => typeof type === 'string' && props.onStartShouldSetResponder;

/** A phone with the whole app on it, and a person's hands. Controls go by their accessible names. */
export class Phone {
  readonly disk = new Disk();
  readonly keyboard = new Keyboard();
  readonly notifications = new Notifications();
  readonly system: System;
  /** Undefined while the app is not running. */
  run?: AppRun;
  /** Set it before the app opens, to have its views laid out. */
  layout?: Layout;
  private isAhead = false;

  constructor(
    readonly server,
    window,
  ) {
    this.system = new System(window);
  }

  // Looking

  /** Testing Library's queries. They leave out screens that are covered. */
  get screen() {
    return this.run.screen;
  }

  /** Elements with this accessible name, or failing that with this text. */
  findAll(name) {
    const labelled = this.screen.queryAllByLabelText(name);
    return labelled.length > 0 ? labelled : this.screen.queryAllByText(name);
  }

  /** The topmost element with this name. */
  find(name) {
    return this.findAll(name).at(-1) ?? this.missing(name);
  }

  /** The topmost control with this name or text. */
  control(name) {
    const around = (text) => [...selfAndAncestors(text)].find(isControl);
    return (
      this.screen.queryAllByLabelText(name).findLast(isControl) ??
      this.screen.queryAllByText(name).map(around).findLast(Boolean) ??
      this.missing(name)
    );
  }

  /** Every name and text on show. */
  names() {
    const labels = this.screen
      .queryAllByLabelText(/./)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
    const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
    return [...new Set([...labels, ...this.screen.queryAllByText(/./).map(textOf)])];
  }

  /** What Day says of a slot, also under a sheet: 'empty', or 'Gym, Health'. */
  slot(hour, slot = 'A') {
    const name = new RegExp(`^${String(hour).padStart(2, '0')}:00 slot ${slot}, `);
    const [found = this.missing(name)] = [false, true].flatMap((includeHiddenElements) =>
      this.screen.queryAllByLabelText(name, { includeHiddenElements }),
    );
    return found.props.accessibilityLabel.replace(name, '');
  }

  /** The components rendered, the SQL run and the paths fetched during `steps`. */
  async count(steps) {
    const log = (this.run.log = { renders: [], sql: [], requests: [] });
    await steps();
    this.run.log = { renders: [], sql: [], requests: [] };
    return log;
  }

  // Time

  async wait(ms = PAUSE_MS) {
    if (!this.isAhead) await this.run.wait(ms);
  }

  /** Makes all the moves, which are not awaited, before JavaScript hears of the first. */
  atOnce(moves, pause = PAUSE_MS) {
    this.isAhead = true;
    moves();
    this.isAhead = false;
    return this.wait(pause);
  }

  /** Delays all that comes from the 'disk', 'network' or 'keyboard'. Returns how to let it through. */
  hold(kind) {
    this.run.held.add(kind);
    return () => {
      this.run.held.delete(kind);
      return this.wait();
    };
  }

  // Fingers

  tap(name, pause = PAUSE_MS) {
    const { fireEvent } = loaded('@testing-library/react-native');
    const control = this.control(name);
    const { x: pageX, y: pageY } = pointOf(control, this.system.window);
    const fire = (type, nativeEvent) => {
      const event = { nativeEvent, timeStamp: performance.now() };
      this.run.post(() => void fireEvent(control, type, event));
    };
    if (control.type === 'TextInput') control.parent.instance.takeFocus();
    else if (control.type.endsWith('Switch'))
      fire('change', { value: !(control.props.on ?? control.props.value) });
    else if (this.keyboard.isUp && scrollViewTakesTap(control)) this.keyboard.field.blur();
    else fire('press', { pageX, pageY, timestamp: performance.now() });
    return this.wait(pause);
  }

  /** Holds a finger on one element, and carries it to a slot. */
  drag(name, toName, options = {}) {
    const to = pointOf(this.find(toName), this.system.window);
    return this.pan(this.find(name), () => to, { holdMs: 600, ...options });
  }

  swipe(name, { x = 0, y = 0, ...options }) {
    const to = (from) => ({ x: from.x + x, y: from.y + y });
    return this.pan(this.find(name), to, { holdMs: 0, ...options });
  }

  pullToRefresh() {
    const { isHiddenFromAccessibility } = loaded('@testing-library/react-native');
    const control = this.screen
      .UNSAFE_getAllByType(loaded('react-native').RefreshControl)
      .find((one) => !isHiddenFromAccessibility(one));
    this.run.post(() => void control.props.onRefresh());
    return this.wait();
  }

  /** Android's Back. With the keyboard up it only lowers that, and the field keeps the focus. */
  back() {
    if (this.keyboard.isUp) this.keyboard.hide();
    else this.run.emit('hardwareBackPress');
    return this.wait();
  }

  /** iOS's swipe from the left edge. RNSScreenStack.mm asks the stack's last screen, shown or not. */
  swipeBack() {
    const { props } = this.screen.UNSAFE_root.findAll(({ type }) =>
      /^RNS(Modal)?Screen$/.test(typeof type === 'string' && type),
    ).at(-1);
    if (props.stackPresentation === 'push' && props.gestureEnabled !== false) {
      const report = props.preventNativeDismiss
        ? props.onNativeDismissCancelled
        : props.onDismissed;
      this.run.post(() => void report({ nativeEvent: { dismissCount: 1 } }));
    }
    return this.wait();
  }

  // Keys

  async type(text) {
    for (const key of text) {
      this.keyboard.focused.pressKey(key);
      if (!this.isAhead) await this.wait(KEY_MS);
    }
  }

  /** Changes a field's whole text, as a paste or an autocorrection does. */
  replaceText(text, field = this.keyboard.focused) {
    field.edit(text);
    return this.wait(KEY_MS);
  }

  async fill(name, text) {
    await this.tap(name, 0);
    await this.replaceText(text);
  }

  pressReturn(pause = PAUSE_MS) {
    this.keyboard.focused.pressReturn();
    return this.wait(pause);
  }

  /** Android's TextView reports Enter as the key goes down, and again as it comes up in that view. */
  async pressHardwareEnter() {
    const field = this.keyboard.focused;
    await this.pressReturn(KEY_MS);
    const submits = field.props.submitBehavior !== 'newline';
    if (IS_ANDROID && submits && this.keyboard.field === field) field.pressReturn();
    await this.wait();
  }

  // The app's life

  /** Starts the app's JavaScript with no screen, as Android does for a notification. */
  start() {
    this.run = new AppRun(this.layout);
    installNativeSide(this.run, this);
    loaded('../../index');
  }

  /** Opens the app by its icon, a `url` or a `shortcut`, whether or not it is running. */
  async open({ url, shortcut } = {}) {
    const { system } = this;
    system.latestLink = url ?? system.latestLink;
    if (!this.run?.screen) system.launchedBy = { url, shortcut };
    else if (url) system.send('url', { url });
    if (this.run) {
      if (shortcut) system.send('onQuickAction', shortcut);
      system.setAppState('active');
    } else {
      system.appState = 'active';
      this.start();
    }
    // A run that has no screen yet hears that it is active before anything is mounted.
    await this.wait(0);
    this.run.show();
    await this.wait(2 * PAUSE_MS);
  }

  /** Goes to the home screen. */
  leave(pause = PAUSE_MS) {
    this.system.setAppState('background');
    return this.wait(pause);
  }

  /** Android ends the activity, which unmounts every screen and leaves JavaScript running. */
  async endActivity() {
    await this.leave();
    this.run.hide();
    await this.wait();
  }

  kill() {
    this.run?.kill();
    this.run = undefined;
  }

  restart() {
    this.kill();
    return this.open();
  }

  setConnected(isConnected) {
    this.system.setConnected(isConnected);
    return this.wait();
  }

  private async pan(element, destination, options) {
    const from = pointOf(element, this.system.window);
    const to = destination(from);
    const { down, rest, hasPanned } = panEvents(element, from, to, options);
    const isPressed = isControl(element) && keepsPress(element, from, to, hasPanned);
    for (const event of down) this.run.emit('onGestureHandlerStateChange', event);
    await this.wait(options.holdMs);
    for (const event of rest) {
      this.run.emit(
        event.oldState ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent',
        event,
      );
      await this.wait(FRAME_MS);
    }
    const { fireEvent } = loaded('@testing-library/react-native');
    if (isPressed) this.run.post(() => void fireEvent.press(element));
    await this.wait();
  }

  private missing(name) {
    throw new Error(`Nothing is named ${name}. The screen shows:\n${this.names().join(' | ')}`);
  }
}
