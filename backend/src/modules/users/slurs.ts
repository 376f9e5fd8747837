import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { refuseField } from '../../infrastructure/refusal';

// In the library's dataset, but also names or common words: Kike is Enrique, "carro negro".
const ALLOWED_WORDS = new Set([
  'abo',
  'abeed',
  'anal',
  'cock',
  'cum',
  'dick',
  'dyke',
  'hooker',
  'kike',
  'negro',
  'semen',
  'sex',
  'tit',
]);
// Slurs heard in California that the list lacks, as the library's transformers spell them.
const EXTRA_SLURS = [
  'wetback',
  'beaner',
  'spic',
  'raghead',
  'towelhead',
  'maricon',
  'joto',
  'mayate',
  'puta',
  'puto',
];
// Names that its looser patterns take for a misspelt slur.
const FALSE_POSITIVES = [
  'bich',
  'bích',
  'spicer',
  'spices',
  'spiced',
  'nigar',
  'negar',
  'niger',
  'fuk',
];
const SUFFIX = /^(s|z|h|es|ed|er|ers|ing|got|gots)?(?![\p{L}\p{M}])/iu;

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ALLOWED_WORDS.has(metadata?.originalWord ?? ''));
for (const word of EXTRA_SLURS)
  dataset.addPhrase((phrase) => phrase.addPattern(parseRawPattern(word)));

const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

/** Only whole words count, since the library also finds them inside Fagundes and Yamashita. */
const hasSlur = (text: string): boolean =>
  matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const suffix = SUFFIX.exec(text.slice(endIndex + 1))?.[0];
    if (suffix === undefined || /\p{L}$/u.test(text.slice(0, startIndex))) return false;
    return !FALSE_POSITIVES.includes((text.slice(startIndex, endIndex + 1) + suffix).toLowerCase());
  });

/** Screens text that strangers will read, given as field name to value. */
export function requireNoSlurs(fields: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (text && hasSlur(text)) refuseField(field, 'OFFENSIVE');
  }
}
