// Every indexed spelling, for resolving a typed word that is unfinished or misspelled.

import SearchableMap from 'minisearch/SearchableMap';
import { isGenericTerm, toTerm } from './tokenizer';
import { TERM_BY_SPELLING } from './vocabulary';

/** A typed word, and the cost of each term that it may stand for. */
export interface Token {
  word: string;
  term: string;
  costByTerm: Map<string, number>;
}

const COST = {
  lastWordPrefix: 0.5,
  innerWordPrefix: 1.2,
  typo: 1.1,
  secondTypo: 0.8,
  typoInKnownWord: 2.4,
};
const MIN_INNER_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

const listTranspositions = (word: string): string[] =>
  Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );

export class Lexicon {
  private readonly termBySpelling = SearchableMap.from<string>([...TERM_BY_SPELLING]);

  addTerm(term: string): void {
    this.termBySpelling.set(term, term);
  }

  resolveWords(words: string[]): Token[] {
    return words.map((word, index) => this.resolveWord(word, index === words.length - 1));
  }

  /** Repairs a stray or missing space, as in "wal mart" and "eldorado". */
  repairSpacing(words: string[]): string[] {
    const repaired: string[] = [];
    for (const word of words) {
      const previous = repaired.at(-1);
      if (previous && this.termBySpelling.has(previous + word)) {
        repaired.splice(-1, 1, previous + word);
      } else {
        repaired.push(word);
      }
    }
    return repaired.flatMap((word) => this.splitCompound(word));
  }

  private splitCompound(word: string): string[] {
    const isKnown = (part: string): boolean =>
      /^\d+$/.test(part) || this.termBySpelling.has(toTerm(part));
    if (isKnown(word)) return [word];
    for (let index = 1; index < word.length; index++) {
      const parts = [word.slice(0, index), word.slice(index)];
      if (parts.every(isKnown)) return parts;
    }
    return [word];
  }

  private resolveWord(word: string, isLast: boolean): Token {
    const term = toTerm(word);
    const costByTerm = new Map([[term, 0]]);
    const addCandidates = (terms: Iterable<string>, cost: number): void => {
      for (const candidate of terms) {
        costByTerm.set(candidate, Math.min(cost, costByTerm.get(candidate) ?? Infinity));
      }
    };

    const isNameWord = !isGenericTerm(term) && !/\d/.test(word);
    if (isLast || (isNameWord && word.length >= MIN_INNER_PREFIX_LENGTH)) {
      const cost = isLast ? COST.lastWordPrefix : COST.innerWordPrefix;
      addCandidates(this.termBySpelling.atPrefix(word).values(), cost);
    }
    if (isNameWord && word.length >= MIN_LENGTH_FOR_ONE_TYPO) {
      const isKnownWord = this.termBySpelling.has(word);
      const cost = isKnownWord ? COST.typoInKnownWord : COST.typo;
      const maxDistance = !isKnownWord && word.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
      for (const [similarTerm, distance] of this.termBySpelling
        .fuzzyGet(word, maxDistance)
        .values()) {
        addCandidates([similarTerm], cost + (distance > 1 ? COST.secondTypo : 0));
      }
      // Levenshtein distance counts two swapped letters as two edits.
      addCandidates(
        listTranspositions(word).flatMap((spelling) => this.termBySpelling.get(spelling) ?? []),
        cost,
      );
    }
    return { word, term, costByTerm };
  }
}
