import { formatTime } from '@tuleruta/contract/format';
import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { formatOnDates, formatOnWeekdays } from './dates';
import type { MessageCatalog } from './catalog';

export const en: MessageCatalog = {
  notices: {
    request_created: ({ name, to }, { days }) => ({
      title: `${name} asked for a seat`,
      body: `To ride ${formatOnWeekdays(days, 'en')} on your route to ${to}`,
    }),
    request_accepted: ({ name, to }, { days }) => ({
      title: `${name} accepted your request`,
      body: `You have a seat to ${to} ${formatOnWeekdays(days, 'en')}. Say hello and agree where to meet`,
    }),
    request_declined: ({ name, to }) => ({
      title: `${name} declined your request`,
      body: `No seat to ${to} this time. Another route may fit`,
    }),
    request_cancelled: ({ name, to }) => ({
      title: `${name} cancelled their request`,
      body: `They won't be riding with you to ${to}`,
    }),
    request_removed: ({ name, to }) => ({
      title: `${name} removed you from the route`,
      body: `You no longer have a seat to ${to}, so don't wait for this ride`,
    }),
    request_days_dropped: ({ name, to }, { days }) => ({
      title: `${name} no longer rides ${formatOnWeekdays(days, 'en')}`,
      body: `The other days to ${to} stay the same`,
    }),
    request_unanswered: ({ name, to }) => ({
      title: `${name} is waiting for your answer`,
      body: `They asked for a seat to ${to} a day ago. Even a no helps them plan`,
    }),
    pickup_changed: ({ name, from }, { place, time }) => ({
      title: `${name} updated your pickup`,
      body: `Meet at ${place || from} at ${time ? formatTime(time, 'en') : 'the usual time'}`,
    }),
    route_edited: ({ name, to }) => ({
      title: `${name} changed the route`,
      body: `Check that your ride to ${to} still works for you`,
    }),
    route_paused: ({ name, to }) => ({
      title: `${name} paused the route`,
      body: `There are no rides to ${to} for now. You keep your seat, and we'll tell you when it's back`,
    }),
    route_resumed: ({ name, to }) => ({
      title: `${name} is driving again`,
      body: `Your rides to ${to} are back on`,
    }),
    route_deleted: ({ name, to }) => ({
      title: `${name} deleted the route`,
      body: `There are no more rides to ${to} on it, so don't wait for one. Search for another route`,
    }),
    ride_skipped: ({ name, role, to }, { dates }) => ({
      title: `${name} can't ${role === 'rider' ? 'drive' : 'ride'} ${formatOnDates(dates, 'en')}`,
      body:
        role === 'rider'
          ? `You'll need another way to ${to}. You keep your seat`
          : `Don't wait for them on your way to ${to}`,
    }),
    ride_restored: ({ name, role, to }, { dates }) => ({
      title: `${name} can ${role === 'rider' ? 'drive' : 'ride'} after all`,
      body: `The ride to ${to} is back ${formatOnDates(dates, 'en')}`,
    }),
    ride_reminder: ({ role, from, to }, { date, time, place }) => ({
      title: `${role === 'rider' ? 'Your ride is' : 'You drive'} ${formatOnDates([date], 'en')} at ${formatTime(time, 'en')}`,
      body: `From ${place || from} to ${to}. Can't go? Let ${role === 'rider' ? 'your driver' : 'your riders'} know now`,
    }),
    alert_matched: ({ from, to }) => ({
      title: 'A ride matches your alert',
      body: `From ${from} to ${to}. Ask for a seat before it fills`,
    }),
    pro_ending: (_params, { date }) => ({
      title: `Your Pro ends ${formatOnDates([date], 'en')}`,
      body: `After that, only ${FREE_ROUTES} of your routes can stay active. Renew to keep them all`,
    }),
    pro_ended: (_params, { pausedRoutes }) => ({
      title: 'Your Pro has ended',
      body:
        pausedRoutes === 0
          ? 'Your routes and points stay as they are'
          : `We paused ${pausedRoutes} of your routes. Choose which ${FREE_ROUTES} to keep active`,
    }),
  },
  fallbackName: { rider: 'Your driver', driver: 'A rider' },
  reason: 'Reason',
  fields: {
    originLabel: 'Pickup area',
    destLabel: 'Destination',
    days: 'Days',
    departTime: 'Departure',
    returnTime: 'Return',
    pricePerSeat: 'Price',
  },
  change: (before, after) => `now ${after} (was ${before})`,
  oneWay: 'one way',
  movedOnMap: 'moved on the map',
  unread: (count, names) => ({
    title: `${count === 1 ? 'New message' : `${count} new messages`} from ${names}`,
    body: `Open the chat to read ${count === 1 ? 'it' : 'them'}`,
  }),
  mail: {
    open: 'Open TuleRuta',
    footer: "We wrote because a notification couldn't reach your phone. Choose what we send",
  },
};
