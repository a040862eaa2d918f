import type { UseFormReturn } from 'react-hook-form';
import { createStore } from 'zustand';
import { offerUndo, withdrawUndo } from '@Components/Toast/undoOffer';
import { EDITOR } from '@Constants/Wording/editor';
import { nextEmptyHour, slotAt, type EntryValues } from '@Core/day';
import type { Segment } from '@Core/platformData';
import { draftOf, saveChange, type OpenedSlot } from '@Core/slotChanges';
import { isSameAddress, type SlotAddress, type SlotPosition } from '@Core/slots';
import type { Suggestion } from '@Core/suggestions';
import { lightTap } from '@Services/device/haptics';
import type { DayStore } from '@Stores/dayStore';
import type { PhraseStore } from '@Stores/phraseStore';
import { hourLabel, slotLabel } from '@Utils/dateLabels';
import { writeFailureMessage } from '@Utils/failures';
import { showWriteFailure } from '@Utils/toasts';
import { EditorForm } from './EditorForm';

interface SessionSources {
  days: DayStore;
  phrases: PhraseStore;
  form: UseFormReturn<EntryValues>;
  segments: () => Segment[];
  dismiss: () => void;
}

/** Where a save leads: to another slot at once, or out of the sheet once it is stored. */
type Then = SlotPosition | (() => void);

export function openedSlot(days: DayStore, address: SlotAddress): OpenedSlot {
  return { address, shown: slotAt(days.slotsOn(address.date), address) };
}

/** One visit to the sheet, over any number of slots: saving, moving on, drafts and Undo. */
export class EditorSession {
  readonly form: EditorForm;
  readonly problem = createStore<string | null>(() => null);
  /** False once the sheet is closing, so that a second tap or Return does nothing. */
  private active = true;
  private mounted = true;
  private readonly days: DayStore;

  constructor(
    opened: OpenedSlot,
    private readonly sources: SessionSources,
  ) {
    this.days = sources.days;
    this.form = new EditorForm(opened, { ...sources, onEdit: () => this.keepDraft() });
  }

  save(then: Then = this.sources.dismiss): void {
    if (this.form.validate()) this.store(this.form.values, then, { settles: true });
  }

  saveAndNext(): void {
    this.save(this.next());
  }

  /** Saves on the way, but only passing through a slot settles nothing. */
  goTo(then: Then): void {
    if (this.form.validate()) this.store(this.form.values, then, { settles: false });
  }

  clear(): void {
    this.store({ ...this.form.values, text: '' }, this.sources.dismiss, { settles: true });
  }

  /** Saves and moves on from an empty slot. On a filled one it only fills the field. */
  takeSuggestion(suggestion: Pick<Suggestion, 'text' | 'segmentId'>): void {
    const values = this.form.valuesWith(suggestion);
    const { address, shown } = this.form.opened;
    if (shown.entry) return this.replaceTyped(() => this.form.edit(values));
    const undoable = EDITOR.saved(hourLabel(address.hour), values.text);
    this.store(values, this.next(), { settles: true, undoable });
  }

  takeOtherText(text: string): void {
    this.replaceTyped(() => this.form.type(text));
  }

  discardDraft(): void {
    const { address } = this.form.opened;
    const undo = [{ address, draft: this.form.draft }];
    this.days.change([{ address, draft: null }]).catch((error: unknown) => this.report(error));
    this.open(address);
    offerUndo(this.days, EDITOR.draftDiscarded, undo);
  }

  /** Shows a slot that Undo has changed. What was being typed elsewhere stays as a draft. */
  showUndone(address: SlotAddress): void {
    const current = this.form.opened.address;
    if (!this.active || address.date !== current.date) return;
    if (!isSameAddress(address, current)) this.showDraft();
    this.open(address);
  }

  /** Call while the sheet is on screen; the function returned is for when it has gone. */
  mount(): () => void {
    this.mounted = true;
    return () => {
      this.mounted = false;
      if (this.active) this.showDraft();
    };
  }

  report(error: unknown): void {
    if (this.mounted) this.problem.setState(writeFailureMessage(error), true);
    else showWriteFailure(error);
  }

  private open(address: SlotAddress): void {
    this.problem.setState(null, true);
    this.form.open(openedSlot(this.days, address));
  }

  private next(): Then {
    const { date, hour: current } = this.form.opened.address;
    const hour = nextEmptyHour(this.days.slotsOn(date), current);
    return hour === undefined ? this.sources.dismiss : { hour, slot: 'A' };
  }

  private keepDraft(): void {
    if (!this.active) return;
    const { address } = this.form.opened;
    withdrawUndo(address);
    this.days.keepDraft(address, this.form.draft).catch((error: unknown) => this.report(error));
  }

  private showDraft(): void {
    this.days.preview([{ address: this.form.opened.address, draft: this.form.draft }]);
  }

  private replaceTyped(replace: () => void): void {
    const { draft, opened } = this.form;
    replace();
    if (draft) offerUndo(this.days, EDITOR.textReplaced, [{ address: opened.address, draft }]);
  }

  private store(values: EntryValues, then: Then, how: { settles: boolean; undoable?: string }) {
    if (!this.active) return;
    const { opened, draft: inField } = this.form;
    const { address } = opened;
    const change = { ...saveChange(opened, values, how.settles), draftOnUndo: inField };
    const removes = values.text.trim() === '' && Boolean(change.entry ?? inField);
    const undoable = removes ? EDITOR.cleared(slotLabel(address)) : how.undoable;
    const writes = Boolean(change.entry ?? inField ?? opened.shown.draft);
    const stored = writes ? this.days.change([change]) : Promise.resolve([]);
    if (change.entry?.content) this.sources.phrases.expect(address, change.entry.content, stored);

    // Moving on does not wait for the disk, so that the next keystroke lands in the next slot.
    if (typeof then === 'function') this.active = false;
    else this.open({ date: address.date, ...then });

    stored.then(
      (undo) => {
        if (change.entry) lightTap();
        if (undoable) offerUndo(this.days, undoable, undo);
        if (typeof then === 'function') then();
      },
      (error: unknown) => this.comeBack(opened, draftOf(opened, values) ?? inField, error),
    );
  }

  /** A write failed: its text becomes a draft held in memory, and the editor returns to it. */
  private comeBack({ address }: OpenedSlot, draft: EditorForm['draft'], error: unknown): void {
    if (this.active && this.mounted) this.showDraft();
    this.days.keepDraft(address, draft).catch((again: unknown) => this.report(again));
    this.days.preview([{ address, draft }]);
    this.active = true;
    this.open(address);
    this.report(error);
  }
}
