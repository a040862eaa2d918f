import { TYPE } from '@Constants/Theme';
import { heightOf } from './text';

/** A difference of a point or less is rounding. */
const SLACK = 1;
/** Anything lower than this shows too little to be read or scrolled. */
const LEAST_SCROLL_VIEW = 32;
const LEAST_EMPTY_ROW = 32;

const isControl = ({ props }) => Boolean(props.onStartShouldSetResponder);
const hasWords = (box) => box.type === 'Text' && box.text.trim() !== '';
const isInFlow = ({ style }) => style.position !== 'absolute' && style.display !== 'none';

function nameOf(box) {
  const words = (one) =>
    one.label ?? one.text?.match(/.*\w.*/)?.[0] ?? one.children.map(words).find(Boolean);
  return `"${[...box.selfAndAncestors()].map(words).find(Boolean).slice(0, 40)}"`;
}

function isCollapsed(box) {
  if (box.scrolls) {
    const isTooSmall = (size) => box[size] + SLACK < Math.min(box.content[size], LEAST_SCROLL_VIEW);
    return isTooSmall('width') || isTooSmall('height');
  }
  return (hasWords(box) || isControl(box)) && Math.min(box.width, box.height) < SLACK;
}

/** A negative margin reaches out of the parent on purpose. */
function overflows(box, start, size) {
  const { parent, style } = box;
  if (!parent || !isInFlow(box)) return false;
  if (parent.scrolls && Boolean(parent.props.horizontal) === (size === 'width')) return false;
  const margins = Object.keys(style).filter((name) => name.startsWith('margin'));
  const reach = SLACK - Math.min(0, ...margins.map((name) => Number(style[name]) || 0));
  return box[start] < -reach || box[start] + box[size] > parent[size] + reach;
}

function isCut(box, mayBeCut) {
  if (!hasWords(box)) return false;
  const { lines, mostLines } = box;
  const room = box.height - box.inset('TOP') - box.inset('BOTTOM');
  if (heightOf(lines.slice(0, mostLines)) > room + SLACK) return true;
  const label = [...box.selfAndAncestors()].find(isControl)?.label;
  if (mayBeCut.some((words) => `${box.text} ${label}`.includes(words))) return false;
  return lines.length > mostLines || lines.some(({ splitsWord }) => splitsWord);
}

/** Yoga can size a wrapping row for more lines than it then gives it. */
function hasEmptyRow({ style, children, height }) {
  if (style.flexWrap !== 'wrap' || children.length === 0) return false;
  const bottom = Math.max(...children.map((child) => child.top + child.height));
  return height - bottom >= LEAST_EMPTY_ROW;
}

/** Yoga starts a lone child that grows and shrinks from nothing, so its row never wraps. */
function neverWraps({ style, children }) {
  const flexible = children.filter(
    (child) => isInFlow(child) && (child.style.flexGrow || child.style.flexShrink),
  );
  const { flexGrow, flexShrink } = flexible[0]?.style ?? {};
  return style.flexWrap === 'wrap' && flexible.length === 1 && flexGrow > 0 && flexShrink > 0;
}

/** Day's date, which is larger than any other text, sizes itself to its line. */
const keepsItsSize = (box) =>
  hasWords(box) &&
  box.props.allowFontScaling === false &&
  !box.props['aria-hidden'] &&
  box.style.lineHeight <= TYPE.title.lineHeight;

/** How much of a box is in sight, from 0 to 1: inside its scroll views, and clear of the keyboard. */
export function shareInSight(layout, box) {
  const clips = [...box.selfAndAncestors()]
    .filter(({ style }) => ['hidden', 'scroll'].includes(style.overflow))
    .map(({ frame }) => frame);
  const frames = [box.frame, layout.room, ...clips];
  function share(start, size) {
    const from = Math.max(...frames.map((frame) => frame[start]));
    const to = Math.min(...frames.map((frame) => frame[start] + frame[size]));
    return to - from < SLACK ? 0 : Math.min(1, (to - from + SLACK) / box[size]);
  }
  return share('x', 'width') * share('y', 'height');
}

/**
 * What is wrong with the screen in front. The `needed` boxes must be wholly in sight. Only a text
 * that holds one of `mayBeCut` may end in an ellipsis or have a word split.
 */
export function layoutFaults(layout, { needed = [], mayBeCut = [] }) {
  const checks = {
    'is collapsed': isCollapsed,
    'overflows sideways': (box) => overflows(box, 'left', 'width'),
    'overflows downwards': (box) => overflows(box, 'top', 'height'),
    'is cut': (box) => isCut(box, mayBeCut),
    'has an empty row': hasEmptyRow,
    'never wraps': neverWraps,
    'ignores the text size': (box) => layout.window.fontScale > 1 && keepsItsSize(box),
    'is out of sight': (box) => needed.includes(box) && shareInSight(layout, box) < 1,
  };
  const shown = new Set([...layout.shown(), ...needed]);
  const faults = [...shown].flatMap((box) =>
    Object.entries(checks).flatMap(([fault, has]) => (has(box) ? `${nameOf(box)} ${fault}` : [])),
  );
  return [...new Set(faults)];
}
