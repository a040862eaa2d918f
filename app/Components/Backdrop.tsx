import { Pressable, type PressableProps } from 'react-native';
import { COMMON } from '@Constants/Wording/common';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';

/** The area around a sheet or dialog, which closes it. */
export function Backdrop(props: Pick<PressableProps, 'onPress' | 'style' | 'aria-label'>) {
  return <Pressable role="button" aria-label={COMMON.close} {...KEEPS_FOCUS} {...props} />;
}
