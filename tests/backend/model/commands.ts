// Each command applies one operation to the reference model (`predict`) and to the server (`execute`).

import { postRoute, requestSeat, postStoreEvent, subscribe } from '../support/carpool';
import { decideRequest, deleteRoute, editRoute, keepDays } from '../support/route-api';
import { isOpen, TODAY } from './reference-model';

/** An API client that also holds the model's state for that user. */
export const createUser = async (world) =>
  Object.assign(await world.createUser(), { isPro: false, wasProToday: false, points: 0 });

// Only two users drive, so that the route limit is reached often.
const listDrivers = ({ users }) => users.slice(0, 2);
const listLiveRoutes = ({ model }) => model.routes.filter(({ deleted }) => !deleted);
const listOpenRequests = ({ model }) => model.requests.filter(isOpen);

const defineStatusCommand = (status, weight) => ({
  weight,
  listTargets: (state) => listLiveRoutes(state).filter((route) => route.status !== status),
  predict: ({ model }, route) => model.setRouteStatus(route, status),
  execute: (_state, route) => editRoute(route.driver, route, { status }),
});

const defineDecisionCommand = (action) => ({
  weight: 2,
  listTargets: ({ model }) =>
    model.requests.filter(({ route, rider }) => !route.deleted && !rider.deleted),
  predict: ({ model }, request) => model[`${action}Request`](request),
  execute: (_state, request) =>
    decideRequest(action === 'cancel' ? request.rider : request.route.driver, action, request),
});

export const COMMANDS = {
  create: {
    weight: 8,
    listTargets: listDrivers,
    predict: ({ model }, driver, { schedule }) => model.createRoute(driver, schedule),
    async execute({ model }, driver, { schedule }) {
      const { id } = await postRoute(driver, schedule);
      model.routes.at(-1).id = id;
    },
  },
  edit: {
    weight: 6,
    listTargets: listLiveRoutes,
    predict: ({ model }, route, { schedule }) => model.editRoute(route, schedule),
    execute: (_state, route, { schedule }) => editRoute(route.driver, route, schedule),
  },
  pause: defineStatusCommand('paused', 2),
  resume: defineStatusCommand('active', 5),
  deleteRoute: {
    weight: 1,
    listTargets: listLiveRoutes,
    predict: ({ model }, route) => model.deleteRoute(route),
    execute: (_state, route) => deleteRoute(route.driver, route),
  },
  request: {
    weight: 24,
    listTargets: (state) =>
      listLiveRoutes(state).flatMap((route) => state.users.map((rider) => ({ route, rider }))),
    predict: ({ model }, { rider, route }, { days }) => model.createRequest(rider, route, days),
    async execute({ model }, { rider, route }, { days }) {
      const { id } = await requestSeat(rider, route, { days });
      model.requests.at(-1).id = id;
    },
  },
  accept: { ...defineDecisionCommand('accept'), weight: 18, listTargets: listOpenRequests },
  decline: defineDecisionCommand('decline'),
  cancel: defineDecisionCommand('cancel'),
  remove: defineDecisionCommand('remove'),
  keepDays: {
    weight: 2,
    listTargets: listOpenRequests,
    predict: ({ model }, request, { days }) => model.keepDays(request, days),
    execute: (_state, request, { days }) => keepDays(request.rider, request, days),
  },
  complete: {
    weight: 8,
    listTargets: listOpenRequests,
    predict: ({ model }, request) => model.completeRide(request),
    execute: (_state, { route, rider }) =>
      route.driver.call('POST /api/routes/:id/completions', {
        params: { id: route.id },
        body: { date: TODAY.date, riderIds: [rider.id] },
      }),
  },
  subscribe: {
    weight: 2,
    listTargets: (state) => listDrivers(state).filter(({ isPro }) => !isPro),
    predict: ({ model }, driver) => model.startPro(driver),
    async execute(_state, driver) {
      driver.receipt = await subscribe(driver);
    },
  },
  expire: {
    weight: 3,
    listTargets: (state) => listDrivers(state).filter(({ isPro }) => isPro),
    predict: ({ model }, driver) => model.expirePro(driver),
    execute: (_state, driver) => postStoreEvent(driver, driver.receipt, 'expire'),
  },
  deleteAccount: {
    weight: 1,
    listTargets: ({ users }) => users,
    predict: ({ model }, user) => model.deleteAccount(user),
    async execute({ users, world }, user) {
      await user.call('DELETE /api/me');
      user.deleted = true;
      users[users.indexOf(user)] = await createUser(world);
    },
  },
};
