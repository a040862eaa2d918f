import { create } from 'zustand';
import type { Span } from '@Core/spans';
import type { DayTask } from '@Services/planning/dayTasks';

/** What the user has picked up and not yet put in a slot. */
export type Held = { text: string; segmentId: string | null } & (
  { from: Span; task?: undefined } | { task: DayTask; from?: undefined }
);

interface GridState {
  held: Held | null;
  /** Held under a finger, not waiting for a tap. */
  dragging: boolean;
  /** The `slotKey` under the finger. */
  over: string | null;
  /** A request to scroll an hour into view. Each is a new object. */
  reveal: { hour: number } | null;
}

export const useGridStore = create<GridState>(() => ({
  held: null,
  dragging: false,
  over: null,
  reveal: null,
}));

export function letGo(): void {
  useGridStore.setState({ held: null, dragging: false, over: null });
}

export function revealHour(hour: number): void {
  useGridStore.setState({ reveal: { hour } });
}
