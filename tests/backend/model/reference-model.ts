// An in-memory implementation of the carpool rules, written independently of the server.
// Each operation returns `OK` or the expected error code, and changes state only on `OK`.

export interface ModelUser {
  isPro: boolean;
  /** The test clock stays on one date, so any Pro period doubles that date's points. */
  wasProToday: boolean;
  points: number;
}

export interface ModelRoute {
  id?: string;
  driver: ModelUser;
  days: number[];
  seats: number;
  status: string;
  deleted: boolean;
  completedRiders: ModelUser[];
}

export interface ModelRequest {
  id?: string;
  route: ModelRoute;
  rider: ModelUser;
  days: number[];
  status: string;
}

export const TODAY = { date: '2027-03-01', weekday: 1 };

export const isOpen = ({ status }: ModelRequest) => status === 'pending' || status === 'accepted';

const isSubset = (days: number[], allowedDays: number[]) =>
  days.every((day) => allowedDays.includes(day));

function changeStatus(request: ModelRequest, from: string[], to: string) {
  if (from.includes(request.status)) request.status = to;
  return request.status === to ? 'OK' : 'REQUEST_CHANGED';
}

export class ReferenceModel {
  /** Oldest first, like `requests`. */
  routes: ModelRoute[] = [];
  requests: ModelRequest[] = [];

  listRoutes(driver: ModelUser) {
    return this.routes.filter((route) => route.driver === driver && !route.deleted);
  }

  listActiveRoutes(driver: ModelUser) {
    return this.listRoutes(driver).filter(({ status }) => status === 'active');
  }

  listOpenRequests(route: ModelRoute) {
    return this.requests.filter((request) => request.route === route && isOpen(request));
  }

  listRiders(route: ModelRoute, day: number) {
    return this.listOpenRequests(route)
      .filter(({ status, days }) => status === 'accepted' && days.includes(day))
      .map(({ rider }) => rider);
  }

  createRoute(driver: ModelUser, { days, seats }) {
    if (!driver.isPro && this.listRoutes(driver).length >= 2) return 'ROUTE_LIMIT';
    this.routes.push({
      driver,
      days,
      seats,
      status: 'active',
      deleted: false,
      completedRiders: [],
    });
    return 'OK';
  }

  editRoute(route: ModelRoute, { days, seats }) {
    if (days.some((day) => this.listRiders(route, day).length > seats)) return 'SEATS_BELOW_RIDERS';
    Object.assign(route, { days, seats });
    for (const request of this.listOpenRequests(route)) {
      const remainingDays = request.days.filter((day) => days.includes(day));
      if (remainingDays.length > 0) request.days = remainingDays;
      else request.status = request.status === 'accepted' ? 'removed' : 'declined';
    }
    return 'OK';
  }

  setRouteStatus(route: ModelRoute, status: string) {
    const isAtLimit = !route.driver.isPro && this.listActiveRoutes(route.driver).length >= 2;
    if (route.status === 'paused' && status === 'active' && isAtLimit) return 'ROUTE_LIMIT';
    route.status = status;
    return 'OK';
  }

  deleteRoute(route: ModelRoute) {
    route.deleted = true;
    for (const request of this.listOpenRequests(route)) request.status = 'cancelled';
    return 'OK';
  }

  createRequest(rider: ModelUser, route: ModelRoute, days: number[]) {
    const history = this.requests.filter(
      (request) => request.route === route && request.rider === rider,
    );
    if (route.driver === rider) return 'OWN_ROUTE';
    if (route.status === 'paused') return 'ROUTE_PAUSED';
    if (!isSubset(days, route.days)) return 'INVALID_INPUT';
    if (history.some(isOpen)) return 'DUPLICATE_REQUEST';
    if (history.length >= 3) return 'TOO_MANY_REQUESTS';
    this.requests.push({ route, rider, days, status: 'pending' });
    return 'OK';
  }

  acceptRequest(request: ModelRequest) {
    const { route, days, status } = request;
    if (status === 'pending') {
      if (route.status === 'paused') return 'ROUTE_PAUSED';
      if (days.some((day) => this.listRiders(route, day).length >= route.seats)) return 'NO_SEATS';
    }
    return changeStatus(request, ['pending'], 'accepted');
  }

  declineRequest(request: ModelRequest) {
    return changeStatus(request, ['pending'], 'declined');
  }

  cancelRequest(request: ModelRequest) {
    return changeStatus(request, ['pending', 'accepted'], 'cancelled');
  }

  removeRequest(request: ModelRequest) {
    return changeStatus(request, ['accepted'], 'removed');
  }

  keepDays(request: ModelRequest, days: number[]) {
    if (!isSubset(days, request.days)) return 'INVALID_INPUT';
    request.days = days;
    return 'OK';
  }

  completeRide({ route, rider }: ModelRequest) {
    if (route.status === 'paused') return 'ROUTE_PAUSED';
    if (!route.days.includes(TODAY.weekday)) return 'NO_RIDE_ON_DATE';
    if (!this.listRiders(route, TODAY.weekday).includes(rider)) return 'NOT_A_RIDER';
    if (route.completedRiders.includes(rider)) return 'ALREADY_COMPLETED';
    route.completedRiders.push(rider);
    route.driver.points += route.driver.wasProToday ? 20 : 10;
    return 'OK';
  }

  startPro(user: ModelUser) {
    Object.assign(user, { isPro: true, wasProToday: true });
    return 'OK';
  }

  expirePro(user: ModelUser) {
    user.isPro = false;
    for (const route of this.listActiveRoutes(user).slice(2)) route.status = 'paused';
    return 'OK';
  }

  deleteAccount(user: ModelUser) {
    for (const route of this.listRoutes(user)) this.deleteRoute(route);
    for (const request of this.requests) if (request.rider === user) this.cancelRequest(request);
    return 'OK';
  }
}
