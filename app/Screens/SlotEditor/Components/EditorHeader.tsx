import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { COMMON } from '@Constants/Wording/common';
import { EDITOR } from '@Constants/Wording/editor';
import { useEditor, useEditorView } from '@Hooks/useEditor';
import { useTheme } from '@Hooks/useTheme';
import { useClockStore } from '@Stores/clockStore';
import { spanLabel } from '@Utils/changeLabels';
import { dayLabel } from '@Utils/dateLabels';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useVisit } from '../hooks/useVisit';
import { PINNED_LINE, PINNED_TEXT_SCALE, useStyles } from '../styles';
import { HourStrip } from './HourStrip';
import { SlotSwitch } from './SlotSwitch';

const NARROW_SCREEN = 380;
/** The room that "09:00–10:00" needs, at each size of type. */
const HOURS_WIDTH = { body: 98, heading: 118 };

function When() {
  const { width, fontScale } = useWindowDimensions();
  const today = useClockStore((clock) => clock.today);
  const span = useVisit((visit) => visit.span);
  const isNarrow = width < NARROW_SCREEN;
  const variant = isNarrow ? 'body' : 'heading';
  // With large text the controls go below, since the hours must never be cut.
  const flexBasis = HOURS_WIDTH[variant] * Math.min(fontScale, PINNED_TEXT_SCALE);
  return (
    <View style={[useStyles().when, { flexBasis }]}>
      <AppText variant={variant} role="heading" aria-live="polite" {...PINNED_LINE}>
        {spanLabel(span)}
      </AppText>
      <AppText variant="small" ink="muted" {...PINNED_LINE}>
        {dayLabel(span.date, today, isNarrow)}
        {span.hours > 1 && !isNarrow && ` · ${EDITOR.hours(span.hours)}`}
      </AppText>
    </View>
  );
}

function UntilButton() {
  const styles = useStyles();
  const palette = useTheme();
  const send = useEditor();
  const isOn = useVisit((visit) => visit.choosingEnd);
  return (
    <Touchable
      aria-label={EDITOR.until}
      aria-expanded={isOn}
      style={[styles.until, isOn && styles.chosen]}
      onPress={() => send({ type: 'toggleUntil' })}
    >
      <AppText variant="caption" colour={isOn ? palette.onAccent : palette.ink} {...PINNED_LINE}>
        {EDITOR.until}
      </AppText>
    </Touchable>
  );
}

function UndoButton() {
  const send = useEditor();
  const isSpent = useEditorView(({ editor }) => editor.done.length === 0);
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={COMMON.undo}
      disabled={isSpent}
      onPress={() => send({ type: 'undo' })}
    />
  );
}

export function EditorHeader() {
  const styles = useStyles();
  return (
    <View {...KEEPS_FOCUS}>
      <View style={styles.header}>
        <When />
        <View style={styles.controls}>
          <UntilButton />
          <UndoButton />
          <SlotSwitch />
        </View>
      </View>
      <HourStrip />
    </View>
  );
}
