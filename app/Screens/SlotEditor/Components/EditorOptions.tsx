import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SegmentPicker } from '@Components/SegmentPicker';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useEditorValue, type EditorPart } from '../hooks/useEditorValues';
import { useStyles } from '../styles';
import { AfterField } from './AfterField';
import { EditorNotes } from './EditorNotes';
import { EditorTools } from './EditorTools';
import { SuggestionRow } from './SuggestionRow';
import { TaskLinks } from './TaskLinks';

function Segments({ session }: EditorPart) {
  const onPick = useCallback((id: string) => session.form.pickSegment(id), [session]);
  return <SegmentPicker selectedId={useEditorValue(session, 'segmentId')} onPick={onPick} />;
}

/** All between the field and the buttons. It scrolls when the keyboard leaves little room. */
export function EditorOptions({ session }: EditorPart) {
  const styles = useStyles();
  const [choosingTask, setChoosingTask] = useState(false);
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.scroller}>
      <View style={styles.options} {...KEEPS_FOCUS}>
        <EditorNotes session={session} />
        {!choosingTask && <TaskLinks session={session} />}
        <AfterField>
          {choosingTask ? (
            <TaskLinks session={session} choosing onChosen={() => setChoosingTask(false)} />
          ) : (
            <SuggestionRow session={session} />
          )}
          <View style={styles.rule} />
          <Segments session={session} />
          <EditorTools
            session={session}
            choosingTask={choosingTask}
            onTask={() => setChoosingTask(!choosingTask)}
          />
        </AfterField>
      </View>
    </ScrollView>
  );
}
