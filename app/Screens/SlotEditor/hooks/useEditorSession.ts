import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { onUndo } from '@Components/Toast/undoOffer';
import type { EntryValues } from '@Core/day';
import { openingValues } from '@Core/slotChanges';
import type { SlotAddress } from '@Core/slots';
import { useDayStore } from '@Hooks/useDay';
import { useDiary } from '@Hooks/useDiary';
import { useDismiss } from '@Hooks/useDismiss';
import { useSegments } from '@Hooks/useSegments';
import { revealHour } from '@Stores/gridStore';
import { phraseStoreOf } from '@Stores/phraseStore';
import { EditorSession, openedSlot } from '../EditorSession';

export function useEditorSession(address: SlotAddress): EditorSession {
  const days = useDayStore();
  const phrases = phraseStoreOf(useDiary());
  const dismiss = useDismiss();
  const segments = useSegments();
  const [first] = useState(() => openedSlot(days, address));
  const form = useForm<EntryValues>({ defaultValues: openingValues(first.shown) });
  const [session] = useState(
    () => new EditorSession(first, { days, phrases, form, dismiss, segments: () => segments }),
  );

  useEffect(() => {
    const stops = [
      session.mount(),
      onUndo((undone) => session.showUndone(undone)),
      phrases.state.subscribe(() => session.form.rerank()),
      () => revealHour(session.form.opened.address.hour),
    ];
    return () => stops.forEach((stop) => stop());
  }, [phrases, session]);

  return session;
}
