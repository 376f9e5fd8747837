import { defineStrings } from '../define-strings';

export const requests = defineStrings({
  en: {
    status: {
      pending: 'Pending',
      accepted: 'Accepted',
      declined: 'Declined',
      cancelled: 'Cancelled',
      removed: 'Removed',
    },
    record: {
      memberSince: 'Member since {{date}}',
      ridesCompleted_zero: 'No completed rides yet',
      ridesCompleted_one: '1 ride completed',
      ridesCompleted_other: '{{count}} rides completed',
      lateCancellations_zero: 'No late cancellations in 90 days',
      lateCancellations_one: '1 date cancelled with under 12 hours’ notice in 90 days',
      lateCancellations_other: '{{count}} dates cancelled with under 12 hours’ notice in 90 days',
    },
  },
  es: {
    status: {
      pending: 'Pendiente',
      accepted: 'Aceptada',
      declined: 'Rechazada',
      cancelled: 'Cancelada',
      removed: 'Lugar retirado',
    },
    record: {
      memberSince: 'Miembro desde {{date}}',
      ridesCompleted_zero: 'Aún sin viajes completados',
      ridesCompleted_one: '1 viaje completado',
      ridesCompleted_other: '{{count}} viajes completados',
      lateCancellations_zero: 'Sin cancelaciones de última hora en 90 días',
      lateCancellations_one: '1 fecha cancelada con menos de 12 horas de aviso en 90 días',
      lateCancellations_other:
        '{{count}} fechas canceladas con menos de 12 horas de aviso en 90 días',
    },
  },
});
