// The last day: chats, pending requests, an alert and a report, so that no screen starts empty.

import assert from 'node:assert';
import { HOUR_MS, MINUTE_MS } from '@tuleruta/contract/calendar';
import type { DemoAccounts, DemoCarpools, DemoRoutes } from './demo-accounts';
import type { DemoServer } from './demo-user';
import type { RewindClock } from './history';
import { createResident } from './residents';

interface DemoState extends DemoAccounts {
  server: DemoServer;
  rewindClock: RewindClock;
  routes: DemoRoutes;
  carpools: DemoCarpools;
}

async function addPickupChat({ rider, driver, carpools, rewindClock }: DemoState): Promise<void> {
  const { id, conversationId } = carpools.demoRider.request;
  assert(conversationId, `Request ${id} has no conversationId`);
  rewindClock(20 * HOUR_MS);
  await rider.sendMessage(conversationId, 'Hi David! They closed the sidewalk at our corner.');
  await rider.sendMessage(conversationId, 'Could we meet at the bus stop instead?');
  rewindClock(19 * HOUR_MS);
  await driver.sendMessage(conversationId, 'Sure. South side of Hammer, at 6:55?');
  await rider.sendMessage(conversationId, 'Perfect, thank you 🙏');
  rewindClock(40 * MINUTE_MS);
  await driver.call('PUT /api/requests/:id/pickup', {
    params: { id },
    body: { place: 'Bus stop on the south side of Hammer Ln', time: '06:55' },
  });
  await driver.sendMessage(conversationId, 'I saved the new pickup. See you there!');
}

async function addClassmateChat({ proDriver, carpools, rewindClock }: DemoState): Promise<void> {
  const { rider, request } = carpools.classmate;
  assert(request.conversationId, `Request ${request.id} has no conversationId`);
  rewindClock(13 * HOUR_MS);
  await proDriver.sendMessage(
    request.conversationId,
    'Hola, Itzel. El martes paso por ti a las 5:30 para ir a Delta.',
  );
  await rider.sendMessage(request.conversationId, '¿En la esquina de la panadería?');
  await proDriver.sendMessage(request.conversationId, 'Ahí mismo. Voy en la Sienna gris.');
  rewindClock(11 * HOUR_MS);
  await rider.sendMessage(request.conversationId, 'Oye, el jueves tengo examen.');
  await proDriver.sendMessage(request.conversationId, 'No te preocupes, yo te espero. ¡Suerte!');
  rewindClock(10 * HOUR_MS);
  await rider.sendMessage(request.conversationId, '¡Mil gracias! Salgo como a las 9:30.');
}

async function addPendingRequests({
  server,
  rider,
  routes,
  rewindClock,
}: DemoState): Promise<void> {
  rewindClock(9 * HOUR_MS);
  const newHire = await createResident(server, { displayName: 'Keisha Moore' });
  await newHire.requestSeat(routes.warehouse, {
    note: 'I start next week and the first bus gets me there too late.',
  });
  rewindClock(3 * HOUR_MS);
  await rider.requestSeat(routes.college, { days: [2], note: 'I have a night class on Tuesdays.' });
  rewindClock(2 * HOUR_MS);
  const partTimer = await createResident(server, { displayName: 'Mateo Cruz', language: 'es' });
  await partTimer.requestSeat(routes.warehouse, {
    days: [2, 4],
    note: 'Solo martes y jueves. Mi carro está en el taller.',
  });
}

async function addReport({ server, driver, routes, rewindClock }: DemoState): Promise<void> {
  rewindClock(22 * HOUR_MS);
  const scammer = await createResident(server, { displayName: 'Rick Dalton' });
  const { id, conversationId } = await scammer.requestSeat(routes.warehouse);
  assert(conversationId, `Request ${id} has no conversationId`);
  const message = await scammer.sendMessage(
    conversationId,
    'I can pay for the whole year today. Just send me your bank login so I can deposit it.',
  );
  rewindClock(21 * HOUR_MS);
  await driver.sendMessage(conversationId, 'No thanks. Cash only.');
  await driver.call('POST /api/requests/:id/decline', { params: { id } });
  await driver.call('POST /api/reports', {
    body: {
      userId: scammer.id,
      messageId: message.id,
      reason: 'scam',
      details: 'He asked for my bank login in his first message.',
    },
  });
}

async function addAlert({ rider }: DemoState): Promise<void> {
  const trip = await rider.findTrip('Hammer Lane & West Lane', 'Costco Lodi');
  await rider.call('POST /api/alerts', {
    body: { ...trip, days: [6], earliest: '08:00', latest: '09:30' },
  });
}

export async function addRecentActivity(state: DemoState): Promise<void> {
  await addReport(state);
  await addPickupChat(state);
  await addClassmateChat(state);
  await addPendingRequests(state);
  await addAlert(state);
}
