import type { Route } from '@tuleruta/contract/schemas/routes';

type RouteSeats = Pick<Route, 'seatsLeft'>;

export const getSeatsLeft = (route: RouteSeats, day: number): number => route.seatsLeft[day] ?? 0;

export const getAvailableDays = (route: RouteSeats, days: number[]): number[] =>
  days.filter((day) => getSeatsLeft(route, day) > 0);

export const getFullDays = (route: RouteSeats, days: number[]): number[] =>
  days.filter((day) => getSeatsLeft(route, day) === 0);
