/** The one measure of length for phone and server: code points, after trimming. */
export function textLength(text: string): number {
  return [...text.trim()].length;
}

/** How many characters must go for the text to fit; 0 when it does. */
export function excessLength(text: string, limit: number): number {
  // A string has no more code points than UTF-16 units, so short text needs no counting.
  return text.length <= limit ? 0 : Math.max(0, textLength(text) - limit);
}

// Accents on Latin, Greek and Cyrillic letters. Marks in other scripts change the word.
const ACCENTS = /[\u0300-\u036f]/g;

/** The form in which two phrases are compared: no case, accents or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/\s+/g, ' ')
    .trim();
}
