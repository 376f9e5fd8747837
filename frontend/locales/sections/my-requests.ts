import { defineStrings } from '../define-strings';

export const myRequests = defineStrings({
  en: {
    title: 'My requests',
    groups: {
      pending: 'Waiting for an answer',
      accepted: 'Your seats',
      declined: 'Declined requests',
      cancelled: 'Cancelled requests',
      removed: 'Ended by the driver',
    },
    card: 'Request to {{name}}',
    requestedOn: 'Requested {{date}}',
    note: 'Your note',
    pickup: {
      title: 'Agreed pickup',
      notAgreed: 'Message the driver to agree where to meet.',
      paused: 'There are no rides while the route is paused. You keep your seat.',
    },
    empty: {
      title: 'No requests yet',
      body: 'Ask for a seat on a route, and the answer shows up here.',
      action: 'Find a ride',
    },
    cancel: {
      pending: {
        title: 'Cancel this request?',
        body: 'We’ll tell {{name}} that you no longer need the seat.',
        confirm: 'Cancel request',
      },
      accepted: {
        title: 'Give up your seat?',
        body: 'This ends your seat for every week, and we’ll tell {{name}}. To miss just one date, use My week on Home.',
        confirm: 'Give up seat',
      },
      done: 'Request cancelled',
    },
    dropDays: {
      title: 'Drop a day',
      body: 'Tap the days you no longer need. They’re dropped every week, and you keep the rest. To get one back, you’d have to cancel this request and ask again.',
      keptDays: 'Days you keep',
      noDays: 'Keep at least one day, or cancel the request instead.',
      confirm_zero: 'Drop days',
      confirm_one: 'Drop {{days}}',
      confirm_other: 'Drop {{count}} days',
      done: 'Your days are updated',
    },
  },
  es: {
    title: 'Mis solicitudes',
    groups: {
      pending: 'Esperando respuesta',
      accepted: 'Tus lugares',
      declined: 'Solicitudes rechazadas',
      cancelled: 'Solicitudes canceladas',
      removed: 'Terminadas por quien maneja',
    },
    card: 'Solicitud para {{name}}',
    requestedOn: 'Pediste lugar el {{date}}',
    note: 'Tu nota',
    pickup: {
      title: 'Encuentro acordado',
      notAgreed: 'Escríbele a quien maneja para acordar dónde verse.',
      paused: 'No hay viajes mientras la ruta esté en pausa. Conservas tu lugar.',
    },
    empty: {
      title: 'Aún no tienes solicitudes',
      body: 'Pide lugar en una ruta y aquí verás la respuesta.',
      action: 'Buscar raite',
    },
    cancel: {
      pending: {
        title: '¿Cancelar tu solicitud?',
        body: 'Le avisaremos a {{name}} que ya no necesitas el lugar.',
        confirm: 'Cancelar solicitud',
      },
      accepted: {
        title: '¿Dejar tu lugar?',
        body: 'Dejas tu lugar de todas las semanas y le avisaremos a {{name}}. Para faltar solo una fecha, usa Mi semana en Inicio.',
        confirm: 'Dejar mi lugar',
      },
      done: 'Solicitud cancelada',
    },
    dropDays: {
      title: 'Quitar días',
      body: 'Toca los días que ya no necesitas. Se quitan de todas las semanas y conservas los demás. Para recuperar uno, tendrías que cancelar esta solicitud y hacer otra.',
      keptDays: 'Días que conservas',
      noDays: 'Conserva al menos un día, o mejor cancela la solicitud.',
      confirm_zero: 'Quitar días',
      confirm_one: 'Quitar el {{days}}',
      confirm_other: 'Quitar {{count}} días',
      done: 'Actualizamos tus días',
    },
  },
});
