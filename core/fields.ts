import * as z from 'zod/mini';
import english from 'zod/v4/locales/en.js';
import { TEXT_LIMITS } from './limits';
import { FIRST_HOUR, LAST_HOUR, SLOTS } from './slots';
import { LAST_MILLISECOND } from './stamps';
import { excessLength, tidyText } from './text';

z.config(english());

export function tooLongMessage(excess: number): string {
  return `Too long: remove ${excess} ${excess === 1 ? 'character' : 'characters'}`;
}

/** Trimmed text up to a limit. It may be empty. */
export function textField(limit: number) {
  return z.string().check(
    z.trim(),
    z.refine((text) => excessLength(text, limit) === 0, {
      error: ({ input }) => tooLongMessage(excessLength(String(input), limit)),
    }),
  );
}

export function requiredTextField(limit: number, whenBlank: string) {
  return textField(limit).check(z.minLength(1, whenBlank));
}

/**
 * A form's schema, reading blank text as empty. Records are not read this way: phones and backups
 * may hold one whose text is invisible, and it must still sync and be open to editing.
 */
export function asTyped<Output, Input extends object>(form: z.ZodMiniType<Output, Input>) {
  const tidy = ([name, value]: [string, unknown]) => [
    name,
    typeof value === 'string' ? tidyText(value) : value,
  ];
  const tidyAll = (values: Input) => Object.fromEntries(Object.entries(values).map(tidy)) as Input;
  return z.pipe(z.custom<Input>().check(z.overwrite(tidyAll)), form);
}

export function wholeNumberField(min: number, max: number) {
  return z.int().check(z.gte(min), z.lte(max));
}

export const idField = z.uuid().check(z.toLowerCase());
export const dateField = z.iso.date();
export const hourField = wholeNumberField(FIRST_HOUR, LAST_HOUR);
export const slotField = z.enum(SLOTS);
export const segmentIdField = z.string().check(z.minLength(1), z.maxLength(TEXT_LIMITS.segmentId));

// The app sends this form already, and rewriting it would be half the cost of checking a record.
const STAMP_FORM = new RegExp(`\\.\\d{3}Z$|^${LAST_MILLISECOND}\\d+Z$`);

/** Any ISO time with a zone, read as a `Stamp`. */
export const stampField = z.iso.datetime({ offset: true, abort: true }).check(
  z.overwrite((time) => (STAMP_FORM.test(time) ? time : new Date(time).toISOString())),
  z.refine((stamp) => /^\d/.test(stamp), 'The year must have four digits'),
);
