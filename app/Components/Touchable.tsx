import { StyleSheet } from 'react-native';
import { TARGET } from '@Constants/Theme';
import { Press, type PressProps } from './Primitives/Press';

export type TouchableProps = PressProps;

/** Anything that can be tapped: a button by default, and big enough for a thumb. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  return (
    <Press role={role} style={[styles.target, style, rest.disabled && styles.disabled]} {...rest} />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
