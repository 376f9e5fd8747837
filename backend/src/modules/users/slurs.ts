import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { refuseField } from '../../infrastructure/refusal';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Screens text that strangers will read, given as field name to value. */
export function refuseSlurs(fields: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (text && matcher.hasMatch(text)) refuseField(field, 'OFFENSIVE');
  }
}
