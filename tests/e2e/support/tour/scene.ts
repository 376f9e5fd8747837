// The accounts that the tour signs in with. Users' own text is in Spanish, so that any English on
// a Spanish screen comes from the app.

import type { Language } from '@tuleruta/contract/language';
import { sendSingleMessage } from '../../../../dev/server/socket-client';
import { completeRide, skipDate } from '../../../backend/rides/support';
import {
  postRoute,
  requestSeat,
  seatRider,
  postStoreEvent,
  subscribe,
} from '../../../backend/support/carpool';
import type { World } from '../../../backend/support/world';
import { createConfirmedDriver } from '../driver-steps';

const MONDAY = '2027-03-01';
const WEDNESDAY_MORNING = '2027-03-03T06:00:00-08:00';
const FRIDAY = '2027-03-05';

async function createFormerProDriver(world: World, language: Language) {
  const driver = await createConfirmedDriver(world, { displayName: 'Lupe Ramírez', language });
  const receipt = await subscribe(driver);
  for (const departTime of ['07:00', '07:15', '07:45']) await postRoute(driver, { departTime });
  await postStoreEvent(driver, receipt, 'expire');
  return driver;
}

export async function createTourAccounts(world: World, language: Language) {
  const rider = await world.createUser({ displayName: 'Ana Cortez', language });
  const applicant = await world.createUser({ displayName: 'Mateo Cruz' });
  const blockedUser = await world.createUser({ displayName: 'Raúl Montes' });
  const staff = await world.createUser({ displayName: 'Sara Vega', language, isStaff: true });
  const formerProDriver = await createFormerProDriver(world, language);
  const driver = await createConfirmedDriver(world, {
    displayName: 'Rosa Medina',
    language,
    car: { make: 'Toyota', model: 'Sienna', color: 'Gris', plate: '7RUT952' },
  });

  await postRoute(driver, { days: [6], departTime: '21:30', returnTime: '06:45' });
  const route = await postRoute(driver, { returnTime: '16:15', notes: 'Salgo puntual.' });
  const { conversationId } = await seatRider(driver, rider, route);
  await sendSingleMessage(rider, conversationId, '¿Pasas por la esquina?');
  await sendSingleMessage(driver, conversationId, 'Claro, ahí te veo.');
  await completeRide(driver, route, MONDAY, [rider]);

  await world.setClock(WEDNESDAY_MORNING);
  await skipDate(driver, route, FRIDAY);
  await requestSeat(applicant, route, { days: [2, 4], note: 'Mi carro está en el taller.' });
  await rider.call('PUT /api/blocks/:userId', { params: { userId: blockedUser.id } });
  await rider.call('POST /api/reports', {
    body: {
      userId: driver.id,
      routeId: route.id,
      reason: 'no_show',
      details: 'Esperé media hora.',
    },
  });
  await world.runDueWork();
  return { newcomer: null, rider, driver, formerProDriver, staff };
}

export type TourAccounts = Awaited<ReturnType<typeof createTourAccounts>>;
