import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { SheetGrip } from '@Components/Sheet';
import { Touchable } from '@Components/Touchable';
import { COMMON } from '@Constants/Wording/common';
import { EDITOR } from '@Constants/Wording/editor';
import { hasEdit } from '@Core/editor/history';
import { useEditor, useEditorView } from '@Hooks/useEditor';
import { useClockStore } from '@Stores/clockStore';
import { spanLabel } from '@Utils/changeLabels';
import { dayLabel } from '@Utils/dateLabels';
import { useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { nameInHistory } from '../sheetWording';
import { useStyles } from '../styles';
import { Later } from './Later';
import { SlotSwitch } from './SlotSwitch';

function When() {
  const styles = useStyles();
  const { heading, oneLine, wrapsHeader } = useSizes();
  const today = useClockStore((clock) => clock.today);
  const span = useSheet(({ edit }) => edit.span);
  return (
    <View style={[styles.when, wrapsHeader && styles.ownRow]}>
      <AppText variant={heading} role="heading" aria-live="polite" {...oneLine}>
        {spanLabel(span)}
      </AppText>
      <AppText variant="small" ink="muted" {...oneLine}>
        {dayLabel(span.date, today, true)}
        {span.hours > 1 && heading === 'heading' && ` · ${EDITOR.hours(span.hours)}`}
      </AppText>
    </View>
  );
}

function UndoButton() {
  const send = useEditor();
  const { oneLine } = useSizes();
  const name = useEditorView(({ editor: { visit, done }, sheet }) =>
    nameInHistory(hasEdit(visit) ? visit : done.at(-1), sheet?.visit),
  );
  return (
    <Touchable
      aria-label={[COMMON.undo, name].filter(Boolean).join(' ')}
      disabled={name === undefined}
      style={useStyles().undo}
      onPress={() => send({ type: 'undo' })}
    >
      <AppText variant="caption" ink="accentText" {...oneLine}>
        {COMMON.undo}
      </AppText>
      {name !== undefined && (
        <AppText variant="small" ink="muted" {...oneLine}>
          {name}
        </AppText>
      )}
    </Touchable>
  );
}

/** Its place is kept, so that Undo never moves. */
function RedoButton() {
  const styles = useStyles();
  const send = useEditor();
  const { oneLine } = useSizes();
  const name = useEditorView(({ editor, sheet }) =>
    nameInHistory(editor.undone.at(-1), sheet?.visit),
  );
  if (name === undefined) return <View style={styles.redo} />;
  return (
    <Touchable
      aria-label={`${COMMON.redo} ${name}`}
      style={styles.redo}
      onPress={() => send({ type: 'redo' })}
    >
      <AppText variant="caption" ink="accentText" {...oneLine}>
        {COMMON.redo}
      </AppText>
    </Touchable>
  );
}

export function EditorHeader() {
  const styles = useStyles();
  const { heights, wrapsHeader } = useSizes();
  return (
    <SheetGrip style={[styles.row, wrapsHeader && styles.wraps, { height: heights.header }]}>
      <When />
      <Later>
        <RedoButton />
        <UndoButton />
        <SlotSwitch />
      </Later>
    </SheetGrip>
  );
}
