import { IS_ANDROID } from '../modules/System';
import { breakLines, heightOf, typeOf } from './text';
import { setYogaStyle } from './yogaStyle';

const { Yoga } = globalThis.layoutTools;

/** Rounding to pixels can leave a text this much narrower than it asked to be. */
const ROUNDING = 0.5;

const SWITCH = { backgroundColor: 'grey', borderRadius: 14 };

/** What React Native and its libraries give these views, and their Jest stand-ins leave out. */
const NATIVE_STYLES = {
  ActivityIndicator: { width: 20, height: 20 },
  AndroidSwitch: { ...SWITCH, width: 47, height: 27 },
  KeyboardProvider: { flex: 1 },
  RCTRefreshControl: { display: 'none' },
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
  RCTSwitch: { ...SWITCH, width: 63, height: 28 },
};

const flatten = (style) => Object.assign({}, ...[style].flat(Infinity));

/** One native view: its Yoga node and, once that is laid out, its place within its parent. */
export class Box {
  parent?: Box;
  children: Box[] = [];
  style = {};
  /** The words of a text or a field, as `[{ text, type }]`. */
  spans;
  left = 0;
  top = 0;
  width = 0;
  height = 0;
  /** How far a scroll view has scrolled. */
  offset = { x: 0, y: 0 };
  readonly node;
  private sources = [];
  private described = '';

  /** `view` is the test renderer's record of the view. */
  constructor(
    readonly view,
    config,
    private window,
  ) {
    this.node = Yoga.Node.create(config);
    if (this.isText) this.node.setMeasureFunc((...limits) => this.measure(...limits));
  }

  get type() {
    return this.view.type;
  }

  get props() {
    return this.view.props;
  }

  get isText() {
    return this.type === 'Text' || this.type === 'TextInput';
  }

  get scrolls() {
    return this.type === 'RCTScrollView';
  }

  /** The view that a scroll view moves. */
  get content() {
    return this.children.at(-1);
  }

  get text() {
    return this.spans?.map(({ text }) => text).join('');
  }

  get label() {
    return this.props['aria-label'] ?? this.props.accessibilityLabel;
  }

  get role() {
    return this.props.role ?? this.props.accessibilityRole;
  }

  /** Where it is in the window. */
  get frame() {
    const { parent, left, top, width, height } = this;
    const { x = 0, y = 0 } = parent?.frame ?? {};
    const offset = parent?.offset ?? this.offset;
    return { x: x + left - offset.x, y: y + top - offset.y, width, height };
  }

  /** A text's border and padding on one side: 'TOP', 'RIGHT', 'BOTTOM' or 'LEFT'. */
  inset(side) {
    const edge = Yoga[`EDGE_${side}`];
    return this.node.getComputedPadding(edge) + this.node.getComputedBorder(edge);
  }

  /** Every line that a text needs at its width, shown or not. */
  get lines() {
    return this.linesIn(this.width - this.inset('LEFT') - this.inset('RIGHT') + ROUNDING);
  }

  get mostLines() {
    const isLimited = this.type === 'Text' || IS_ANDROID || this.props.multiline;
    return (isLimited && this.props.numberOfLines) || Infinity;
  }

  *selfAndAncestors() {
    for (let box = this; box; box = box.parent) yield box;
  }

  /** Takes up the view's latest props. `extra` is any style that the native side adds. */
  update(extra) {
    const { props, parent } = this;
    const isContent = parent?.scrolls && this.type === 'View';
    const sources = [props, isContent && parent.props, JSON.stringify(extra), props.readText?.()];
    if (sources.every((source, index) => source === this.sources[index])) return;
    this.sources = sources;

    const isRow = (this.scrolls && props.horizontal) || (isContent && parent.props.horizontal);
    this.style = flatten([
      NATIVE_STYLES[this.type],
      isRow && { flexDirection: 'row' },
      isContent ? parent.props.contentContainerStyle : props.style,
      extra,
    ]);
    if (this.isText) this.spans = this.spansOf(this.view, this.style, props);

    const plain = Object.entries(this.style).filter(([, value]) => typeof value !== 'object');
    const described = JSON.stringify([plain, this.spans, props.numberOfLines]);
    if (described === this.described) return;
    this.described = described;
    setYogaStyle(this.node, this.style);
    if (this.isText) this.node.markDirty();
  }

  setChildren(children) {
    const isSame = (child, index) => child === this.children[index];
    if (children.length === this.children.length && children.every(isSame)) return;
    for (const child of this.children) this.node.removeChild(child.node);
    children.forEach((child, index) => this.node.insertChild(child.node, index));
    this.children = children;
  }

  /** Reads back what Yoga has worked out, here and below. */
  readLayout() {
    if (!this.node.hasNewLayout()) return;
    this.node.markLayoutSeen();
    const { left, top, width, height } = this.node.getComputedLayout();
    Object.assign(this, { left, top, width, height });
    for (const child of this.children) child.readLayout();
  }

  private spansOf(view, style, props) {
    const type = typeOf(style, props, this.window.fontScale);
    if (view.type === 'TextInput') {
      const typed = props.readText();
      const colour = typed ? type.colour : props.placeholderTextColor;
      return [{ text: typed || (props.placeholder ?? ''), type: { ...type, colour } }];
    }
    if (view.children.length === 0) return [{ text: '', type }];
    return view.children.flatMap((child) =>
      child.tag === 'TEXT'
        ? { text: child.text, type }
        : this.spansOf(child, flatten([style, child.props.style]), { ...props, ...child.props }),
    );
  }

  private linesIn(room) {
    const wraps = this.type === 'Text' || this.props.multiline;
    return breakLines(this.spans, wraps ? room : Infinity);
  }

  /** As in RCTTextLayoutManager.mm and TextLayoutManager.kt, text that wraps takes all the width. */
  private measure(width, widthMode, height, heightMode) {
    const limit = (size, mode) => (mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : size);
    const room = limit(width, widthMode);
    const unwrapped = Math.max(...this.linesIn(Infinity).map((line) => line.width));
    const needed = heightOf(this.linesIn(room + ROUNDING).slice(0, this.mostLines));
    const { scale } = this.window;
    return {
      width: Math.min(room, Math.ceil(unwrapped * scale) / scale),
      height: Math.min(limit(height, heightMode), Math.ceil(needed * scale) / scale),
    };
  }
}
