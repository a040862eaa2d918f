import { create } from 'zustand';
import { FIRST_HOUR, type SlotAddress } from '@Core/slots';
import { addressesOf, type Span } from '@Core/spans';
import type { DayTask } from '@Services/planning/dayTasks';

/** What the user has picked up and not yet put in a slot. */
export type Held = { text: string; segmentId: string | null } & (
  { from: Span; task?: undefined } | { task: DayTask; from?: undefined }
);

interface GridState {
  held: Held | null;
  /** A finger is down, moving what is held or else selecting hours. */
  dragging: boolean;
  /** The slots that a drag would end on, or that a search has led to. */
  outlined: SlotAddress[] | null;
  /** The first row whose text has not scrolled off. */
  topHour: number;
  /** A request to scroll an hour into view. Each is a new object. */
  reveal: { hour: number } | null;
}

const POINTING_MS = 2000;

export const useGridStore = create<GridState>(() => ({
  held: null,
  dragging: false,
  outlined: null,
  topHour: FIRST_HOUR,
  reveal: null,
}));

export function letGo(): void {
  useGridStore.setState({ held: null, dragging: false, outlined: null });
}

export function revealHour(hour: number): void {
  useGridStore.setState({ reveal: { hour } });
}

/** Scrolls to a span and outlines it for a moment. */
export function pointOut(span: Span): void {
  const outlined = addressesOf(span);
  useGridStore.setState({ outlined, reveal: { hour: span.hour } });
  setTimeout(() => {
    if (useGridStore.getState().outlined === outlined) useGridStore.setState({ outlined: null });
  }, POINTING_MS);
}
