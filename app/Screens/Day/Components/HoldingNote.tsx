import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Note } from '@Components/Note';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { DAY } from '@Constants/Wording/day';
import { letGo, useGridStore } from '@Stores/gridStore';
import { abridge } from '@Utils/abridge';
import { useStyles } from '../styles';

const SHOWN_LENGTH = 24;

/** Says what the next tap will place. It lies over the title, so that the grid does not shift. */
export function HoldingNote() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const text = useGridStore(({ held, dragging }) => (dragging ? undefined : held?.text));
  const message = text && DAY.tapToMove(abridge(text, SHOWN_LENGTH));

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="status" style={[styles.holding, { top: top + SPACE.xs }]}>
      <Note
        icon="hand-left-outline"
        text={message}
        action={{ label: COMMON.cancel, onPress: letGo }}
      />
    </View>
  );
}
