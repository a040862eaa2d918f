import { View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TARGET } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import type { ToastMessage } from '@Utils/toasts';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { shieldTap } from '../TapShield';
import { Touchable } from '../Touchable';

function Toast(props: MessageComponentProps) {
  const { message, type, undo } = props.message as ToastMessage;
  const styles = useStyles();
  const palette = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.toast, { marginTop: top + SPACE.xs }]} {...KEEPS_FOCUS}>
      {type === 'danger' && <Icon name="alert-circle-outline" colour={palette.onBar} />}
      <AppText
        variant="caption"
        colour={palette.onBar}
        numberOfLines={type === 'danger' ? undefined : 2}
        style={styles.message}
      >
        {message}
      </AppText>
      {undo && (
        <Touchable
          onPress={(event) => {
            shieldTap(event);
            hideMessage();
            undo();
          }}
          style={styles.undo}
        >
          <AppText colour={palette.onBarAccent}>{COMMON.undo}</AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label={COMMON.dismiss}
        colour={palette.onBarMuted}
        onPress={() => hideMessage()}
      />
    </View>
  );
}

// Unanimated, so that a new toast's Undo replaces the last one's at once.
export function Toasts() {
  return (
    <FlashMessage position="top" animated={false} hideOnPress={false} MessageComponent={Toast} />
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    minHeight: TARGET + SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.s,
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: palette.bar,
  },
  message: { flex: 1, padding: SPACE.xs },
  undo: { paddingHorizontal: SPACE.s },
}));
