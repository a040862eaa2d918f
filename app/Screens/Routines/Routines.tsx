import { StyleSheet, View } from 'react-native';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Loaded } from '@Components/Loaded';
import { Page } from '@Components/Page';
import { SPACE } from '@Constants/Theme';
import { ROUTINES } from '@Constants/Wording/routines';
import { clashesOf } from '@Core/routines';
import { useRoutines } from '@Hooks/useRoutines';
import type { StackScreenProps } from '@Types/navigation';
import { RoutineRow } from './Components/RoutineRow';

export function Routines({ navigation }: StackScreenProps<'Routines'>) {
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
              {routines.map((routine) => (
                <RoutineRow
                  key={routine.id}
                  routine={routine}
                  clashes={clashesOf(routine, routines)}
                  onPress={() => edit(routine.id)}
                />
              ))}
            </View>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.s } });
