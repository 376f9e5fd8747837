import { defineStrings } from '../define-strings';

export const inbox = defineStrings({
  en: {
    title: 'Seat requests',
    groups: {
      pending: 'Waiting for your answer',
      accepted: 'Riding with you',
      declined: 'Declined requests',
      cancelled: 'Cancelled requests',
      removed: 'Removed riders',
    },
    empty: {
      title: 'No requests yet',
      body: 'They’ll show here. Sharing a route’s link with coworkers is the quickest way to fill it.',
      action: 'Go to my routes',
    },
    card: 'Request from {{name}}',
    requestedOn: 'Asked on {{date}}',
    note: 'Their note',
    accept: 'Accept',
    decline: 'Decline',
    routePaused: 'This route is paused. Resume it to accept.',
    allDaysFull: 'Full on {{days}}. To accept, add a seat to the route.',
    someDaysFull: 'Full on {{days}}. Add a seat, or ask them to keep only the days with room.',
    toasts: { accept: '{{name}} has a seat.', decline: 'We told {{name}}.' },
    declineSheet: {
      title: 'Decline this request?',
      body: 'We’ll tell {{name}} now, with your reason, so they can look for another ride.',
      confirm: 'Decline request',
    },
  },
  es: {
    title: 'Solicitudes',
    groups: {
      pending: 'Esperan tu respuesta',
      accepted: 'Viajan contigo',
      declined: 'Solicitudes rechazadas',
      cancelled: 'Solicitudes canceladas',
      removed: 'Lugares retirados',
    },
    empty: {
      title: 'Aún no hay solicitudes',
      body: 'Aquí las verás. Para llenar una ruta más rápido, comparte su enlace con tus compañeros.',
      action: 'Ir a mis rutas',
    },
    card: 'Solicitud de {{name}}',
    requestedOn: 'Pidió lugar el {{date}}',
    note: 'Su nota',
    accept: 'Aceptar',
    decline: 'Rechazar',
    routePaused: 'Esta ruta está en pausa. Reanúdala para aceptar.',
    allDaysFull: 'Sin lugar: {{days}}. Para aceptar, agrega un lugar a la ruta.',
    someDaysFull: 'Sin lugar: {{days}}. Agrega uno, o pídele que deje solo los días con lugar.',
    toasts: { accept: '{{name}} ya tiene lugar.', decline: 'Ya le avisamos a {{name}}.' },
    declineSheet: {
      title: '¿Rechazar la solicitud?',
      body: 'Le avisaremos a {{name}} ahora, con tu motivo, para que pueda buscar otro raite.',
      confirm: 'Rechazar solicitud',
    },
  },
});
