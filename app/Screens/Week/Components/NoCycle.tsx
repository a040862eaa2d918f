import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { WEEK } from '@Constants/Wording/planning';
import type { CycleStanding } from '@Core/cycles';
import { weekLabel } from '@Utils/dateLabels';
import { StartButton } from './StartButton';

interface NoCycleProps {
  standing: CycleStanding;
  onShowCurrent: () => void;
}

/** A week without a cycle: the way to start one, or the cycle that must be closed first. */
export function NoCycle({ standing: { startableWeek, currentWeek }, onShowCurrent }: NoCycleProps) {
  return startableWeek ? (
    <EmptyState icon="flag-outline" title={WEEK.noCycle} hint={WEEK.noCycleHint}>
      <StartButton week={startableWeek} onStarted={onShowCurrent} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="hourglass-outline"
      title={WEEK.blocked}
      hint={WEEK.finishFirst(weekLabel(currentWeek))}
    >
      <Button label={WEEK.goToOpen} onPress={onShowCurrent} />
    </EmptyState>
  );
}
