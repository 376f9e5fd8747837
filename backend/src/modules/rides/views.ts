import type { Completion, Ride, Skip } from '@tuleruta/contract/schemas/rides';
import { toPerson } from '../users/views';
import type { CompletionRow } from './completion-repository';

export const toSkip = ({ routeId, date, role, originLabel, destLabel }: Ride): Skip => ({
  routeId,
  date,
  role,
  originLabel,
  destLabel,
});

export const toCompletion = ({ other, ...row }: CompletionRow): Completion => ({
  ...row,
  other: other && toPerson(other),
});
