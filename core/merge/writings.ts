import { ENTRY_DETAILS, type EntryDetails } from '../entryContent';
import { compareStamps, compareText, isLater } from '../stamps';
import type { Choice, Writing, WritingId } from './notes';
import { compareValues } from './parts';

export const idOf = ({ at, tag = '' }: WritingId) => at + tag;

/** An outbox item tags its writings with the end of its own id, and a count. */
export const tagFrom = (itemId: string, count: number) => itemId.slice(-6) + count;

/** A writing and its rewordings are one entry, which is known by the first of them. */
export const firstWritingOf = ({ at, tag, first }: Writing) => first ?? { at, ...(tag && { tag }) };

export const withoutText = ({ text, ...writing }: Writing): Writing => writing;

function newer(one?: Choice, other?: Choice): Choice | undefined {
  if (!one || !other) return one ?? other;
  const order = compareStamps(one.at, other.at) || compareValues(one.value, other.value);
  return order > 0 ? one : other;
}

/**
 * Lists each writing once, oldest first. It loses its text if any copy of it has, so neither order
 * nor repeats can change the result.
 */
export function mergeWritings(all: Writing[]): Writing[] {
  const replaced = new Set(all.filter(({ text }) => !text).map(idOf));
  const copiesOf = new Map<string, [Writing, ...Writing[]]>();
  for (const copy of all.map((one) => (replaced.has(idOf(one)) ? withoutText(one) : one))) {
    const key = `${idOf(copy)} ${copy.text}`;
    copiesOf.set(key, [copy, ...(copiesOf.get(key) ?? [])]);
  }
  return [...copiesOf].sort(([a], [b]) => compareText(a, b)).map(([, copies]) => combine(copies));
}

function combine(copies: [Writing, ...Writing[]]): Writing {
  const [{ text, at, tag }] = copies;
  const first = copies.find((copy) => copy.first)?.first;
  const writing: Writing = {
    at,
    ...(tag && { tag }),
    ...(text && { text }),
    ...(first && { first }),
  };
  const began = firstWritingOf(writing).at;
  for (const name of ENTRY_DETAILS) {
    const choice = copies.map((copy) => copy[name]).reduce(newer);
    // A later choice outlasts the text, since a rewording from another phone may yet need it.
    if (choice && isLater(choice.at, began)) writing[name] = choice;
    else if (choice && choice.value !== null && text) writing[name] = { ...choice, at: began };
  }
  return writing;
}

/** The newest choice made for the entries that have these words, under any of their wordings. */
export function choiceFor(text: string, name: keyof EntryDetails, writings: Writing[]) {
  const entries = writings
    .filter((one) => one.text === text)
    .map((one) => idOf(firstWritingOf(one)));
  return writings
    .filter((one) => entries.includes(idOf(firstWritingOf(one))))
    .map((one) => one[name])
    .reduce(newer, undefined);
}

export function detailsFor(text: string, writings: Writing[]): EntryDetails {
  return Object.fromEntries(
    ENTRY_DETAILS.map((name) => [name, choiceFor(text, name, writings)?.value ?? null]),
  ) as EntryDetails;
}
