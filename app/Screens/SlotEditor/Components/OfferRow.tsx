import { useDeferredValue } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { EDITOR } from '@Constants/Wording/editor';
import { useEditor, useEditorView } from '@Hooks/useEditor';
import { useScrollBack } from '../hooks/useScrollBack';
import { useVisit } from '../hooks/useVisit';
import { useStyles } from '../styles';
import { SpanRemark, WholeRunChip } from './SpanOffers';
import { Suggestions } from './Suggestions';
import { TaskLinks } from './TaskLinks';

/** Text that is longer is a note, which nothing completes, so it gets the suggestions' room. */
const LONGEST_PHRASE = 60;

function UndoNotice() {
  const styles = useStyles();
  const send = useEditor();
  const notice = useEditorView((view) => view.notice);
  if (!notice) return null;
  return (
    <>
      <AppText
        variant="small"
        ink="muted"
        aria-live="polite"
        numberOfLines={3}
        style={styles.remark}
      >
        {notice.text}
      </AppText>
      {notice.canRedo && (
        <Chip
          label={EDITOR.redo}
          icon="arrow-redo-outline"
          onPress={() => send({ type: 'redo' })}
        />
      )}
    </>
  );
}

const anyEvent = () => true;

interface OfferRowProps {
  choosingTask: boolean;
  onTaskChosen: () => void;
}

/** The one line under the field: what just happened or is about to, and then the chips. */
export function OfferRow({ choosingTask, onTaskChosen }: OfferRowProps) {
  const styles = useStyles();
  const hasNotice = useEditorView(({ notice }) => notice !== null);
  const isNote = useVisit(({ values }) => values.text.length > LONGEST_PHRASE);
  const isLinked = useVisit(({ values }) => values.taskId !== null);
  const isSaved = useVisit(({ saved }) => saved !== null);
  const choosingEnd = useVisit((visit) => visit.choosingEnd);
  // The field takes the keyboard first, and the chips follow while that rises.
  const hasOpened = useDeferredValue(useEditorView(({ editor }) => editor.visit !== null));

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={[styles.chips, (!isNote || choosingEnd) && styles.roomForChips]}
      {...useScrollBack(anyEvent)}
    >
      {hasNotice && <UndoNotice />}
      {!choosingTask && (choosingEnd ? <SpanRemark /> : isSaved && <WholeRunChip />)}
      {(choosingTask || isLinked) && <TaskLinks choosing={choosingTask} onChosen={onTaskChosen} />}
      {hasOpened && !choosingTask && !isNote && <Suggestions />}
    </ScrollView>
  );
}
