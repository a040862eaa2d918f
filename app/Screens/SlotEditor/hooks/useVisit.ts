import { CLOSED_EDITOR, reduceEditor } from '@Core/editor/reduceEditor';
import type { Visit } from '@Core/editor/types';
import { FIRST_HOUR } from '@Core/slots';
import { useEditorView } from '@Hooks/useEditor';
import { useSegment } from '@Hooks/usePlatform';

const ANYWHERE = { date: '2000-01-01', hour: FIRST_HOUR, slot: 'A' } as const;

/** What the sheet is built from while nobody can see it. */
const NO_VISIT = {
  ...reduceEditor(CLOSED_EDITOR, { type: 'open', at: ANYWHERE }, {}).state.visit,
  id: 0,
} as Visit;

/** Repaints only when the selected part of the visit changes. */
export function useVisit<T>(select: (visit: Visit) => T): T {
  return useEditorView(({ editor }) => select(editor.visit ?? NO_VISIT));
}

/** The selected segment's colour, which tints the field and the main button. */
export function useTint(): string | undefined {
  return useSegment(useVisit(({ values }) => values.segmentId))?.colour;
}
