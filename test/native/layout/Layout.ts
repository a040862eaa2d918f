import { loaded } from '../AppRun';
import { Box } from './Box';

const { Yoga } = globalThis.layoutTools;

/** The test renderer's record of the first native view at or under a React fiber. */
const viewOf = (fiber) => (typeof fiber.type === 'string' ? fiber.stateNode : viewOf(fiber.child));

const isCovered = ({ type, props }) =>
  type.startsWith('RNS') && (props.activityState === 0 || props['aria-hidden']);

/**
 * Lays the app's native views out with Yoga, and answers as the native side does: with layout and
 * scroll events, and to `measure` and `scrollTo`. Nothing scrolls unless the app or a test asks.
 */
export class Layout {
  /** Called after each of React's commits. */
  onCommit = undefined;
  readonly root: Box;
  private config = Yoga.Config.create();
  private boxes = new Map();
  /** The last event of each kind that each box has been sent. */
  private sent = new WeakMap();
  private container;
  private run;
  private laidOutFor;

  constructor(
    readonly window,
    readonly keyboard,
  ) {
    // As YogaLayoutableShadowNode.cpp sets it up.
    this.config.setErrata(Yoga.ERRATA_ALL);
    this.config.setPointScaleFactor(window.scale);
    this.root = new Box({ type: 'Window', props: {} }, this.config, window);
  }

  /** The part of the window that the system's bars and the keyboard leave. */
  get room() {
    const { width, height, insets, keyboardHeight } = this.window;
    const covered = this.keyboard.isUp ? keyboardHeight : insets.bottom;
    return { x: 0, y: insets.top, width, height: height - insets.top - covered };
  }

  /** The box of a component, or of an element that `phone.find` or `phone.control` gave. */
  boxOf(element) {
    const view = viewOf(element._fiber ?? element._reactInternals);
    // An effect can measure before React has reported the commit that it belongs to.
    this.container = view.rootContainerInstance;
    this.update();
    return this.boxes.get(view);
  }

  /** The boxes of the screen in front, from the outside in. */
  *shown(box = this.root) {
    if (box.style.display === 'none' || box.style.opacity === 0 || isCovered(box)) return;
    yield box;
    for (const child of box.children) yield* this.shown(child);
  }

  scroll(box, { x = 0, y = 0 }) {
    box.offset = { x, y };
    this.update();
  }

  noteCommit(container) {
    this.container = container;
    this.laidOutFor = undefined;
    this.onCommit?.();
  }

  /** Lays out again if React, the keyboard or a key has changed anything. */
  catchUp() {
    if (this.container && this.laidOutFor !== this.keyboardState()) this.update();
  }

  attach(run) {
    this.run = run;
    const { width, height, insets } = this.window;
    const { initialWindowMetrics } = loaded('react-native-safe-area-context');
    Object.assign(initialWindowMetrics, { insets, frame: { x: 0, y: 0, width, height } });

    const layout = this;
    const boxOf = (component) => this.boxOf(component);
    const { View, ScrollView } = loaded('react-native');
    Object.assign(View.prototype, {
      measure(report) {
        const { left, top, frame } = boxOf(this);
        report(left, top, frame.width, frame.height, frame.x, frame.y);
      },
      measureInWindow(report) {
        report(...Object.values(boxOf(this).frame));
      },
      measureLayout(ancestor, report) {
        const box = boxOf(this);
        const chain = [...box.selfAndAncestors()];
        const within = viewOf(ancestor._reactInternals);
        const steps = chain.slice(
          0,
          chain.findIndex(({ view }) => view === within),
        );
        const sum = (side) => steps.reduce((total, step) => total + step[side], 0);
        report(sum('left'), sum('top'), box.width, box.height);
      },
    });
    Object.assign(ScrollView.prototype, {
      scrollTo(offset) {
        layout.scroll(boxOf(this), offset);
      },
      scrollToEnd() {
        layout.scroll(boxOf(this), { x: Infinity, y: Infinity });
      },
    });
  }

  /** Brings every box up to date, and queues the events for whatever has changed. */
  update() {
    this.laidOutFor = this.keyboardState();
    const before = this.boxes;
    this.boxes = new Map();
    const adopt = (parent, views) =>
      parent.setChildren(
        views.map((view) => {
          const box = before.get(view) ?? new Box(view, this.config, this.window);
          this.boxes.set(view, box);
          box.parent = parent;
          box.update(this.nativeStyle(box));
          if (!box.isText && !box.type.startsWith('RNSVG')) adopt(box, view.children);
          return box;
        }),
      );
    adopt(this.root, this.container.children);
    for (const [view, box] of before) if (!this.boxes.has(view)) box.node.free();

    this.root.node.calculateLayout(this.window.width, this.window.height);
    this.root.readLayout();
    for (const box of this.boxes.values()) this.report(box);
  }

  private keyboardState() {
    return `${this.keyboard.isUp} ${this.keyboard.field?.text}`;
  }

  /** The padding is worked out as react-native-keyboard-controller's `KeyboardAvoidingView` does. */
  private nativeStyle({ view, props }) {
    if (view.isHidden) return { display: 'none' };
    if (props.behavior !== 'padding' || !this.keyboard.isUp) return undefined;
    return { paddingBottom: this.window.keyboardHeight + props.keyboardVerticalOffset };
  }

  private report(box) {
    const { left: x, top: y, width, height } = box;
    this.send(box, 'onLayout', { nativeEvent: { layout: { x, y, width, height } } });
    if (!box.scrolls) return;

    const contentSize = { width: box.content.width, height: box.content.height };
    const within = (offset, spare) => Math.max(0, Math.min(offset, spare));
    box.offset = {
      x: within(box.offset.x, contentSize.width - width),
      y: within(box.offset.y, contentSize.height - height),
    };
    this.send(box, 'onContentSizeChange', contentSize.width, contentSize.height);
    const { x: sentX = 0, y: sentY = 0 } = box.sentOffset ?? {};
    if (sentX === box.offset.x && sentY === box.offset.y) return;
    box.sentOffset = box.offset;
    const layoutMeasurement = { width, height };
    const nativeEvent = { contentOffset: box.offset, contentSize, layoutMeasurement };
    this.send(box, 'onScroll', { nativeEvent, timeStamp: performance.now() });
  }

  private send(box, name, ...values) {
    if (!box.props[name]) return;
    const sent = this.sent.get(box) ?? {};
    const described = JSON.stringify(values);
    if (sent[name] === described) return;
    this.sent.set(box, { ...sent, [name]: described });
    this.run.post(() => void (this.boxes.has(box.view) && box.props[name]?.(...values)));
  }
}
