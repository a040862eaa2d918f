import { useNavigation } from '@react-navigation/native';
import { Note } from '@Components/Note';
import { ROUTINES } from '@Constants/Wording/routines';
import { useDiaryQuery } from '@Hooks/useDiaryQuery';
import { listRoutineDrafts } from '@Services/routines/routineForm';
import { abridge } from '@Utils/abridge';

const QUOTED_LENGTH = 40;

/** A way back to each routine form that holds unsaved text. */
export function RoutineDrafts() {
  const navigation = useNavigation();
  const { data = [] } = useDiaryQuery(['routine drafts'], ['Drafts'], listRoutineDrafts);
  return data.map(({ text, subject }) => (
    <Note
      key={JSON.stringify(subject)}
      icon="create-outline"
      text={ROUTINES.unsaved(abridge(text, QUOTED_LENGTH))}
      action={{
        label: ROUTINES.openDraft,
        onPress: () => navigation.navigate('RoutineEditor', subject),
      }}
    />
  ));
}
