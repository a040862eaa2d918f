const { Yoga } = globalThis.layoutTools;

const capitalised = (name) => name[0].toUpperCase() + name.slice(1);

const VALUES = [
  ...['width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight', 'aspectRatio'],
  ...['flex', 'flexGrow', 'flexShrink', 'flexBasis'],
];

/** For each style that takes a keyword: Yoga's setter, and how its constants begin. */
const KEYWORDS = {
  alignContent: ['setAlignContent', 'ALIGN'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  boxSizing: ['setBoxSizing', 'BOX_SIZING'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
};

const SIDES = ['Top', 'Right', 'Bottom', 'Left', 'Start', 'End'];
const GAPS = { gap: Yoga.GUTTER_ALL, rowGap: Yoga.GUTTER_ROW, columnGap: Yoga.GUTTER_COLUMN };

const setters = {};
for (const name of VALUES) setters[name] = (node, value) => node[`set${capitalised(name)}`](value);
for (const [name, [setter, prefix]] of Object.entries(KEYWORDS)) {
  const constant = (value) => value.replace('nowrap', 'no-wrap').replace('-', '_').toUpperCase();
  setters[name] = (node, value) => node[setter](Yoga[`${prefix}_${constant(value)}`]);
}
for (const [name, gutter] of Object.entries(GAPS)) {
  setters[name] = (node, value) => node.setGap(gutter, value);
}
for (const side of ['', 'Horizontal', 'Vertical', ...SIDES]) {
  const edge = Yoga[`EDGE_${side.toUpperCase() || 'ALL'}`];
  setters[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  setters[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  setters[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  setters[side.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
}

const UNSTYLED = Yoga.Node.create();

/** Gives a Yoga node the part of a flattened React Native style that affects layout. */
export function setYogaStyle(node, style) {
  node.copyStyle(UNSTYLED);
  for (const [name, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) setters[name]?.(node, value);
  }
}
