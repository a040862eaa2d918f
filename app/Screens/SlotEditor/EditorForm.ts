import type { UseFormReturn } from 'react-hook-form';
import { createStore } from 'zustand';
import type { EntryValues } from '@Core/day';
import type { Segment } from '@Core/platformData';
import { diaryEntrySchema } from '@Core/records';
import { draftOf, openingValues, type OpenedSlot } from '@Core/slotChanges';
import { rankPhrases, type PhraseUse, type Suggestion } from '@Core/suggestions';
import { foldText } from '@Core/text';
import type { DayTask } from '@Services/planning/dayTasks';
import type { PhraseStore } from '@Stores/phraseStore';

interface FormSources {
  form: UseFormReturn<EntryValues>;
  phrases: PhraseStore;
  segments: () => Segment[];
  onEdit: () => void;
}

/** What is in the editor for one slot: its values, and the phrases that may complete them. */
export class EditorForm {
  readonly state;
  private older: PhraseUse[] = [];
  /** The text as last typed. Text from a suggestion came with its own segment. */
  private typed?: string;

  constructor(
    opened: OpenedSlot,
    private readonly sources: FormSources,
  ) {
    this.state = createStore(() => ({ opened, ranked: this.rank(opened) }));
  }

  get control() {
    return this.sources.form.control;
  }

  get opened(): OpenedSlot {
    return this.state.getState().opened;
  }

  get values(): EntryValues {
    return { ...this.sources.form.getValues() };
  }

  get draft() {
    return draftOf(this.opened, this.values);
  }

  open(opened: OpenedSlot): void {
    this.older = [];
    this.typed = undefined;
    this.state.setState({ opened, ranked: this.rank(opened) });
    this.sources.form.reset(openingValues(opened.shown));
  }

  /** Puts the reason beside the field if the text cannot be saved. */
  validate(): boolean {
    const message = diaryEntrySchema.shape.text.safeParse(this.values.text).error?.issues[0]
      ?.message;
    if (message) this.sources.form.setError('text', { message });
    return !message;
  }

  type(text: string): void {
    const { form, phrases } = this.sources;
    if (form.getFieldState('text').error) form.clearErrors('text');
    this.typed = text;
    this.edit({ text, ...this.recalledSegment(text) });
    void phrases.older(foldText(text)).then((older) => {
      const held = new Set(this.state.getState().ranked.map(({ phrase }) => phrase));
      const found = older.filter(({ phrase }) => !held.has(phrase));
      if (found.length === 0) return;
      this.older.push(...found);
      this.rerank();
    });
  }

  /** The user's own pick, tapped again, means none. A remembered one is only confirmed. */
  pickSegment(id: string): void {
    const { segmentId, segmentFrom } = this.values;
    const unpicks = id === segmentId && segmentFrom !== 'memory';
    this.edit({ segmentId: unpicks ? null : id, segmentFrom: 'pick' });
  }

  /** Linking fills an empty field from the task, and never changes typed text. */
  toggleTask({ id, title, segmentId }: DayTask): void {
    if (this.values.taskId === id) this.edit({ taskId: null });
    else if (this.values.text.trim() !== '') this.edit({ taskId: id });
    else this.edit({ ...this.valuesWith({ text: title, segmentId }), taskId: id });
  }

  /** The values with a suggestion's text, and its segment unless the user has picked one. */
  valuesWith({ text, segmentId }: Pick<Suggestion, 'text' | 'segmentId'>): EntryValues {
    const { values } = this;
    return values.segmentFrom === 'pick'
      ? { ...values, text }
      : { ...values, text, segmentId, segmentFrom: 'memory' };
  }

  edit(changes: Partial<EntryValues>): void {
    const { values } = this;
    const names = Object.keys(changes) as (keyof EntryValues)[];
    const changed = names.filter((name) => changes[name] !== values[name]);
    const next = { ...values, ...changes };
    for (const name of changed) this.sources.form.setValue(name, next[name]);
    if (changed.length > 0) this.sources.onEdit();
  }

  /** Takes in phrases that arrived after the slot opened, or after its text was typed. */
  rerank(): void {
    this.state.setState({ ranked: this.rank(this.opened) });
    if (this.typed === this.values.text) this.edit(this.recalledSegment(this.typed));
  }

  private rank({ address }: OpenedSlot): Suggestion[] {
    return rankPhrases([...this.sources.phrases.uses, ...this.older], address);
  }

  private recalledSegment(text: string): Partial<EntryValues> {
    if (this.values.segmentFrom === 'pick') return {};
    const { entry } = this.opened.shown;
    const own = { segmentId: entry?.segmentId ?? null, segmentFrom: 'entry' } as const;
    const exists = (id: string | null) => this.sources.segments().some((one) => one.id === id);
    const phrase = foldText(text);
    // An entry keeps its segment while its words are the same, and always if that has vanished.
    if (entry && phrase === foldText(entry.text)) return own;
    if (own.segmentId !== null && !exists(own.segmentId)) return own;

    const last = this.state.getState().ranked.find((known) => known.phrase === phrase);
    return last && exists(last.segmentId)
      ? { segmentId: last.segmentId, segmentFrom: 'memory' }
      : own;
  }
}
