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

export class NameIndex<Value> {
  private readonly namesByKeyTerm = new Map<string, IndexedName<Value>[]>();

  constructor(private readonly lexicon: Lexicon) {}

  addName(name: IndexedName<Value>): void {
    for (const term of [...name.terms, ...name.contextTerms]) {
      if (this.namesByKeyTerm.has(term)) continue;
      this.namesByKeyTerm.set(term, []);
      this.lexicon.addTerm(term);
    }
    for (const term of name.keyTerms) this.namesByKeyTerm.get(term)?.push(name);
  }

  /** Each matching value, with the cost of its best-matching name. */
  findMatches(tokens: Token[]): Map<Value, number> {
    const costByValue = new Map<Value, number>();
    for (const term of new Set(tokens.flatMap((token) => [...token.costByTerm.keys()]))) {
      for (const name of this.namesByKeyTerm.get(term) ?? []) {
        const cost = getMatchCost(name, tokens);
        if (cost < (costByValue.get(name.value) ?? Infinity)) costByValue.set(name.value, cost);
      }
    }
    return costByValue;
  }
}
