import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { shieldTap } from '@Components/TapShield';
import { EDITOR } from '@Constants/Wording/editor';
import { slotAt, type DaySlots } from '@Core/day';
import type { Visit } from '@Core/editor/types';
import { addressesOf, runAt } from '@Core/spans';
import { tidyText } from '@Core/text';
import { useDay } from '@Hooks/useDay';
import { useEditor } from '@Hooks/useEditor';
import { abridge } from '@Utils/abridge';
import { spanLabel } from '@Utils/changeLabels';
import { useVisit } from '../hooks/useVisit';
import { useStyles } from '../styles';

const MOST_NAMED = 2;
const NAME_LENGTH = 16;

export function WholeRunChip() {
  const send = useEditor();
  const at = useVisit((visit) => visit.at);
  const hours = useDay(({ days }) => {
    const run = runAt(days[at.date]?.slots, at);
    return run.hours > 1 ? spanLabel(run) : null;
  });
  if (hours === null) return null;
  return (
    <Chip
      label={EDITOR.wholeRun(hours)}
      icon="resize-outline"
      onPress={() => {
        shieldTap();
        send({ type: 'selectRun' });
      }}
    />
  );
}

function remarkOn({ at, span, values }: Visit, slots: DaySlots | undefined): string {
  if (span.hours === 1) return EDITOR.chooseEnd;
  const text = tidyText(values.text);
  const states = addressesOf(span).map((address) => ({
    ...slotAt(slots, address),
    hour: address.hour,
  }));
  const written = states.filter(({ draft, hour }) => !draft || hour === at.hour);
  const going = written.flatMap(({ entry }) => (entry && entry.text !== text ? [entry.text] : []));
  const texts = [...new Set(going)];
  const more = texts.length > MOST_NAMED ? EDITOR.andMore(texts.length - MOST_NAMED) : '';
  const named = texts
    .slice(0, MOST_NAMED)
    .map((one) => abridge(one, NAME_LENGTH))
    .join(', ');
  return [
    going.length > 0 && EDITOR.replaces(EDITOR.hours(going.length), named + more),
    written.length < states.length && EDITOR.keepsDrafts(states.length - written.length),
  ]
    .filter(Boolean)
    .join('. ');
}

/** Says, before Save, what the span will replace and what it will leave. */
export function SpanRemark() {
  const styles = useStyles();
  const date = useVisit(({ at }) => at.date);
  const slots = useDay(({ days }) => days[date]?.slots);
  const remark = useVisit((visit) => remarkOn(visit, slots));
  if (remark === '') return null;
  return (
    <AppText variant="caption" ink="muted" aria-live="polite" style={styles.remark}>
      {remark}
    </AppText>
  );
}
