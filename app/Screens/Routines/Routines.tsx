import { View } from 'react-native';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Loaded } from '@Components/Loaded';
import { Page } from '@Components/Page';
import { ROUTINES } from '@Constants/Wording/routines';
import { clashesOf, fieldsOf, routineBlocks } from '@Core/routines';
import { useRoutines } from '@Hooks/useDiaryQuery';
import type { StackScreenProps } from '@Types/navigation';
import { RoutineRow } from './Components/RoutineRow';
import { useStyles } from './styles';

export function Routines({ navigation }: StackScreenProps<'Routines'>) {
  const styles = useStyles();
  const edit = (routineId?: string) => navigation.navigate('RoutineEditor', { routineId });
  return (
    <Page
      title={ROUTINES.title}
      footer={<Button icon="add" label={ROUTINES.add} onPress={() => edit()} />}
    >
      <Loaded result={useRoutines()}>
        {(routines) =>
          routines.length === 0 ? (
            <EmptyState icon="repeat" title={ROUTINES.none} hint={ROUTINES.noneHint} />
          ) : (
            <View style={styles.list}>
              {routineBlocks(routines).map((block) => (
                <RoutineRow
                  key={block[0].id}
                  routine={fieldsOf(block)}
                  clashes={clashesOf(block, routines)}
                  onPress={() => edit(block[0].id)}
                />
              ))}
            </View>
          )
        }
      </Loaded>
    </Page>
  );
}
