import type { Route } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/shared/layout';
import { TripLine } from '@/components/shared/trip-line';
import { PricePill } from './price-pill';

/** The top of a route's card: both ends, and the price of a seat. */
export function PricedTrip({ route }: { route: Route }): ReactNode {
  return (
    <Row>
      <Column grow>
        <TripLine trip={route} />
      </Column>
      <PricePill price={route.pricePerSeat} />
    </Row>
  );
}
