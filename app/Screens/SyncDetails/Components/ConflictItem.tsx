import { VersionsCard } from '@Components/VersionsCard';
import { DAY } from '@Constants/Wording/day';
import { describeAnswers } from '@Constants/Wording/planning';
import { SYNC } from '@Constants/Wording/sync';
import type { Conflict } from '@Services/sync/conflicts';
import { spanLabel } from '@Utils/changeLabels';
import { dateLabel } from '@Utils/dateLabels';
import { useConflict } from '../hooks/useConflict';

function placeOf(conflict: Conflict): string {
  if (conflict.entity === 'DiaryEntry') {
    const hours = DAY.slotName(spanLabel(conflict), conflict.slot);
    return `${dateLabel(conflict.date, 'EEE d MMM yyyy')} · ${hours}`;
  }
  const monday = dateLabel(conflict.cycle.weekStart, 'd MMM yyyy');
  return SYNC.ofWeek(SYNC.entities[conflict.entity], monday);
}

export function ConflictItem({ conflict }: { conflict: Conflict }) {
  const { open, keep } = useConflict(conflict);
  const isClosed = conflict.entity !== 'DiaryEntry' && conflict.cycle.status === 'closed';
  return (
    <VersionsCard
      title={placeOf(conflict)}
      versions={conflict.versions.map((one, index) => ({
        ...one,
        isReadOnly: isClosed && index > 0,
      }))}
      display={conflict.entity === 'Reflection' ? describeAnswers : undefined}
      onKeep={keep}
      onOpen={open}
    />
  );
}
