import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';

const NOTCH = {
  width: 104,
  height: 42,
  path: 'M0 0 C24 0 16 40 52 40 C88 40 80 0 104 0 V42 H0 Z',
};

/** The tab bar's ground: two wings and the dip between them, at any width. */
export function NotchedBar() {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.wing, styles.left]} />
      <View>
        <Svg width={NOTCH.width} height={NOTCH.height}>
          <Path d={NOTCH.path} fill={palette.bar} />
        </Svg>
        <View style={[styles.wing, styles.underNotch]} />
      </View>
      <View style={[styles.wing, styles.right]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Paper fills the dip and the corners, so that no scrap of what scrolls behind shows there.
  bar: { position: 'absolute', inset: 0, flexDirection: 'row', backgroundColor: palette.page },
  wing: { flex: 1, backgroundColor: palette.bar },
  // The parts overlap by a point, so that no seam shows at fractional widths.
  left: { borderTopLeftRadius: RADIUS.sheet, marginRight: -1 },
  right: { borderTopRightRadius: RADIUS.sheet, marginLeft: -1 },
  underNotch: { marginTop: -1 },
}));
