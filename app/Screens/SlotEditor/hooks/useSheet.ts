import type { DaySlots } from '@Core/day';
import type { Visit } from '@Core/editor/types';
import { useEditorView } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';

/** Part of what the sheet shows. Repaints only when that part changes. */
export function useSheet<T>(select: (visit: Visit, slots: DaySlots) => T): T {
  return useEditorView(({ sheet }) => {
    if (!sheet) throw new Error('No slot has been opened');
    return select(sheet.visit, sheet.slots);
  });
}

/** The selected segment, whose colour tints the field and the main button. */
export const useChosenSegment = () => useSegment(useSheet(({ edit }) => edit.segmentId));
