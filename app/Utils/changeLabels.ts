import { CHANGES, STEPS } from '@Constants/Wording/editor';
import type { CalendarDate } from '@Core/calendar';
import { summarise } from '@Core/editor/summary';
import type { Report, Step } from '@Core/editor/types';
import type { Span } from '@Core/spans';
import { abridge } from './abridge';
import { dateLabel, hourLabel } from './dateLabels';

const QUOTED_LENGTH = 24;
const MOST_QUOTED = 4;

export const quote = (text = '') => abridge(text, QUOTED_LENGTH);

/** "Work, Lunch", or "" for none. */
export function quoteAll(texts: string[], most = MOST_QUOTED): string {
  const more = texts.length - most;
  return texts.slice(0, most).map(quote).join(', ') + (more > 0 ? CHANGES.andMore(more) : '');
}

/** "09:00–13:00". */
export const spanLabel = ({ hour, hours }: Pick<Span, 'hour' | 'hours'>) =>
  `${hourLabel(hour)}–${hourLabel(hour + hours)}`;

/** "09:00–11:00, 12:00–13:00" for the hours 9, 10 and 12. */
export function hoursLabel(hours: number[]): string {
  const inOrder = [...new Set(hours)].sort((a, b) => a - b);
  const lasts = inOrder.filter((hour) => !hours.includes(hour + 1));
  return inOrder
    .filter((hour) => !hours.includes(hour - 1))
    .map((hour, place) => spanLabel({ hour, hours: (lasts[place] ?? hour) + 1 - hour }))
    .join(', ');
}

function saveLabel({ changes }: Step): string {
  const { written, overwritten, emptied, dropped, isRecolouring } = summarise(changes);
  const wrote = CHANGES[isRecolouring ? 'recoloured' : 'saved'];
  const was = overwritten.texts.length > 0 ? CHANGES.was(quoteAll(overwritten.texts)) : '';
  const sentences = [
    written.texts.length > 0 &&
      wrote(hoursLabel(written.hours), written.texts.map(quote).join(' + ')) + was,
    emptied.texts.length > 0 && CHANGES.cleared(hoursLabel(emptied.hours), quoteAll(emptied.texts)),
    dropped.length > 0 && CHANGES.dropped(quoteAll(dropped)),
  ];
  return sentences.filter(Boolean).join('. ');
}

function stepLabel(step: Step): string {
  const { action, changes, beside = [] } = step;
  if (action === 'save') return saveLabel(step);
  if (action === 'copy') return CHANGES.copied(changes.length);

  const arrivals = changes.flatMap(({ address, entry }) =>
    entry.content ? [{ ...address, ...entry.content }] : [],
  );
  const texts = [...new Set(arrivals.map(({ text }) => text))];
  if (action === 'swap') return CHANGES.swapped(quote(texts[0]), quote(texts.at(-1)));
  const arrived = CHANGES[action === 'move' ? 'moved' : 'placed'];
  const neighbours = beside.length > 0 ? CHANGES.beside(quoteAll(beside)) : '';
  return arrived(quoteAll(texts), hoursLabel(arrivals.map(({ hour }) => hour))) + neighbours;
}

/** A word or two for a step, to stand under Undo. */
export function stepName({ action, at, changes }: Step): string {
  if (action !== 'save' && action !== 'place') return STEPS[action];
  const { written, emptied, dropped, isRecolouring } = summarise(changes);
  const text = quote(written.texts[0]);
  if (text) return isRecolouring ? STEPS.colour(text) : text;
  if (emptied.texts.length === 0) return quoteAll(dropped);
  return STEPS.clear(hourLabel(emptied.hours[0] ?? at.hour));
}

/** A report in words, for someone who is looking at `dateShown`. */
export function reportLabel(report: Report, dateShown: CalendarDate): string {
  if (report.type === 'hourFull') return CHANGES.hourFull(hourLabel(report.hour));
  if (!('step' in report)) return CHANGES[report.type];
  const { date } = report.step.at;
  const label = CHANGES[report.type](stepLabel(report.step));
  const isAllOnShow = report.step.changes.every(({ address }) => address.date === dateShown);
  return isAllOnShow ? label : CHANGES.onDate(label, dateLabel(date, 'EEE d MMM'));
}
