import { KM_PER_MILE } from '@tuleruta/contract/geo';

/** Without the unit. `en-US` and `es-US` write decimals the same way. */
export const formatMiles = (distanceKm: number): string => (distanceKm / KM_PER_MILE).toFixed(1);
