import type { SlotPosition } from '@Core/slots';
import type { Span } from '@Core/spans';
import { useDay } from '@Hooks/useDay';
import { useGridStore } from '@Stores/gridStore';

/** A slot's part in a move: where it would end, where it began, or a free place for it. */
export function useSlotHighlight({ hour, slot }: SlotPosition, isFilled: boolean) {
  const covers = (span: Span | null | undefined): span is Span =>
    span?.slot === slot && hour >= span.hour && hour < span.hour + span.hours;

  const highlight = useGridStore(({ held, outlined }) => {
    if (outlined?.some((one) => one.hour === hour && one.slot === slot)) return 'outlined';
    return held && !isFilled ? 'open' : undefined;
  });
  const liftedOn = useGridStore(({ held }) => (covers(held?.from) ? held.from.date : undefined));
  const isLifted = useDay(({ date }) => date === liftedOn);
  return highlight ?? (isLifted ? 'lifted' : undefined);
}
