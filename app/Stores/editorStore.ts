import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { COMMON } from '@Constants/Wording/common';
import type { DaySlots } from '@Core/day';
import { CLOSED_EDITOR, datesNeeded, reduceEditor } from '@Core/editor/reduceEditor';
import type {
  EditorEvent,
  EditorState,
  HandOver,
  Outcome,
  Report,
  Visit,
} from '@Core/editor/types';
import { isTouched } from '@Core/editor/visits';
import { isSameAddress, type SlotAddress } from '@Core/slots';
import type { Diary } from '@Services/database/Diary';
import { lightTap } from '@Services/device/haptics';
import { keepSlotDraft } from '@Services/entries/slotDrafts';
import { reportLabel } from '@Utils/changeLabels';
import { writeFailureMessage } from '@Utils/failures';
import { showFailure, showToast } from '@Utils/toasts';
import { dayStoreOf } from './dayStore';
import { perDiary } from './diaryStore';

export interface EditorView {
  editor: EditorState;
  /** What the sheet shows. It stays once the editor has closed, for as long as the route does. */
  sheet?: { visit: Visit; slots: DaySlots };
  /** The last thing to report. Day says it once the sheet has closed. */
  report?: Report;
  /** Why the last event failed. */
  problem?: string;
  handOver?: HandOver;
}

export type SendToEditor = (event: EditorEvent) => void;

type ResumedDraft = Extract<EditorEvent, { type: 'resume' }>['draft'];

/** Runs the editor's reducer: it stores the changes that come out, and says what they did. */
function createEditorStore(diary: Diary) {
  const days = dayStoreOf(diary);
  const view = createStore<EditorView>(() => ({ editor: CLOSED_EDITOR }));
  /** Sheets that come back as soon as that interrupts no edit. */
  const waiting: { draft: ResumedDraft; problem?: string }[] = [];
  /** The slot whose draft is on disk. */
  let draftedAt: SlotAddress | undefined;

  const reduce = (event: EditorEvent) =>
    reduceEditor(view.getState().editor, event, days.state.getState().days);

  /** Takes effect at once, unless it concerns a date that must first be read. */
  async function send(event: EditorEvent): Promise<Report | undefined> {
    const before = view.getState();
    const known = days.state.getState().days;
    const unread = datesNeeded(before.editor, event).find((date) => !known[date]);
    if (unread) {
      return (await days.readSlots(unread)) ? send(event) : void complain(COMMON.readFailed);
    }

    const outcome = reduce(event);
    const { state: editor, handOver } = outcome;
    if (editor === before.editor && !outcome.report) return undefined;
    // Nothing waits for the disk, so that the next keystroke lands in the next slot.
    store(event, before.editor, outcome);

    const { visit } = editor;
    const report = outcome.report ?? (before.editor.visit ? before.report : undefined);
    const sheet = visit ? { visit, slots: days.slotsOn(visit.at.date) } : before.sheet;
    const problem = event.type === 'refresh' ? before.problem : undefined;
    view.setState({ editor, sheet, report, problem, handOver });

    const shownDate = days.state.getState().date;
    const hasMoved = visit && visit.id !== before.editor.visit?.id;
    if (hasMoved && visit.at.date !== shownDate) void days.show(visit.at.date);
    if (outcome.report?.type === 'changedSince') complain(reportLabel(outcome.report, shownDate));
    else if (report && !visit) toast(reportLabel(report, shownDate), 'step' in report);
    void resumeWaiting();
    return outcome.report;
  }

  function toast(text: string, isOfStep: boolean): void {
    const { done, undone } = view.getState().editor;
    const [undo, redo] = [() => send({ type: 'undo' }), () => send({ type: 'redo' })];
    if (!isOfStep) return showToast(text);
    showToast(text, done.length > 0 ? undo : undefined, undone.length > 0 ? redo : undefined);
  }

  function store(event: EditorEvent, before: EditorState, { state, changes }: Outcome): void {
    const draft = state.visit && isTouched(state.visit) ? state.visit : undefined;
    const was = event.type === 'resume' ? event.draft.at : draftedAt;
    const ended = was && !(draft && isSameAddress(draft.at, was)) ? was : undefined;
    draftedAt = draft?.at;

    if (changes.length > 0 || ended) {
      days.change(changes, ended).then(
        () => changes.length > 0 && lightTap(),
        (error) => takeBack(before, state, writeFailureMessage(error), changes.length > 0),
      );
    }
    if (draft && !isEqual(draft.edit, before.visit?.edit)) {
      keepSlotDraft(diary, draft).catch((error) => complain(writeFailureMessage(error)));
    }
  }

  /** After a failed write the history is as it was, and the sheet comes back with its edit. */
  function takeBack(before: EditorState, after: EditorState, problem: string, wasSave: boolean) {
    const { editor } = view.getState();
    const { done, undone } = editor.done === after.done ? before : editor;
    view.setState({ editor: { ...editor, done, undone }, report: undefined });
    const left = wasSave && before.visit?.id !== after.visit?.id && before.visit;
    if (left && isTouched(left)) void resume(left, problem);
    else complain(problem);
  }

  function resume(draft: ResumedDraft, problem?: string): Promise<void> {
    waiting.push({ draft, problem });
    return resumeWaiting();
  }

  async function resumeWaiting(): Promise<void> {
    const { visit } = view.getState().editor;
    const next = visit && isTouched(visit) ? undefined : waiting.shift();
    if (!next) return;
    await send({ type: 'resume', draft: next.draft });
    view.setState({ problem: next.problem });
  }

  function complain(problem: string): void {
    if (view.getState().editor.visit) view.setState({ problem });
    else showFailure(problem);
  }

  days.onRead(() => send({ type: 'refresh' }));
  return { view, send, reduce, resume, complain };
}

export const editorStoreOf = perDiary(createEditorStore);
