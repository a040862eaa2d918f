import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { DraftNote } from '@Components/FormNotes';
import { Note } from '@Components/Note';
import { OtherTexts } from '@Components/OtherTexts';
import { Answer } from '@Components/Planning/Answer';
import { CHECK_IN, PULSE } from '@Constants/Wording/planning';
import type { PulseFields } from '@Services/planning/checkIns';
import type { CheckInView } from '@Services/planning/forms';

const rating = (value: number | null | undefined, max: number) =>
  typeof value === 'number' ? PULSE.outOf(value, max) : undefined;

/** A pulse that can no longer be edited, and any draft of it that was left. */
export function PulseSummary({ goals, pulse, draft }: CheckInView<PulseFields>) {
  const answers = ({ energy, progress, note }: Partial<PulseFields>, blank?: string) => (
    <Card>
      <Answer label={PULSE.energy} text={rating(energy, 5)} />
      {goals.map(({ id, title }) => (
        <Answer
          key={id}
          label={PULSE.progressOn(title)}
          text={rating(progress?.[id], 10)}
          blank={blank}
        />
      ))}
      <Answer label={PULSE.note} text={note} />
    </Card>
  );
  return (
    <>
      {pulse?.late && <Note icon="time-outline" text={PULSE.wasLate} />}
      {pulse && answers(pulse, PULSE.notRated)}
      <OtherTexts texts={pulse?.otherTexts ?? []} />
      <DraftNote draft={draft} text={CHECK_IN.strandedDraft} />
      {draft.stored && answers(draft.stored.values.changes)}
      {!pulse && !draft.stored && (
        <EmptyState icon="pulse" title={PULSE.none} hint={PULSE.noneHint} />
      )}
    </>
  );
}
