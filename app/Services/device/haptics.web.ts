/** Browsers have no haptics to speak of, and the library's stand-in takes the field's focus. */
export function lightTap(): void {}
