import { FIRST_HOUR } from '@Core/slots';
import { ROW_HEIGHT } from './modules/views';

// react-native-gesture-handler's states.
const [UNDETERMINED, FAILED, BEGAN, CANCELLED, ACTIVE, END] = [0, 1, 2, 3, 4, 5];
const MOVES = 6;
const SLOP = 10;
/** A finger can move this far from the middle of a control and still press it. */
const PRESS_RETENTION = 50;

export function* selfAndAncestors(element) {
  for (let node = element; node; node = node.parent) yield node;
}

/** Where a slot of the grid is in the window. Anything else is just above the grid. */
export function pointOf(element, { width }) {
  const [, hour, slot] = /^(\d\d):00 slot ([AB])/.exec(element.props.accessibilityLabel) ?? [];
  if (!hour) return { x: width / 2, y: -ROW_HEIGHT };
  return { x: width * (slot === 'A' ? 0.35 : 0.95), y: (hour - FIRST_HOUR + 0.5) * ROW_HEIGHT };
}

/** With the keyboard up, a ScrollView takes the first tap to lower it, unless it is told not to. */
export const scrollViewTakesTap = (element) =>
  [...selfAndAncestors(element)].some(
    ({ type, props }) =>
      type === 'RCTScrollView' && (props.keyboardShouldPersistTaps ?? 'never') === 'never',
  );

/**
 * Whether the press under a finger outlives its movement. A view around it can take the touch, and
 * a pan that starts cancels it, though not in a modal on iOS (RNGestureHandlerManager.mm).
 */
export function keepsPress(element, from, to, hasPanned) {
  const views = [...selfAndAncestors(element)].filter(({ type }) => typeof type === 'string');
  if (hasPanned && !views.some(({ type }) => type === 'RNSModalScreen')) return false;
  const isTaken = (question, { x: pageX, y: pageY }) =>
    views.some(({ props }) => props[question]?.({ nativeEvent: { pageX, pageY } }));
  return (
    Math.hypot(to.x - from.x, to.y - from.y) <= PRESS_RETENTION &&
    !isTaken('onStartShouldSetResponderCapture', from) &&
    !isTaken('onMoveShouldSetResponderCapture', to)
  );
}

/** How far along the movement a pan starts, as PanGestureHandler.kt and RNPanHandler.m decide it. */
function activation({ config }, { x, y }, holdMs) {
  if (config.activateAfterLongPress) return holdMs >= config.activateAfterLongPress ? 0 : Infinity;
  const crossing = (kind) =>
    Math.min(
      ...Object.entries({ X: x, Y: y }).map(([axis, moved]) => {
        const limit = config[`${kind}Offset${axis}${moved < 0 ? 'Start' : 'End'}`];
        return limit === undefined ? Infinity : Math.abs(limit / moved);
      }),
    );
  const hasOffsets = Object.keys(config).some((key) => key.startsWith('activeOffset'));
  const at = hasOffsets ? crossing('active') : (config.minDist ?? SLOP) / Math.hypot(x, y);
  return at <= 1 && at < crossing('fail') ? at : Infinity;
}

/**
 * The gesture events of a finger that lands on `element` and moves in a straight line. Every pan
 * around the element begins, the first to start wins, and the others fail.
 */
export function panEvents(element, from, to, { holdMs, isCancelled }) {
  const moved = { x: to.x - from.x, y: to.y - from.y };
  const pans = [...selfAndAncestors(element)]
    .filter(({ type }) => type.name === 'GestureDetector')
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .filter((pan) => pan.handlerName === 'PanGestureHandler' && pan.config.enabled !== false);
  const starts = pans.map((pan) => activation(pan, moved, holdMs));
  const start = Math.min(...starts);
  const winner = start <= 1 ? pans[starts.indexOf(start)] : undefined;

  const event = ({ handlerTag }, part, state, oldState = undefined) => ({
    handlerTag,
    state,
    oldState,
    numberOfPointers: 1,
    x: from.x + moved.x * part,
    y: from.y + moved.y * part,
    absoluteX: from.x + moved.x * part,
    absoluteY: from.y + moved.y * part,
    translationX: moved.x * part,
    translationY: moved.y * part,
    velocityX: 0,
    velocityY: 0,
  });
  const down = pans.map((pan) => event(pan, 0, BEGAN, UNDETERMINED));
  const losses = pans.filter((pan) => pan !== winner).map((pan) => event(pan, 0, FAILED, BEGAN));
  if (!winner) return { down, rest: losses };
  const along = (move) => start + ((1 - start) * (move + 1)) / MOVES;
  return {
    down,
    hasPanned: true,
    rest: [
      ...losses,
      event(winner, start, ACTIVE, BEGAN),
      ...Array.from({ length: MOVES }, (_, move) => event(winner, along(move), ACTIVE)),
      event(winner, 1, isCancelled ? CANCELLED : END, ACTIVE),
    ],
  };
}
