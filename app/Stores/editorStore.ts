import { createStore } from 'zustand';
import { COMMON } from '@Constants/Wording/common';
import { EDITOR } from '@Constants/Wording/editor';
import { CLOSED_EDITOR, datesNeeded, reduceEditor } from '@Core/editor/reduceEditor';
import type { EditorEvent, EditorState, Outcome, Report } from '@Core/editor/types';
import type { Diary } from '@Services/database/Diary';
import { lightTap } from '@Services/device/haptics';
import { reportLabel } from '@Utils/changeLabels';
import { writeFailureMessage } from '@Utils/failures';
import { showFailure, showToast } from '@Utils/toasts';
import { dayStoreOf } from './dayStore';
import { perDiary } from './diaryStore';

export interface EditorView {
  editor: EditorState;
  /** What the sheet says about the last event. On Day a toast says it. */
  notice: { text: string; canRedo: boolean } | null;
  /** Why the last write failed. */
  problem: string | null;
}

export type SendToEditor = (event: EditorEvent) => void;

/** Runs the editor's reducer: it stores the changes that come out, and says what they did. */
function createEditorStore(diary: Diary) {
  const days = dayStoreOf(diary);
  const view = createStore<EditorView>(() => ({
    editor: CLOSED_EDITOR,
    notice: null,
    problem: null,
  }));

  /** Takes effect at once, unless it concerns a date that must first be read. */
  async function send(event: EditorEvent): Promise<Report | undefined> {
    const before = view.getState().editor;
    const known = days.state.getState().days;
    const unread = datesNeeded(before, event).find((date) => !known[date]);
    if (unread) {
      return (await days.readSlots(unread)) ? send(event) : void complain(COMMON.readFailed);
    }

    const outcome = reduceEditor(before, event, known);
    const { state: editor, report } = outcome;
    if (editor === before && !report) return undefined;
    days.keepInMemory(editor.visit?.at.date);
    // Nothing waits for the disk, so that the next keystroke lands in the next slot.
    if (outcome.changes.length > 0) void store(before, outcome);

    const text = report && reportLabel(report, editor.visit?.at.date ?? days.state.getState().date);
    const notice = text && editor.visit ? { text, canRedo: report.type === 'undid' } : null;
    const isUsers = event.type !== 'refresh' && event.type !== 'recall';
    view.setState(isUsers ? { editor, notice, problem: null } : { editor });
    if (text && !editor.visit) toast(text, report);
    return report;
  }

  function toast(text: string, { type }: Report): void {
    if (type === 'did' || type === 'redid') showToast(text, () => send({ type: 'undo' }));
    else if (type === 'undid') showToast(text, () => send({ type: 'redo' }), EDITOR.redo);
    else showToast(text);
  }

  async function store(before: EditorState, { state: after, changes }: Outcome): Promise<void> {
    const writesEntry = changes.some(({ entry }) => entry);
    const isTyping = after.done === before.done && after.visit?.id === before.visit?.id;
    try {
      await days.change(changes, { unseen: isTyping });
      if (writesEntry) lightTap();
    } catch (error) {
      if (writesEntry) send({ type: 'writeFailed', before, after });
      complain(writeFailureMessage(error));
    }
  }

  function complain(problem: string): void {
    if (view.getState().editor.visit) view.setState({ problem });
    else showFailure(problem);
  }

  days.onRead(() => send({ type: 'refresh' }));
  return { view, send, complain };
}

export const editorStoreOf = perDiary(createEditorStore);
