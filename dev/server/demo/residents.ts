// The drivers and riders who fill search results. Nobody is expected to sign in as one of them.

import { readFile } from 'node:fs/promises';
import { language, time } from '@tuleruta/contract/schemas/fields';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import type { AccountFields } from '../accounts';
import { DemoUser, type Carpool, type DemoServer } from './demo-user';

const commuteRow = z.object({
  driver: z.string(),
  language,
  car: z.string().transform((value) => {
    const [color, make, model] = value.split(' ');
    return { color, make, model };
  }),
  /** The name of an accepted rider, or empty. */
  rider: z.string(),
  origin: z.string(),
  destination: z.string(),
  days: z.string().transform((digits) => [...digits].map(Number)),
  departTime: time,
  returnTime: time,
  seats: z.coerce.number(),
  pricePerSeat: z.coerce.number(),
  notes: z.string(),
});

type CommuteRow = z.infer<typeof commuteRow>;

// Keeps the residents' e-mail out of the terminal and the dev panel.
const NO_MAIL = { noticesByMail: false, messagesByMail: false };

export async function readCommutes(): Promise<CommuteRow[]> {
  const csv = await readFile(new URL('commutes.csv', import.meta.url));
  return z.array(commuteRow).parse(parse(csv, { columns: true }));
}

export const createResident = (server: DemoServer, fields: AccountFields): Promise<DemoUser> =>
  DemoUser.create(server, { ...fields, notifications: NO_MAIL });

/** Returns the carpool if the row names a rider. */
export async function addCommute(
  server: DemoServer,
  { driver: displayName, rider: riderName, language, car, ...commute }: CommuteRow,
): Promise<Carpool | undefined> {
  const driver = await createResident(server, {
    displayName,
    language,
    car,
    defaultRole: 'driver',
  });
  const route = await driver.createRoute(commute);
  if (!riderName) return undefined;
  const rider = await createResident(server, { displayName: riderName, language });
  return driver.addRider(rider, route);
}
