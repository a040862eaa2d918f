import { EditorFooter } from './Components/EditorFooter';
import { EditorHeader } from './Components/EditorHeader';
import { EditorOptions } from './Components/EditorOptions';
import { EntryField } from './Components/EntryField';
import { useEditorSession } from './hooks/useEditorSession';
import { Sheet } from '@Components/Sheet';
import { EDITOR } from '@Constants/Wording/day';
import type { SlotAddress } from '@Core/slots';
import type { StackScreenProps } from '@Types/navigation';
import { slotLabel } from '@Utils/dateLabels';

function Editor({ address }: { address: SlotAddress }) {
  const session = useEditorSession(address);
  return (
    <Sheet title={EDITOR.title} header={<EditorHeader session={session} />}>
      <EntryField session={session} />
      <EditorOptions session={session} />
      <EditorFooter session={session} />
    </Sheet>
  );
}

export function SlotEditor({ route: { params } }: StackScreenProps<'SlotEditor'>) {
  // The quick action can lead to another slot while the sheet is open.
  return <Editor key={`${params.date} ${slotLabel(params)}`} address={params} />;
}
