import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON } from '@Constants/Wording/common';

/** The area around a sheet or dialog, which closes it. */
export function Backdrop(props: { onPress: () => void; style: StyleProp<ViewStyle> }) {
  return <Pressable role="button" aria-label={COMMON.close} {...props} />;
}
