import type { NoticeDetails } from '@tuleruta/backend/modules/notices/rules';
import { formatNotice } from '@tuleruta/backend/modules/notices/wording/index';
import { noticeKind } from '@tuleruta/contract/schemas/notices';
import { expect, test } from 'vitest';

const DETAILS: Partial<NoticeDetails> = {
  request_created: { days: [1, 3] },
  request_accepted: { days: [1, 2, 3] },
  request_days_dropped: { days: [5] },
  pickup_changed: { place: '', time: null },
  route_edited: { before: { pricePerSeat: 3 }, after: { pricePerSeat: 2 } },
  ride_skipped: { dates: ['2027-03-02'] },
  ride_restored: { dates: ['2027-03-02', '2027-03-03'] },
  ride_reminder: { date: '2027-03-02', time: '13:15', place: '' },
  pro_ending: { date: '2027-03-08' },
  pro_ended: { pausedRoutes: 2 },
};

function renderNotice(kind, language, fields = {}) {
  const params = {
    role: 'rider' as const,
    actorName: 'Marta',
    originLabel: 'Lodi',
    destLabel: 'Tracy',
  };
  const { title, body } = formatNotice(
    { ...params, kind, details: DETAILS[kind] ?? {}, ...fields },
    language,
  );
  return `${title} | ${body}`.replace(/\s/g, ' ');
}

test.each(noticeKind.options)('%s is worded in full in each language and role', (kind) => {
  for (const role of ['rider', 'driver']) {
    const [english, spanish] = ['en', 'es'].map((language) =>
      renderNotice(kind, language, { role, actorName: null }),
    );
    expect(spanish).not.toBe(english);
    for (const text of [english, spanish]) {
      expect(text).toMatch(/^\p{Lu}.+ \| .+\.$/u);
      expect(text).not.toMatch(/undefined|null|\.\.| {2}/);
    }
  }
});

test('an edit gives each new value and the old one', () => {
  const details = {
    before: { pricePerSeat: 3, departTime: '07:30', returnTime: '16:00', originLat: 38 },
    after: { pricePerSeat: 3.5, departTime: '06:45', returnTime: null, originLat: 38.01 },
  };
  expect(renderNotice('route_edited', 'en', { details })).toContain(
    'Departure: now 6:45 AM (was 7:30 AM). Pickup area: moved on the map. ' +
      'Return: now one way (was 4:00 PM). Price: now $3.50 (was $3).',
  );
  expect(renderNotice('route_edited', 'es', { details })).toContain(
    'Precio: ahora $3.50 (antes $3).',
  );
});

test('a preset reason is translated into the language of the reader', () => {
  const details = { reason: 'Mi carro ya va lleno' };
  expect(renderNotice('request_declined', 'en', { details })).toContain('“My car is full”');
});

test('a long skip is told by its ends, with its reason', () => {
  const dates = ['2027-03-05', '2027-03-02', '2027-03-03', '2027-03-04'];
  expect(
    renderNotice('ride_skipped', 'en', { details: { dates, reason: 'Car in the shop' } }),
  ).toBe(
    "Marta can't drive on 4 dates, Tue, Mar 2 to Fri, Mar 5 | " +
      "You'll need another way to Tracy. You keep your seat. Reason: “Car in the shop”",
  );
});

test('Spanish says "a la" for one o\'clock only', () => {
  const renderReminderAt = (time) =>
    renderNotice('ride_reminder', 'es', { details: { ...DETAILS.ride_reminder, time } });
  expect(renderReminderAt('13:15')).toContain('a la 1:15');
  expect(renderReminderAt('11:15')).toContain('a las 11:15');
});

test.each([
  [[2], 'on Tuesdays', 'los martes'],
  [[0, 6], 'on Sundays and Saturdays', 'los domingos y sábados'],
  [[1, 3, 5], 'on Mondays, Wednesdays, and Fridays', 'los lunes, miércoles y viernes'],
  [[1, 2, 3, 4, 5], 'from Monday to Friday', 'de lunes a viernes'],
])('weekdays %j read "%s" and "%s"', (days, english, spanish) => {
  expect(renderNotice('request_created', 'en', { details: { days } })).toContain(
    `To ride ${english} on`,
  );
  expect(renderNotice('request_created', 'es', { details: { days } })).toContain(
    `Para ir ${spanish} en`,
  );
});

test('a Spanish date is written in full', () => {
  expect(renderNotice('ride_skipped', 'es')).toContain(
    'Marta no puede manejar el martes 2 de marzo |',
  );
});
