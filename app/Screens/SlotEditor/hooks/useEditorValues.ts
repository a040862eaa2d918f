import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import type { EntryValues } from '@Core/day';
import type { OpenedSlot } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import { useSegment } from '@Hooks/useSegment';
import type { EditorSession } from '../EditorSession';

export interface EditorPart {
  session: EditorSession;
}

export function useOpenedSlot({ form }: EditorSession): OpenedSlot {
  return useStore(form.state, (state) => state.opened);
}

/** Repaints only when the selected part changes. */
export function useAddressPart<T>({ form }: EditorSession, select: (address: SlotAddress) => T): T {
  return useStore(form.state, (state) => select(state.opened.address));
}

export function useEditorValue<Name extends keyof EntryValues>(
  { form }: EditorSession,
  name: Name,
) {
  return useWatch({ control: form.control, name, exact: true });
}

/** The selected segment's colour, which tints the field and the main button. */
export function useEditorTint(session: EditorSession): string | undefined {
  return useSegment(useEditorValue(session, 'segmentId'))?.colour;
}
