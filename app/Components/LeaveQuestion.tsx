import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { themedStyles } from '@Hooks/useTheme';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { AppText } from './AppText';
import { Button } from './Button';
import { shieldTap } from './TapShield';

/** Larger text would push the answers under a small phone's keyboard. */
const MOST_TEXT_SCALE = 1.4;

interface LeaveQuestionProps {
  question: string;
  /** Save would only lead back to the field and its error. */
  isInvalid?: boolean;
  onSave: () => void;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/**
 * Asks what to do with unsaved changes. Put it last in a view that fills the screen. It is no route
 * of its own, so the field beneath keeps its keyboard.
 */
export function LeaveQuestion(props: LeaveQuestionProps) {
  const { question, isInvalid, onSave, onDiscard, onKeepEditing } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    shieldTap();
    AccessibilityInfo.announceForAccessibility(question);
    return shieldTap;
  }, [question]);

  const answer = { maxTextScale: MOST_TEXT_SCALE, style: styles.answer };
  return (
    <View accessibilityViewIsModal style={[styles.scrim, { paddingTop: top }]} {...KEEPS_FOCUS}>
      <View role="alertdialog" aria-label={question} style={styles.card}>
        <AppText maxFontSizeMultiplier={MOST_TEXT_SCALE}>{question}</AppText>
        <View style={styles.answers}>
          <Button
            kind={isInvalid ? 'main' : 'plain'}
            label={COMMON.keepEditing}
            onPress={onKeepEditing}
            {...answer}
          />
          <Button kind="danger" label={COMMON.discard} onPress={onDiscard} {...answer} />
          <Button
            kind={isInvalid ? 'plain' : 'main'}
            label={COMMON.save}
            onPress={onSave}
            {...answer}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  card: {
    gap: SPACE.m,
    margin: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  answer: { flexGrow: 1 },
}));
