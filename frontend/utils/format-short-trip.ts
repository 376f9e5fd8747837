import type { TripLabels } from '@tuleruta/contract/schemas/routes';

const removeTown = (label: string): string => label.replace(/, [^,]+$/, '');

/** Both ends of a route, for a single line. */
export const formatShortTrip = ({ originLabel, destLabel }: TripLabels): string =>
  `${removeTown(originLabel)} → ${removeTown(destLabel)}`;
