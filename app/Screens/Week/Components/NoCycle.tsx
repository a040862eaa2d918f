import { AppText } from '@Components/AppText';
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
    const buttons = <StartButtons week={weekStart} last={last} onStarted={onShowCurrent} />;
    // Only a first week is explained, so that on a small phone both ways to start are in sight.
    return last?.goalCount ? (
      <>
        <AppText variant="title">{WEEK.fresh.title}</AppText>
        {buttons}
      </>
    ) : (
      <EmptyState icon="flag-outline" {...WEEK.fresh}>
        {buttons}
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
