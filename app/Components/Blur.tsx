import { BlurTargetView, BlurView } from 'expo-blur';
import { createRef, type PropsWithChildren } from 'react';
import { type View, type ViewProps } from 'react-native';
import { themedStyles } from '@Hooks/useTheme';

// iOS blurs whatever lies behind. Android must be given a view, and one that the blur is not inside.
const target = createRef<View>();

/** Marks the screens that a `Blur` lies over. */
export function BlurTarget({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <BlurTargetView ref={target} style={styles.fill}>
      {children}
    </BlurTargetView>
  );
}

/** A dialog's backdrop. Before Android 12, where blurring is slow, it is a plain tint. */
export function Blur(props: ViewProps) {
  return (
    <BlurView
      tint="dark"
      intensity={40}
      blurMethod="dimezisBlurViewSdk31Plus"
      blurTarget={target}
      {...props}
    />
  );
}

const useStyles = themedStyles(() => ({ fill: { flex: 1 } }));
