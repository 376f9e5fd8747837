import { defineStrings } from '../define-strings';

export const schedule = defineStrings({
  en: {
    leaves: 'Leaves {{time}}',
    returns: 'Returns {{time}}',
    returnsToday: 'Returns today, {{time}}',
    nextDay: '{{time}} next day',
    afterMidnight: 'This leaves after midnight, so {{day}}’s ride is late {{night}} night.',
    oneWay: 'One way',
    seatsLeft_zero: 'Full',
    seatsLeft_one: '1 seat left',
    seatsLeft_other: '{{count}} seats left',
  },
  es: {
    leaves: 'Sale {{time}}',
    returns: 'Regresa {{time}}',
    returnsToday: 'Regresa hoy, {{time}}',
    nextDay: '{{time}} al otro día',
    afterMidnight:
      'Sale pasada la medianoche: el viaje del {{day}} es la noche del {{night}} al {{day}}.',
    oneWay: 'Solo ida',
    seatsLeft_zero: 'Lleno',
    seatsLeft_one: 'Queda 1 lugar',
    seatsLeft_other: 'Quedan {{count}} lugares',
  },
});
