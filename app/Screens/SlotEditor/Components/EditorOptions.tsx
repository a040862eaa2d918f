import { useCallback, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SEGMENTS_A_ROW, SegmentPicker } from '@Components/SegmentPicker';
import { SPACE, TARGET } from '@Constants/Theme';
import { useSegments } from '@Hooks/useSegments';
import { KEEPS_FOCUS } from '@Utils/keepsFocus';
import { useEditorValue, type EditorPart } from '../hooks/useEditorValues';
import { useStyles } from '../styles';
import { EditorNotes } from './EditorNotes';
import { EditorTools } from './EditorTools';
import { SuggestionRow } from './SuggestionRow';
import { TaskLinks } from './TaskLinks';

function Segments({ session }: EditorPart) {
  const onPick = useCallback((id: string) => session.form.pickSegment(id), [session]);
  return <SegmentPicker selectedId={useEditorValue(session, 'segmentId')} onPick={onPick} />;
}

/** As tall as the suggestions, rule, segments and tools, so that the field stays where it is. */
function RoomForChoices() {
  const rows = 2 + Math.ceil(useSegments().length / SEGMENTS_A_ROW);
  return <View style={{ height: rows * TARGET + 3 * SPACE.xs + 1 }} />;
}

/** All between the field and the buttons. It scrolls when the keyboard leaves little room. */
export function EditorOptions({ session }: EditorPart) {
  const styles = useStyles();
  const [choosingTask, setChoosingTask] = useState(false);
  // The choices are most of the sheet. They follow a frame later, so the keyboard need not wait.
  const showsChoices = useDeferredValue(true, false);

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.scroller}>
      <View style={styles.options} {...KEEPS_FOCUS}>
        <EditorNotes session={session} />
        <TaskLinks
          session={session}
          choosing={choosingTask}
          onChosen={() => setChoosingTask(false)}
        />
        {showsChoices ? (
          <>
            {!choosingTask && <SuggestionRow session={session} />}
            <View style={styles.rule} />
            <Segments session={session} />
            <EditorTools
              session={session}
              choosingTask={choosingTask}
              onTask={() => setChoosingTask(!choosingTask)}
            />
          </>
        ) : (
          <RoomForChoices />
        )}
      </View>
    </ScrollView>
  );
}
