import { View } from 'react-native';
import { Note } from '@Components/Note';
import { VersionsCard } from '@Components/VersionsCard';
import { SYNC } from '@Constants/Wording/sync';
import { conflictAt } from '@Core/conflicts';
import { useEditor, useEditorView } from '@Hooks/useEditor';
import { spanLabel } from '@Utils/changeLabels';
import { useStyles } from '../styles';

/** A failure, and the versions to choose from if this slot is in conflict. */
export function EditorNotes() {
  const styles = useStyles();
  const send = useEditor();
  const problem = useEditorView((view) => view.problem);
  const sheet = useEditorView(
    ({ sheet }) => sheet && conflictAt(sheet.slots, sheet.visit.at) && sheet,
  );
  const conflict = sheet && conflictAt(sheet.slots, sheet.visit.at);
  if (problem === undefined && !conflict) return null;

  return (
    <View style={styles.notes}>
      {problem !== undefined && <Note isError icon="alert-circle-outline" text={problem} />}
      {conflict && (
        <VersionsCard
          title={SYNC.chooseFor(spanLabel(conflict))}
          versions={conflict.versions}
          onKeep={(text) => send({ type: 'keepVersion', conflict, text })}
        />
      )}
    </View>
  );
}
