import { COMMON } from '@Constants/Wording/common';
import { Press, type PressProps } from './Primitives/Press';

/** The area around a sheet or dialog, which closes it. */
export function Backdrop(props: Pick<PressProps, 'onPress' | 'style'>) {
  return <Press role="button" aria-label={COMMON.close} {...props} />;
}
