import { CHANGES } from '@Constants/Wording/editor';
import type { CalendarDate } from '@Core/calendar';
import type { Deed, Report } from '@Core/editor/types';
import type { Span } from '@Core/spans';
import { abridge } from './abridge';
import { dateLabel, hourLabel, slotLabel } from './dateLabels';

const QUOTED_LENGTH = 40;

/** "09:00–13:00". */
export const spanLabel = ({ hour, hours }: Pick<Span, 'hour' | 'hours'>) =>
  `${hourLabel(hour)}–${hourLabel(hour + hours)}`;

function deedLabel({ kind, span, text, count = 0 }: Deed): string {
  const place = span.hours > 1 ? spanLabel(span) : slotLabel(span);
  switch (kind) {
    case 'saved':
    case 'recoloured':
      return CHANGES[kind](
        span.hours > 1 ? place : hourLabel(span.hour),
        abridge(text, QUOTED_LENGTH),
      );
    case 'copied':
      return CHANGES.copied(count);
    case 'replacedField':
    case 'discardedDraft':
      return CHANGES[kind];
    default:
      return CHANGES[kind](place);
  }
}

/** A report in words, for someone who is looking at `dateShown`. */
export function reportLabel(report: Report, dateShown: CalendarDate): string {
  if (report.type === 'hourFull') return CHANGES.hourFull(hourLabel(report.hour));
  if (!('deed' in report)) return CHANGES[report.type];
  const { date } = report.deed.span;
  const label = deedLabel(report.deed);
  const change = date === dateShown ? label : CHANGES.onDate(label, dateLabel(date, 'EEE d MMM'));
  return report.type === 'did' || report.type === 'redid' ? change : CHANGES[report.type](change);
}
