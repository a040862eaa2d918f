import deburr from 'lodash/deburr.js';

/** The one measure of length for phone and server: code points, after trimming. */
export function textLength(text: string): number {
  return [...text.trim()].length;
}

/** How many characters must go for the text to fit; 0 when it does. */
export function excessLength(text: string, limit: number): number {
  // A string has no more code points than UTF-16 units, so short text needs no counting.
  return text.length <= limit ? 0 : Math.max(0, textLength(text) - limit);
}

// U+2800 is the empty Braille cell, which Unicode counts as a symbol.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Whether there is nothing to see: only spaces, or characters such as a zero-width joiner. */
export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/** Typed text as it is saved: trimmed, and empty if it is blank. */
export function tidyText(text: string): string {
  return isBlank(text) ? '' : text.trim();
}

// Soft hyphens, zero-width spaces, direction marks and emoji styles come along with pasted text.
// The joiners U+200C and U+200D stay, since they change Persian words and emoji.
const LAYOUT_HINTS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]|\ufe0e|\ufe0f/g;

// With the primes and lone accents that keyboards give in place of an apostrophe.
const QUOTES = /[\p{Quotation_Mark}`´ʻʼ′″]+/gu;
const DASHES = /\p{Dash}+/gu;

/**
 * Two texts are the same phrase when this is equal. It ignores case, spacing, Unicode form and the
 * style of quotes and dashes.
 */
export function phraseOf(text: string): string {
  return text
    .replace(QUOTES, "'")
    .replace(DASHES, '-')
    .normalize('NFKD')
    .replace(LAYOUT_HINTS, '')
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i')
    .replace(/\s+/g, ' ')
    .trim();
}

// Hebrew points, Arabic vowel signs and the stroke that stretches an Arabic word. Writers mostly
// leave them out, whereas the marks of Indic scripts, Thai and kana change the word.
const OPTIONAL_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|\u0640/g;

const APOSTROPHES = /\b'/g;

/**
 * The form in which typed text is matched: as `phraseOf`, without accents or apostrophes. Phones
 * store it, so a change to either needs a migration.
 */
export function foldText(text: string): string {
  return deburr(phraseOf(text)).replace(OPTIONAL_MARKS, '').replace(APOSTROPHES, '').trim();
}
