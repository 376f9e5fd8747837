import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findInvariantViolations } from '../../../dev/server/invariants';
import { listAllPages } from '../support/route-api';
import { setUpSharedWorld } from '../support/shared-world';
import { COMMANDS, createUser } from './commands';
import { ReferenceModel } from './reference-model';

const world = setUpSharedWorld();

const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 6);
const STEP_COUNT = 120;
const USER_COUNT = 5;

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMANDS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  targetIndex: fc.nat(999),
  days: fc.constantFrom([1], [2], [1, 2]),
  schedule: fc.record({
    days: fc.constantFrom([1], [2, 3], [1, 2], [1, 2, 3]),
    seats: fc.integer({ min: 1, max: 2 }),
  }),
});

/** Returns `OK`, the error code, or undefined if the command has no target yet. */
async function runStep(state, step) {
  const command = COMMANDS[step.name];
  const targets = command.listTargets(state);
  if (targets.length === 0) return undefined;
  const target = targets[step.targetIndex % targets.length];

  const expected = command.predict(state, target, step);
  const call = command.execute(state, target, step);
  await (expected === 'OK'
    ? call
    : expect(call, step.name).rejects.toMatchObject({ code: expected }));
  return expected;
}

async function expectUserToMatchModel(model: ReferenceModel, user) {
  const expectedRoutes = model.listRoutes(user).map((route) => ({
    id: route.id,
    status: route.status,
    days: route.days,
    seatsLeft: Object.fromEntries(
      route.days.map((day) => [day, route.seats - model.listRiders(route, day).length]),
    ),
  }));
  const expectedRequests = model.requests
    .filter(({ rider }) => rider === user)
    .map(({ id, status, days }) => ({ id, status, days }));

  expect(await user.call('GET /api/me')).toMatchObject({ isPro: user.isPro, points: user.points });
  expect(await listAllPages(user, 'GET /api/routes/mine')).toMatchObject(expectedRoutes.reverse());
  expect(await listAllPages(user, 'GET /api/requests', { as: 'rider' })).toMatchObject(
    expectedRequests.reverse(),
  );
}

test(
  'random command sequences match the reference model and keep the invariants',
  { timeout: RUN_COUNT * 30_000 },
  async () => {
    const succeededCommands = new Set();
    const sequences = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

    const property = fc.asyncProperty(sequences, async (steps) => {
      const users = await Promise.all(Array.from({ length: USER_COUNT }, () => createUser(world)));
      const model = new ReferenceModel();
      for (const step of steps) {
        if ((await runStep({ world, model, users }, step)) !== 'OK') continue;
        succeededCommands.add(step.name);
        expect(await findInvariantViolations(world.context.pool), step.name).toEqual([]);
      }
      for (const user of users) await expectUserToMatchModel(model, user);
    });

    // Shrinking would replay hundreds of sequences against the database.
    await fc.assert(property, { numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });
    expect(succeededCommands).toEqual(new Set(Object.keys(COMMANDS)));
  },
);
