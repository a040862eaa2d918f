import { useIsFocused, useRoute } from '@react-navigation/native';
import { useDeferredValue, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useStore } from 'zustand';
import { RADIUS, SPACE, TARGET, TOAST_HEIGHT } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { latestToast, withdrawToast, type ToastMessage } from '@Utils/toasts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { shieldTap } from './TapShield';
import { Touchable } from './Touchable';

// By default the library lays its message over the screen.
const IN_THE_LAYOUT = { position: 'relative', top: 0 };

function ToastBar(props: MessageComponentProps) {
  const { toast } = props.message as typeof props.message & { toast: ToastMessage };
  const { message, isFailure, undo, redo } = toast;
  const styles = useStyles();
  const palette = useTheme();

  function close(run?: () => void) {
    withdrawToast(toast);
    run?.();
    if (!latestToast.getState()) shieldTap();
  }

  const action = (label: string, run?: () => void) => (
    <Touchable disabled={!run} onPress={() => close(run)} style={[styles.action, styles.word]}>
      <AppText colour={palette.onBarAccent}>{label}</AppText>
    </Touchable>
  );

  return (
    <View role="status" style={styles.toast} {...KEEPS_FOCUS}>
      {isFailure && <Icon name="alert-circle-outline" colour={palette.onBar} />}
      <AppText variant="caption" colour={palette.onBar} style={styles.message}>
        {message}
      </AppText>
      {redo && action(COMMON.redo, redo)}
      {(undo ?? redo) && action(COMMON.undo, undo)}
      <IconButton
        icon="close"
        label={COMMON.dismiss}
        colour={palette.onBarMuted}
        style={styles.action}
        onPress={() => close()}
      />
    </View>
  );
}

/** The latest toast. It takes room where it is put, so that it covers no header, tab or button. */
export function Toast() {
  const toast = useStore(latestToast);
  const flash = useRef<FlashMessage>(null);

  useLayoutEffect(() => {
    if (!toast) return;
    const duration = toast.until - Date.now();
    const shown = { message: toast.message, toast, duration, onHide: () => withdrawToast(toast) };
    if (duration > 0) flash.current?.showMessage(shown);
  }, [toast]);

  return (
    toast && (
      <FlashMessage
        ref={flash}
        // Each has a timer of its own, which then cannot hide the next.
        key={toast.until}
        canRegisterAsDefault={false}
        position={IN_THE_LAYOUT}
        animated={false}
        hideOnPress={false}
        MessageComponent={ToastBar}
      />
    )
  );
}

/** The toast, while this screen is in front. The Slot editor has its own Undo, and shows none. */
export function ScreenToast() {
  const { name } = useRoute();
  const isInFront = useIsFocused();
  // A screen that comes back is painted first, and its toast just after.
  return useDeferredValue(isInFront) && isInFront && name !== 'SlotEditor' && <Toast />;
}

const useStyles = themedStyles((palette) => ({
  toast: {
    minHeight: TOAST_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.m,
    marginBottom: SPACE.s,
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: palette.bar,
  },
  message: { flex: 1, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.s },
  // At the foot, they stay under the finger when the message grows.
  action: { alignSelf: 'flex-end', marginBottom: (TOAST_HEIGHT - TARGET) / 2 },
  word: { paddingHorizontal: SPACE.s },
}));
