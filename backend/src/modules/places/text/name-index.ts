// An inverted index of names. A match has a cost: 0 is exact, and lower is better.

import type { Lexicon, Token } from './lexicon';
import { isGenericTerm } from './tokenizer';
import { DIRECTIONS, STOP_WORDS, STREET_TYPES } from './vocabulary';

export interface IndexedName<Value> {
  value: Value;
  terms: string[];
  /** A match needs at least one of these, so that "lane" alone doesn't find every lane. */
  keyTerms: string[];
  /** May be typed, but cost nothing when left out: the town, or a shop's street. */
  contextTerms: string[];
  baseCost: number;
}

interface Postings<Value> {
  asAnyTerm: IndexedName<Value>[];
  asKeyTerm: IndexedName<Value>[];
}

const COST = {
  contextTerm: 0.3,
  outOfOrder: 0.1,
  omittedGenericTerm: 0.1,
  omittedTerm: 0.3,
  extraStopWord: 0.15,
  extraDirection: 0.5,
  wrongDirection: 2.2,
  wrongStreetType: 1.7,
};

/** Infinity when the name cannot match without the typed term. */
function getUnmatchedCost(term: string, nameTerms: string[]): number {
  if (STOP_WORDS.has(term)) return COST.extraStopWord;
  if (STREET_TYPES.has(term)) return COST.wrongStreetType;
  if (!DIRECTIONS.has(term)) return Infinity;
  const hasPrefix = nameTerms.length > 2 && DIRECTIONS.has(nameTerms[0] ?? '');
  return hasPrefix ? COST.wrongDirection : COST.extraDirection;
}

function findCheapestTerm(token: Token, terms: string[]): { term: string; cost: number } {
  let cheapest = { term: '', cost: Infinity };
  for (const term of terms) {
    const cost = token.costByTerm.get(term) ?? Infinity;
    if (cost < cheapest.cost) cheapest = { term, cost };
  }
  return cheapest;
}

function getMatchCost(name: IndexedName<unknown>, tokens: Token[]): number {
  let remainingTerms = name.terms;
  let cost = name.baseCost;
  let hasKeyTerm = false;
  let previousIndex = 0;
  for (const token of tokens) {
    const inName = findCheapestTerm(token, remainingTerms);
    const inContext = findCheapestTerm(token, name.contextTerms);
    if (inContext.cost < inName.cost) {
      cost += inContext.cost + COST.contextTerm;
      hasKeyTerm ||= name.keyTerms.includes(inContext.term);
    } else if (inName.cost < Infinity) {
      const index = remainingTerms.indexOf(inName.term);
      cost += inName.cost + (index < previousIndex ? COST.outOfOrder : 0);
      hasKeyTerm ||= name.keyTerms.includes(inName.term);
      remainingTerms = remainingTerms.toSpliced(index, 1);
      previousIndex = index;
    } else {
      cost += getUnmatchedCost(token.term, name.terms);
      if (cost === Infinity) return cost;
    }
  }
  for (const term of remainingTerms) {
    cost += isGenericTerm(term) ? COST.omittedGenericTerm : COST.omittedTerm;
  }
  return hasKeyTerm ? cost : Infinity;
}

const countEntries = (lists: unknown[][]): number =>
  lists.reduce((count, list) => count + list.length, 0);

export class NameIndex<Value> {
  private readonly postingsByTerm = new Map<string, Postings<Value>>();

  constructor(private readonly lexicon: Lexicon) {}

  addName(name: IndexedName<Value>): void {
    for (const term of [...name.terms, ...name.contextTerms]) {
      let postings = this.postingsByTerm.get(term);
      if (!postings) {
        postings = { asAnyTerm: [], asKeyTerm: [] };
        this.postingsByTerm.set(term, postings);
        this.lexicon.addTerm(term);
      }
      postings.asAnyTerm.push(name);
      if (name.keyTerms.includes(term)) postings.asKeyTerm.push(name);
    }
  }

  /** Each matching value, with the cost of its best-matching name. */
  findMatches(tokens: Token[]): Map<Value, number> {
    const costByValue = new Map<Value, number>();
    for (const names of this.selectPostings(tokens)) {
      for (const name of names) {
        const cost = getMatchCost(name, tokens);
        if (cost < (costByValue.get(name.value) ?? Infinity)) costByValue.set(name.value, cost);
      }
    }
    return costByValue;
  }

  /**
   * A match has some token as a key term, and has every token that is not generic. Each of these
   * conditions gives a superset of the matches, so only the smallest needs scoring.
   */
  private selectPostings(tokens: Token[]): IndexedName<Value>[][] {
    const getPostings = (token: Token, role: keyof Postings<Value>): IndexedName<Value>[][] =>
      Array.from(token.costByTerm.keys(), (term) => this.postingsByTerm.get(term)?.[role] ?? []);
    return tokens
      .filter(({ term }) => !isGenericTerm(term))
      .map((token) => getPostings(token, 'asAnyTerm'))
      .reduce(
        (smallest, next) => (countEntries(next) < countEntries(smallest) ? next : smallest),
        tokens.flatMap((token) => getPostings(token, 'asKeyTerm')),
      );
  }
}
