import type { Completion } from '@tuleruta/contract/schemas/rides';
import { toPerson } from '../users/views';
import type { CompletionRow } from './completion-repository';

export const toCompletion = ({ other, ...row }: CompletionRow): Completion => ({
  ...row,
  other: other && toPerson(other),
});
