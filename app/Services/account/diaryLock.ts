/** The Web Lock that a browser tab holds for as long as it uses the diary. */
export const DIARY_LOCK = 'diary';
