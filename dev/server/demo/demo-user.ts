// Demo data is written through the API, so it obeys every rule that real data does.

import { randomUUID } from 'node:crypto';
import type { Message } from '@tuleruta/contract/schemas/chat';
import type { Place } from '@tuleruta/contract/schemas/places';
import type { NewSeatRequest, SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { NewRoute, Route, TripEnds, TripLabels } from '@tuleruta/contract/schemas/routes';
import { toLabeledTrip } from '@tuleruta/contract/trip';
import { createAccount, type AccountFields } from '../accounts';
import { ApiClient } from '../api-client';
import type { DevServer } from '../dev-server';
import { sendSingleMessage } from '../socket-client';

export type DemoServer = Pick<DevServer, 'url' | 'context' | 'clock' | 'store' | 'outbox'>;
type Trip = TripEnds & TripLabels;

/** `origin` and `destination` are queries for the place autocomplete. */
export type Commute = Omit<NewRoute, keyof Trip | 'pickupRadiusKm'> & {
  origin: string;
  destination: string;
};

/** An accepted request, with the users on both sides of it. */
export interface Carpool {
  driver: DemoUser;
  rider: DemoUser;
  request: SeatRequest;
}

const PICKUP_RADIUS_KM = 1.5;

export class DemoUser extends ApiClient {
  constructor(
    url: string,
    override readonly token: string,
    readonly id: string,
    readonly contact: string,
    readonly displayName: string,
  ) {
    super(url, token);
  }

  static async create(
    { url, context }: DemoServer,
    fields: AccountFields,
    contact = `resident-${randomUUID().slice(0, 8)}@tuleruta.example`,
  ): Promise<DemoUser> {
    const driverConfirmedAt = fields.defaultRole === 'driver' ? context.clock.now() : null;
    const { id, token } = await createAccount(context, contact, { driverConfirmedAt, ...fields });
    return new DemoUser(url, token, id, contact, fields.displayName);
  }

  async findTrip(originQuery: string, destinationQuery: string): Promise<Trip> {
    const origin = await this.findPlace(originQuery);
    const destination = await this.findPlace(destinationQuery);
    return toLabeledTrip(origin, destination);
  }

  async createRoute({ origin, destination, ...fields }: Commute): Promise<Route> {
    const trip = await this.findTrip(origin, destination);
    const body = { ...trip, ...fields, pickupRadiusKm: PICKUP_RADIUS_KM };
    return this.call('POST /api/routes', { body });
  }

  requestSeat({ id, days }: Route, fields: Partial<NewSeatRequest> = {}): Promise<SeatRequest> {
    return this.call('POST /api/routes/:id/requests', {
      params: { id },
      body: { days, ...fields },
    });
  }

  async addRider(
    rider: DemoUser,
    route: Route,
    fields?: Partial<NewSeatRequest>,
  ): Promise<Carpool> {
    const { id } = await rider.requestSeat(route, fields);
    const request = await this.call('POST /api/requests/:id/accept', { params: { id } });
    return { driver: this, rider, request };
  }

  sendMessage(conversationId: string, body: string): Promise<Message> {
    return sendSingleMessage(this, conversationId, body);
  }

  private async findPlace(q: string): Promise<Place> {
    const [place] = (await this.call('GET /api/places', { query: { q } })).items;
    if (!place) throw new Error(`Demo data: no place matches the query "${q}".`);
    return place;
  }
}
