import { useStore } from 'zustand';
import { editorStoreOf, type EditorView, type SendToEditor } from '@Stores/editorStore';
import { useDiary } from './useAccount';

export const useEditorStore = () => editorStoreOf(useDiary());

/** The one way to open the Slot editor or to change a slot. */
export const useEditor = (): SendToEditor => useEditorStore().send;

/** Repaints only when the selected part changes. */
export function useEditorView<T>(select: (view: EditorView) => T): T {
  return useStore(useEditorStore().view, select);
}
