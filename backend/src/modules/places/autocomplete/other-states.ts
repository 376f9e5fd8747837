// Recognizes text that ends in a state other than California, or in Mexico.

import type { Gazetteer } from '../gazetteer';
import { splitWords, toTerm } from '../text/tokenizer';
import { CONJUNCTION, DIRECTIONS, STREET_PREFIXES, TERM_BY_SPELLING } from '../text/vocabulary';

const NAME_BY_CODE = {
  al: 'alabama',
  ak: 'alaska',
  az: 'arizona',
  ar: 'arkansas',
  co: 'colorado',
  ct: 'connecticut',
  de: 'delaware',
  dc: 'district of columbia',
  fl: 'florida',
  ga: 'georgia',
  hi: 'hawaii',
  id: 'idaho',
  il: 'illinois',
  in: 'indiana',
  ia: 'iowa',
  ks: 'kansas',
  ky: 'kentucky',
  la: 'louisiana',
  me: 'maine',
  md: 'maryland',
  ma: 'massachusetts',
  mi: 'michigan',
  mn: 'minnesota',
  ms: 'mississippi',
  mo: 'missouri',
  mt: 'montana',
  ne: 'nebraska',
  nv: 'nevada',
  nh: 'new hampshire',
  nj: 'new jersey',
  nm: 'new mexico',
  ny: 'new york',
  nc: 'north carolina',
  nd: 'north dakota',
  oh: 'ohio',
  ok: 'oklahoma',
  or: 'oregon',
  pa: 'pennsylvania',
  ri: 'rhode island',
  sc: 'south carolina',
  sd: 'south dakota',
  tn: 'tennessee',
  tx: 'texas',
  ut: 'utah',
  vt: 'vermont',
  va: 'virginia',
  wa: 'washington',
  wv: 'west virginia',
  wi: 'wisconsin',
  wy: 'wyoming',
  bc: 'baja california',
  mx: 'mexico',
};

const CAPITALIZED_CODE = /,\s*[A-Z]{2}\P{L}*$/u;
const TRAILING_ZIP = /\s\d{5}(-\d{4})?\W*$/;

/** "Ma" may be the start of Manteca, and "ct" is a court. */
const mayBeLocalWord = (gazetteer: Gazetteer, code: string): boolean =>
  [...gazetteer.townsByNameKey.keys(), ...TERM_BY_SPELLING.keys()].some((word) =>
    word.startsWith(code),
  );

/** Streets are named after states too: "123 Nevada", "calle Oregon", "Hammer y Texas". */
const mayPrecedeStreet = (term: string): boolean =>
  /^\d/.test(term) ||
  term === CONJUNCTION ||
  DIRECTIONS.has(term) ||
  STREET_PREFIXES.includes(term);

export function endsInOtherState(gazetteer: Gazetteer, text: string): boolean {
  const words = splitWords(text.replace(TRAILING_ZIP, ''));
  const phrase = words.join(' ');
  return Object.entries(NAME_BY_CODE).some(([code, name]) => {
    if (phrase.endsWith(` ${code}`)) {
      return CAPITALIZED_CODE.test(text) || !mayBeLocalWord(gazetteer, code);
    }
    const precedingWord = words.at(-1 - name.split(' ').length) ?? '';
    return phrase.endsWith(` ${name}`) && !mayPrecedeStreet(toTerm(precedingWord));
  });
}
