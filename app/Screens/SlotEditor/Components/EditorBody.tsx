import { useCallback, useState, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { SegmentPicker } from '@Components/SegmentPicker';
import { useEditor } from '@Hooks/useEditor';
import type { EditorView } from '@Stores/editorStore';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useScrollBack } from '../hooks/useScrollBack';
import { BodyHeight, useSteadyHeight } from '../hooks/useSteadyHeight';
import { useVisit } from '../hooks/useVisit';
import { useStyles } from '../styles';
import { EditorNotes } from './EditorNotes';
import { EditorTools } from './EditorTools';
import { EntryField } from './EntryField';
import { OfferRow } from './OfferRow';

function Segments() {
  const send = useEditor();
  const onPick = useCallback((id: string) => send({ type: 'pickSegment', id }), [send]);
  return <SegmentPicker selectedId={useVisit(({ values }) => values.segmentId)} onPick={onPick} />;
}

const hasNewsAtTop = (now: EditorView, before: EditorView) =>
  now.editor.lastVisitId !== before.editor.lastVisitId ||
  now.notice !== null ||
  now.problem !== null;

/** All between the field and the buttons. It scrolls when the keyboard leaves little room. */
function Options() {
  const styles = useStyles();
  const [choosingTask, setChoosingTask] = useState(false);
  return (
    <ScrollView
      {...useScrollBack(hasNewsAtTop)}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      <View style={styles.options} {...KEEPS_FOCUS}>
        <EditorNotes />
        <OfferRow choosingTask={choosingTask} onTaskChosen={() => setChoosingTask(false)} />
        <View style={styles.rule} />
        <Segments />
        <EditorTools choosingTask={choosingTask} onTask={() => setChoosingTask(!choosingTask)} />
      </View>
    </ScrollView>
  );
}

function Steady({ children }: PropsWithChildren) {
  const { height, style, onLayout } = useSteadyHeight();
  return (
    <View style={[useStyles().body, style]} onLayout={onLayout}>
      <BodyHeight value={height}>{children}</BodyHeight>
    </View>
  );
}

export function EditorBody() {
  return (
    <Steady>
      <EntryField />
      <Options />
    </Steady>
  );
}
