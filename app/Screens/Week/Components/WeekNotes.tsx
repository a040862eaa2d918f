import { useNavigation } from '@react-navigation/native';
import { Note } from '@Components/Note';
import { FORM_NAMES, WEEK } from '@Constants/Wording/planning';
import type { CalendarDate } from '@Core/calendar';
import { isOverdue } from '@Core/cycles';
import type { CheckIn } from '@Core/plan';
import type { CyclePlan } from '@Services/planning/cyclePlan';
import type { WeekView } from '@Services/planning/weekView';
import { weekLabel } from '@Utils/dateLabels';
import { OrphansCard } from './OrphansCard';
import { StartButtons } from './StartButtons';

export interface WeekPartProps {
  view: WeekView;
  today: CalendarDate;
  onShowCurrent: () => void;
}

/** Where the cycle stands, and any text that waits to be seen. */
export function WeekNotes(props: WeekPartProps) {
  const { plan, last, weekStart, startableWeek, orphans } = props.view;
  const navigation = useNavigation();
  const isBeingPlanned = plan?.cycle.status === 'open' || weekStart === startableWeek;
  const resolution = isBeingPlanned && last?.change;

  return (
    <>
      <StandingNote {...props} />
      {resolution ? <Note icon="book-outline" text={WEEK.resolution} detail={resolution} /> : null}
      {orphans.map((each) => (
        <OrphansCard key={each.parent.id} {...each} />
      ))}
      {plan &&
        conflictsIn(plan).map((conflict) => (
          <Note
            key={conflict.entity}
            icon="git-compare-outline"
            text={WEEK.conflict(FORM_NAMES[conflict.entity])}
            action={{
              label: WEEK.open,
              onPress: () => navigation.navigate(conflict.entity, conflict),
            }}
          />
        ))}
    </>
  );
}

function conflictsIn({ cycle, pulse, reflection }: CyclePlan): CheckIn[] {
  const records = { Pulse: pulse, Reflection: reflection };
  return (['Pulse', 'Reflection'] as const)
    .filter((entity) => records[entity]?.otherTexts.length)
    .map((entity) => ({ entity, cycleId: cycle.id, weekStart: cycle.weekStart }));
}

function StandingNote({ view, today, onShowCurrent }: WeekPartProps) {
  const { plan, weekStart, currentWeek, startableWeek } = view;
  if (!plan) return null;
  const toCurrent =
    weekStart === currentWeek
      ? undefined
      : { label: WEEK.goTo(weekLabel(currentWeek)), onPress: onShowCurrent };

  if (plan.cycle.status === 'closed') {
    return (
      <>
        <Note icon="lock-closed-outline" text={WEEK.closed} action={toCurrent} />
        {startableWeek && !toCurrent && (
          <StartButtons
            week={startableWeek}
            last={{ weekStart, goalCount: plan.goals.length }}
            onStarted={onShowCurrent}
          />
        )}
      </>
    );
  }
  if (currentWeek < weekStart && !startableWeek) {
    return (
      <Note
        icon="hourglass-outline"
        text={WEEK.finishFirst(weekLabel(currentWeek))}
        action={toCurrent}
      />
    );
  }
  return isOverdue(plan.cycle, today) && <Note icon="hourglass-outline" text={WEEK.overdue} />;
}
