/** The start of a user's text, for quoting it in a sentence. */
export function abridge(text: string, length: number): string {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length).join('')}…` : text;
}
