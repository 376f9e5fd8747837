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
    routeDeleted: 'Route deleted',
    routePaused: 'Route paused',
    fullDays:
      'Full right now: {{days}}. The driver can accept only when all your days have a seat.',
    reason: 'Reason',
    message: 'Message',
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
    routeDeleted: 'Ruta eliminada',
    routePaused: 'Ruta en pausa',
    fullDays:
      'Lleno por ahora: {{days}}. Solo te pueden aceptar cuando haya lugar en todos tus días.',
    reason: 'Motivo',
    message: 'Mensaje',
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
