import { memo } from 'react';
import { Sheet } from '@Components/Sheet';
import { EDITOR } from '@Constants/Wording/editor';
import { EditorBody } from './Components/EditorBody';
import { EditorFooter } from './Components/EditorFooter';
import { EditorHeader } from './Components/EditorHeader';

// Each part follows the editor's state by itself, so an event repaints only what differs.
const HEADER = <EditorHeader />;
const CONTENT = (
  <>
    <EditorBody />
    <EditorFooter />
  </>
);

export const SlotEditor = memo(function SlotEditor() {
  return (
    <Sheet title={EDITOR.title} header={HEADER}>
      {CONTENT}
    </Sheet>
  );
});
