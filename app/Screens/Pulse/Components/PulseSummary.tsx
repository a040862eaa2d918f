import { Card } from '@Components/Card';
import { Answer } from '@Components/Planning/Answer';
import { PULSE } from '@Constants/Wording/planning';
import type { Goal } from '@Core/records';
import type { PulseFields } from '@Services/planning/checkIns';

interface PulseSummaryProps {
  values: Partial<PulseFields>;
  goals: Goal[];
  /** Shown for a goal with no rating, which is otherwise left out. */
  blank?: string;
}

const rating = (value: number | undefined, max: number) =>
  value === undefined ? undefined : PULSE.outOf(value, max);

export function PulseSummary({ values, goals, blank }: PulseSummaryProps) {
  return (
    <Card>
      <Answer label={PULSE.energy} text={rating(values.energy, 5)} />
      {goals.map(({ id, title }) => (
        <Answer
          key={id}
          label={PULSE.progressOn(title)}
          text={rating(values.progress?.[id], 10)}
          blank={blank}
        />
      ))}
      <Answer label={PULSE.note} text={values.note} />
    </Card>
  );
}
