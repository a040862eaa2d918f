import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { shieldTap } from '@Components/TapShield';
import { COMMON } from '@Constants/Wording/common';
import { DAY } from '@Constants/Wording/day';
import { letGo, type Held } from '@Stores/gridStore';
import { abridge } from '@Utils/abridge';
import { MOST_HEADER_SCALE, useStyles } from '../styles';

const SHOWN_LENGTH = 16;

/** Says what the next tap will place. */
export function HoldingNote({ held }: { held: Held }) {
  const styles = useStyles();
  const text = abridge(held.text, SHOWN_LENGTH);
  const message = held.from ? DAY.tapToMove(text, held.from.hours) : DAY.tapToPlace(text);

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role="status" style={styles.holding}>
      <Icon name="hand-left-outline" size={18} />
      <AppText variant="caption" maxFontSizeMultiplier={MOST_HEADER_SCALE} style={styles.fills}>
        {message}
      </AppText>
      <Button
        kind="link"
        label={COMMON.cancel}
        maxTextScale={MOST_HEADER_SCALE}
        onPress={() => {
          shieldTap();
          letGo();
        }}
      />
    </View>
  );
}
