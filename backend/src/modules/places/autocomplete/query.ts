// Separates typed text into the name to look up and the apartment, town, state and ZIP code.

import type { Gazetteer, Town } from '../gazetteer';
import type { Token } from '../text/lexicon';
import { splitWords, toNameKey } from '../text/tokenizer';

export interface Query {
  words: string[];
  zip: string | undefined;
  /** The name key of the text that a comma or the state marks as the town. */
  explicitTownKey: string | undefined;
}

/** One way to read the words. In "Main St Lodi" the last may be the town or part of a name. */
export interface Interpretation {
  tokens: Token[];
  town?: Town;
}

/** More than any listed corner has; it bounds the work of one query. */
const MAX_WORDS = 20;
const MAX_TOWN_WORDS = 4;
const STATE_WORDS = new Set(['ca', 'cal', 'calif', 'california']);

const UNIT =
  /\b(apt|apartment|unit|suite|ste|spc|space|bldg|apto|apartamento|depto|dpto|departamento|unidad)(\b[\s.#]*([a-z]?-?\d[\w-]*|[a-z]\b|$)|\d\w*)/gi;
/** "#" marks an apartment after a house number, but the house number in "Calle Hammer #3600". */
const UNIT_AFTER_HOUSE_NUMBER = /(?<=^\d.*)#\s*[\w-]*/;
const HOUSE_NUMBER_SUFFIX = /(?<=^\d+)(\s+1\/2|\s*½|-?[a-d]|-\d+)(?=[\s,])/i;
const COUNTRY = /[\s,]+(usa?|u\.s\.a?|united states|ee\.? ?uu|estados unidos)\W*$/i;
const ZIP = /\b(9\d{4})(-\d{0,4})?\W*$/;
const UNFINISHED_ZIP = /(?<=\w[\s,]+(ca|california)[\s,]+)9\d{0,3}$/i;
const STATE_AFTER_COMMA = /,\s*(ca|calif|california)\W*$/i;

export function parseQuery(text: string): Query {
  const address = text
    .trim()
    .replace(UNIT, ' ')
    .replace(UNIT_AFTER_HOUSE_NUMBER, ' ')
    .replace(HOUSE_NUMBER_SUFFIX, '')
    .replace(COUNTRY, '');
  const withoutZip = address.replace(ZIP, '').replace(UNFINISHED_ZIP, '');
  const name = withoutZip.replace(STATE_AFTER_COMMA, '');
  const segments = name.split(',').map(toNameKey).filter(Boolean);
  const hasState = name !== withoutZip;
  const words = splitWords(name).slice(0, MAX_WORDS);
  const zip = ZIP.exec(address)?.[1];
  return {
    words: words.length === 0 && zip ? [zip] : words,
    zip,
    explicitTownKey: segments.length > 1 || hasState ? segments.at(-1) : undefined,
  };
}

function splitTrailingTown(gazetteer: Gazetteer, tokens: Token[]): Interpretation[] {
  for (let length = Math.min(MAX_TOWN_WORDS, tokens.length); length > 0; length--) {
    const terms = tokens.slice(-length).map(({ term }) => term);
    const town = gazetteer.townsByNameKey.get(terms.join(' '));
    if (town) return [{ tokens: tokens.slice(0, -length), town }];
  }
  return [];
}

export function listInterpretations(gazetteer: Gazetteer, words: string[]): Interpretation[] {
  const tokens = gazetteer.lexicon.resolveWords(words);
  const interpretations = [{ tokens }, ...splitTrailingTown(gazetteer, tokens)];
  if (!STATE_WORDS.has(words.at(-1) ?? '')) return interpretations;
  // California is also a street, so it is read as the state only after a town.
  const withoutState = tokens.slice(0, -1);
  const withTown = splitTrailingTown(gazetteer, withoutState);
  if (withTown.length === 0) return interpretations;
  return [{ tokens: withoutState }, ...withTown, ...interpretations];
}

export const dropTrailingState = (words: string[]): string[] =>
  STATE_WORDS.has(words.at(-1) ?? '') ? words.slice(0, -1) : words;
