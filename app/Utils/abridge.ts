/** The start of a user's text, on one line, for quoting it in a sentence. */
export function abridge(text: string, length: number): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}
