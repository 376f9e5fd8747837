import { CONJUNCTION, DIRECTIONS, STOP_WORDS, STREET_TYPES, TERM_BY_SPELLING } from './vocabulary';

/** Lower-case words without accents or punctuation. Symbols that join streets become a word. */
export function splitWords(text: string): string[] {
  const plainText = text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[&@/+]/g, ` ${CONJUNCTION} `);
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The canonical form of a word: "ln" gives "lane", and "8th" and "octava" give "8". */
export const toTerm = (word: string): string =>
  TERM_BY_SPELLING.get(word) ?? word.replace(/^(\d+)(st|nd|rd|th|ra|da|ta|ma|va|na)$/, '$1');

export const toTerms = (text: string): string[] => splitWords(text).map(toTerm);

/** Equal for two spellings of one name. */
export const toNameKey = (text: string): string => toTerms(text).join(' ');

export const isGenericTerm = (term: string): boolean =>
  STOP_WORDS.has(term) || DIRECTIONS.has(term) || STREET_TYPES.has(term);
