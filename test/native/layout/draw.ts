import { breakLines, heightOf, shape } from './text';

const BLUR = 'rgba(0, 0, 0, 0.6)';
const KEYBOARD = '#C9CCD3';

function tag(name, attributes, inside = '') {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name} ${given.map(([key, value]) => `${key}="${value}"`).join(' ')}>${inside}</${name}>`;
}

function outline({ width, height, style }, inset = 0) {
  const [a, b, c, d] = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'].map((corner) => {
    const radius = style[`border${corner}Radius`] ?? style.borderRadius ?? 0;
    return Math.max(0, Math.min(radius, width / 2, height / 2) - inset);
  });
  const [right, bottom] = [width - inset, height - inset];
  const turn = (radius, x, y) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return [
    `M${inset + a} ${inset} H${right - b} ${turn(b, 1, 1)} V${bottom - c} ${turn(c, -1, 1)}`,
    `H${inset + d} ${turn(d, -1, -1)} V${inset + a} ${turn(a, 1, -1)} Z`,
  ].join(' ');
}

function drawSurface(box) {
  const { width, height, style } = box;
  const fill = box.props.blurMethod ? BLUR : style.backgroundColor;
  const line = (d, stroke, thickness) =>
    thickness ? tag('path', { d, stroke, 'stroke-width': thickness, fill: 'none' }) : '';
  const sides = {
    Top: (half) => `M0 ${half} h${width}`,
    Bottom: (half) => `M0 ${height - half} h${width}`,
    Left: (half) => `M${half} 0 v${height}`,
    Right: (half) => `M${width - half} 0 v${height}`,
  };
  return [
    fill ? tag('path', { d: outline(box), fill }) : '',
    line(outline(box, style.borderWidth / 2), style.borderColor, style.borderWidth),
    ...Object.entries(sides).map(([side, path]) => {
      const thickness = style[`border${side}Width`];
      return line(path(thickness / 2), style[`border${side}Color`] ?? style.borderColor, thickness);
    }),
  ].join('');
}

function drawWord({ text, type, x }, left, top) {
  const { outlines, advances, unitsPerEm } = shape(text, type.family);
  const scale = type.size / unitsPerEm;
  let pen = left + x;
  const paths = outlines.map((d, index) => {
    const transform = `translate(${pen} ${top + type.baseline}) scale(${scale} ${-scale})`;
    pen += advances[index] * type.size;
    return tag('path', { d, transform });
  });
  return tag('g', { fill: type.colour }, paths.join(''));
}

/** As much of these lines as fits on one, before an ellipsis. */
function cutLine(lines, width) {
  const words = lines.flatMap((line) => line.words);
  const whole = words.map(({ text }) => text).join('');
  for (let end = whole.length; ; end--) {
    const [line] = breakLines([{ ...words[0], text: `${whole.slice(0, end)}…` }], Infinity);
    if (line.width <= width || end === 0) return line;
  }
}

/** A field shows the end of what was typed, where the caret is. */
function drawText(box) {
  const { style, lines, mostLines } = box;
  const isField = box.type === 'TextInput';
  const isTyped = isField && box.props.readText() !== '';
  const width = box.width - box.inset('LEFT') - box.inset('RIGHT');
  const spare = box.height - box.inset('TOP') - box.inset('BOTTOM') - heightOf(lines);
  const shown = isField ? lines : lines.slice(0, mostLines);
  if (shown.length < lines.length)
    shown[mostLines - 1] = cutLine(lines.slice(mostLines - 1), width);
  let top = box.inset('TOP');
  if (isField && !box.props.multiline) top += spare / 2;
  else if (isTyped) top += Math.min(0, spare);
  return shown
    .flatMap((line) => {
      const share =
        isTyped && line.width > width ? 1 : ({ center: 0.5, right: 1 }[style.textAlign] ?? 0);
      const left = box.inset('LEFT') + share * (width - line.width);
      top += line.height;
      return line.words.map((word) => drawWord(word, left, top - line.height));
    })
    .join('');
}

/** react-native-svg's views, whose colours are ARGB numbers. */
function drawShape({ type, props, children }) {
  const own = (name) => (props.propList?.includes(name) ? props[name] : undefined);
  const paint = (brush) =>
    brush === null
      ? 'none'
      : brush && `#${(brush.payload & 0xffffff).toString(16).padStart(6, '0')}`;
  const name = { RNSVGPath: 'path', RNSVGCircle: 'circle' }[type] ?? 'g';
  const attributes = {
    ...{ d: props.d, r: props.r, cx: props.cx, cy: props.cy },
    ...{ fill: paint(own('fill')), 'fill-opacity': own('fillOpacity') },
    ...{ stroke: paint(own('stroke')), 'stroke-width': own('strokeWidth') },
    transform: props.matrix ? `matrix(${props.matrix})` : undefined,
  };
  return tag(name, attributes, children.map(drawShape).join(''));
}

function transformOf({ left, top, width, height, style, parent }) {
  const moves = [style.transform ?? []]
    .flat()
    .map(({ translateX = 0, translateY = 0, rotate = 0 }) => {
      return `translate(${translateX} ${translateY}) rotate(${parseFloat(rotate)} ${width / 2} ${height / 2})`;
    });
  return [`translate(${left - parent.offset.x} ${top - parent.offset.y})`, ...moves].join(' ');
}

function drawBox(box) {
  const { type, props, style, width, height } = box;
  if (style.display === 'none' || props.activityState === 0) return '';
  const layers = [...box.children].sort((a, b) => (a.style.zIndex ?? 0) - (b.style.zIndex ?? 0));
  const inside = box.isText
    ? drawText(box)
    : type.startsWith('RNSVG')
      ? drawShape(box.view)
      : layers.map(drawBox).join('');
  // A nested picture clips what is in it.
  const clips = type === 'TextInput' || ['hidden', 'scroll'].includes(style.overflow);
  const y = style.borderTopWidth ?? 0;
  const within = height - y - (style.borderBottomWidth ?? 0);
  const clip = { y, width, height: within, viewBox: `0 ${y} ${width} ${within}` };
  const drawn = drawSurface(box) + (clips ? tag('svg', clip, inside) : inside);
  return tag('g', { transform: transformOf(box), opacity: style.opacity }, drawn);
}

/** The window as an SVG picture, with a grey block for the keyboard. */
export function draw({ root, window, keyboard }) {
  const { width, height, keyboardHeight } = window;
  const keys = tag('rect', { y: height - keyboardHeight, width, height, fill: KEYBOARD });
  const inside = root.children.map(drawBox).join('') + (keyboard.isUp ? keys : '');
  return tag('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, inside);
}
