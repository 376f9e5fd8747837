// The four accounts that a developer signs in with, and their routes.

import type { Route } from '@tuleruta/contract/schemas/routes';
import { DemoUser, type Carpool, type DemoServer } from './demo-user';
import { DEMO_CONTACTS, type DemoKind } from './logins';
import { createResident } from './residents';

export type DemoAccounts = Record<DemoKind, DemoUser>;
export type DemoRoutes = Record<'warehouse' | 'college' | 'nightShift' | 'dayShift', Route>;
export type DemoCarpools = Record<'demoRider' | 'coworker' | 'classmate' | 'nightRider', Carpool>;

export async function createDemoAccounts(server: DemoServer): Promise<DemoAccounts> {
  const rider = await DemoUser.create(server, { displayName: 'Ana Torres' }, DEMO_CONTACTS.rider);
  const driver = await DemoUser.create(
    server,
    {
      displayName: 'David Kim',
      defaultRole: 'driver',
      car: { color: 'Blue', make: 'Honda', model: 'Civic', plate: '8TUL209' },
    },
    DEMO_CONTACTS.driver,
  );
  const proDriver = await DemoUser.create(
    server,
    {
      displayName: 'Lupe Ramírez',
      defaultRole: 'driver',
      language: 'es',
      car: { color: 'Gris', make: 'Toyota', model: 'Sienna', plate: '7RUT952' },
    },
    DEMO_CONTACTS.proDriver,
  );
  const staff = await DemoUser.create(
    server,
    { displayName: 'Sam Whitfield', isStaff: true },
    DEMO_CONTACTS.staff,
  );
  const receipt = await server.store.purchase('yearly');
  await proDriver.call('POST /api/subscription', { body: { receipt } });
  return { rider, driver, proDriver, staff };
}

/** The free driver gets one route, so that posting another works and a third hits the limit. */
export async function createDemoRoutes({ driver, proDriver }: DemoAccounts): Promise<DemoRoutes> {
  return {
    warehouse: await driver.createRoute({
      origin: 'Hammer Lane & West Lane',
      destination: 'Amazon SCK1',
      days: [1, 2, 3, 4, 5],
      departTime: '07:00',
      returnTime: '16:15',
      seats: 3,
      pricePerSeat: 3.5,
      notes: 'I leave on time and can wait five minutes. Coffee is fine in the car.',
    }),
    college: await proDriver.createRoute({
      origin: 'Charter Way & El Dorado Street',
      destination: 'Delta College',
      days: [2, 4],
      departTime: '17:30',
      returnTime: '21:15',
      seats: 4,
      pricePerSeat: 2,
      notes: 'Voy a clases por la tarde. I speak English too.',
    }),
    nightShift: await proDriver.createRoute({
      origin: 'Food 4 Less Weston Ranch',
      destination: 'Amazon OAK4',
      days: [5, 6],
      departTime: '21:30',
      returnTime: '06:45',
      seats: 5,
      pricePerSeat: 5,
      notes: 'Turno de noche. Regresamos juntos en la mañana.',
    }),
    dayShift: await proDriver.createRoute({
      origin: 'March Lane & Pacific Avenue',
      destination: 'Amazon on Arch Airport Road',
      days: [1, 2, 3, 4],
      departTime: '07:30',
      returnTime: '15:00',
      seats: 5,
      pricePerSeat: 3,
      notes: 'Minivan con aire acondicionado.',
    }),
  };
}

export async function createDemoCarpools(
  server: DemoServer,
  { rider, driver, proDriver }: DemoAccounts,
  routes: DemoRoutes,
): Promise<DemoCarpools> {
  const coworker = await createResident(server, { displayName: 'Jerome Banks' });
  const classmate = await createResident(server, { displayName: 'Itzel Navarro', language: 'es' });
  const nightRider = await createResident(server, { displayName: 'Raúl Montes', language: 'es' });
  return {
    demoRider: await driver.addRider(rider, routes.warehouse, {
      note: 'I start at 7:30 in packing. I can walk to the corner.',
    }),
    coworker: await driver.addRider(coworker, routes.warehouse, { days: [1, 3, 5] }),
    classmate: await proDriver.addRider(classmate, routes.college),
    nightRider: await proDriver.addRider(nightRider, routes.nightShift),
  };
}
