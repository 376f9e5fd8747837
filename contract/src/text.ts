// How typed text is stored and counted, so that a counter in the app agrees with the server.

export const normalizeText = (text: string): string =>
  text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/** Counts code points, as PostgreSQL does. */
export const countCharacters = (text: string): number => Array.from(normalizeText(text)).length;

/** False for what PostgreSQL can't store or a screen can't show: controls and lone surrogates. */
export const isPlainText = (text: string): boolean => !/[^\P{Cc}\t\n\r]|\p{Cs}/u.test(text);
