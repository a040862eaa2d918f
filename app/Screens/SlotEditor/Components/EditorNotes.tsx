import { View } from 'react-native';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { slotAt } from '@Core/day';
import { useEditor, useEditorView } from '@Hooks/useEditor';
import { useSheet } from '../hooks/useSheet';
import { useStyles } from '../styles';

/** A failure, and the versions of this slot that lost a conflict. */
export function EditorNotes() {
  const styles = useStyles();
  const send = useEditor();
  const problem = useEditorView((view) => view.problem);
  const { otherTexts, otherSegments } = useSheet(({ at }, slots) => slotAt(slots, at));
  if (problem === undefined && otherTexts.length === 0) return null;

  const segments = new Map(Object.entries(otherSegments ?? {}));
  return (
    <View style={styles.notes}>
      {problem !== undefined && <Note isError icon="alert-circle-outline" text={problem} />}
      <OtherTexts
        texts={otherTexts}
        onUse={(text) =>
          send({ type: 'useWords', words: { text, segmentId: segments.get(text) ?? null } })
        }
      />
    </View>
  );
}
