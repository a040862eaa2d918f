import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { WEEK } from '@Constants/Wording/planning';
import { mondayOf } from '@Core/calendar';
import { weekLabel } from '@Utils/dateLabels';
import { StartButtons } from './StartButtons';
import type { WeekPartProps } from './WeekNotes';

/** A week without a cycle: the ways to start one, or why it cannot be started. */
export function NoCycle({ view, today, onShowCurrent }: WeekPartProps) {
  const { weekStart, startableWeek, currentWeek, last } = view;
  if (weekStart === startableWeek) {
    return (
      <EmptyState icon="flag-outline" {...WEEK.fresh}>
        <StartButtons week={weekStart} last={last} onStarted={onShowCurrent} />
      </EmptyState>
    );
  }

  const current = weekLabel(currentWeek);
  const otherWeek = weekStart < today ? WEEK.neverStarted : WEEK.stillToCome;
  const why = weekStart === mondayOf(today) ? WEEK.blocked(current) : otherWeek;
  return (
    <EmptyState icon="hourglass-outline" {...why}>
      <Button label={WEEK.goTo(current)} onPress={onShowCurrent} />
    </EmptyState>
  );
}
