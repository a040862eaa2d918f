import { memo } from 'react';
import { Sheet } from '@Components/Sheet';
import { EDITOR } from '@Constants/Wording/editor';
import type { SlotAddress } from '@Core/slots';
import type { StackScreenProps } from '@Types/navigation';
import { slotLabel } from '@Utils/dateLabels';
import { EditorFooter } from './Components/EditorFooter';
import { EditorHeader } from './Components/EditorHeader';
import { EditorOptions } from './Components/EditorOptions';
import { EntryField } from './Components/EntryField';
import { useEditorSession } from './hooks/useEditorSession';
import type { EditorPart } from './hooks/useEditorValues';

// Each part follows the session by itself, so moving to another hour repaints only what differs.
const EditorSheet = memo(function EditorSheet({ session }: EditorPart) {
  return (
    <Sheet title={EDITOR.title} header={<EditorHeader session={session} />}>
      <EntryField session={session} />
      <EditorOptions session={session} />
      <EditorFooter session={session} />
    </Sheet>
  );
});

function Editor({ address }: { address: SlotAddress }) {
  return <EditorSheet session={useEditorSession(address)} />;
}

export function SlotEditor({ route: { params } }: StackScreenProps<'SlotEditor'>) {
  // The quick action can lead to another slot while the sheet is open.
  return <Editor key={`${params.date} ${slotLabel(params)}`} address={params} />;
}
