/** The trip through bytes replaces any half of a surrogate pair, which could not be stored. */
export const storable = (text: string): string => Buffer.from(text).toString().replaceAll('\0', '');

/** The start of a text, for a message. */
export const excerpt = (text: string, length: number = 60): string =>
  text.length > length ? `${storable(text.slice(0, length)).replace(/\uFFFD$/, '')}…` : text;
