import { formatTime } from '@tuleruta/contract/format';
import { FREE_ROUTES } from '@tuleruta/contract/limits';
import { formatOnDates, formatOnWeekdays } from './dates';
import type { MessageCatalog } from './catalog';

function formatAtTime(time: string): string {
  const hour = formatTime(time, 'es');
  return `${hour.startsWith('1:') ? 'a la' : 'a las'} ${hour}`;
}

export const es: MessageCatalog = {
  notices: {
    request_created: ({ name, to }, { days }) => ({
      title: `${name} te pidió un lugar`,
      body: `Para ir ${formatOnWeekdays(days, 'es')} en tu ruta a ${to}`,
    }),
    request_accepted: ({ name, to }, { days }) => ({
      title: `${name} aceptó tu solicitud`,
      body: `Ya tienes raite a ${to} ${formatOnWeekdays(days, 'es')}. Saluda y acuerden dónde verse`,
    }),
    request_declined: ({ name, to }) => ({
      title: `${name} rechazó tu solicitud`,
      body: `Esta vez no hubo lugar para ir a ${to}. Puede que otra ruta te quede`,
    }),
    request_cancelled: ({ name, to }) => ({
      title: `${name} canceló su solicitud`,
      body: `Ya no irá contigo a ${to}`,
    }),
    request_removed: ({ name, to }) => ({
      title: `${name} te quitó de la ruta`,
      body: `Ya no tienes lugar para ir a ${to}, así que no esperes este raite`,
    }),
    request_days_dropped: ({ name, to }, { days }) => ({
      title: `${name} ya no irá ${formatOnWeekdays(days, 'es')}`,
      body: `Los demás días a ${to} siguen igual`,
    }),
    request_unanswered: ({ name, to }) => ({
      title: `${name} espera tu respuesta`,
      body: `Hace un día te pidió lugar para ir a ${to}. Hasta un no le ayuda a organizarse`,
    }),
    pickup_changed: ({ name, from }, { place, time }) => ({
      title: `${name} actualizó dónde y cuándo pasa por ti`,
      body: `Se ven en ${place || from} ${time ? formatAtTime(time) : 'a la hora de siempre'}`,
    }),
    route_edited: ({ name, to }) => ({
      title: `${name} cambió la ruta`,
      body: `Revisa si tu raite a ${to} todavía te queda`,
    }),
    route_paused: ({ name, to }) => ({
      title: `${name} puso la ruta en pausa`,
      body: `Por ahora no hay raite a ${to}. Conservas tu lugar y te avisamos cuando vuelva`,
    }),
    route_resumed: ({ name, to }) => ({
      title: `${name} reanudó la ruta`,
      body: `Ya tienes raite a ${to} otra vez`,
    }),
    route_deleted: ({ name, to }) => ({
      title: `${name} eliminó la ruta`,
      body: `Ya no habrá raite a ${to}, así que no lo esperes. Busca otra ruta`,
    }),
    ride_skipped: ({ name, role, to }, { dates }) => ({
      title: `${name} no puede ${role === 'rider' ? 'manejar' : 'ir'} ${formatOnDates(dates, 'es')}`,
      body:
        role === 'rider'
          ? `Vas a necesitar otra forma de llegar a ${to}. Conservas tu lugar`
          : `No le esperes en tu ruta a ${to}`,
    }),
    ride_restored: ({ name, role, to }, { dates }) => ({
      title: `${name} siempre sí puede ${role === 'rider' ? 'manejar' : 'ir'}`,
      body: `El raite a ${to} sigue en pie ${formatOnDates(dates, 'es')}`,
    }),
    ride_reminder: ({ role, from, to }, { date, time, place }) => ({
      title: `${role === 'rider' ? 'Tu raite es' : 'Das raite'} ${formatOnDates([date], 'es')} ${formatAtTime(time)}`,
      body: `De ${place || from} a ${to}. ¿No puedes ir? Avisa desde ahora`,
    }),
    alert_matched: ({ from, to }) => ({
      title: 'Hay un raite como el que buscas',
      body: `De ${from} a ${to}. Pide tu lugar antes de que se llene`,
    }),
    pro_ending: (_params, { date }) => ({
      title: `Tu Pro termina ${formatOnDates([date], 'es')}`,
      body: `Después solo podrás tener ${FREE_ROUTES} rutas activas. Renueva para conservarlas todas`,
    }),
    pro_ended: (_params, { pausedRoutes }) => ({
      title: 'Tu Pro terminó',
      body:
        pausedRoutes === 0
          ? 'Tus rutas y tus puntos siguen igual'
          : `Pusimos en pausa ${pausedRoutes} de tus rutas. Elige cuáles ${FREE_ROUTES} quieres dejar activas`,
    }),
  },
  fallbackName: { rider: 'Quien maneja', driver: 'Una persona' },
  reason: 'Motivo',
  fields: {
    originLabel: 'Zona de encuentro',
    destLabel: 'Destino',
    days: 'Días',
    departTime: 'Salida',
    returnTime: 'Regreso',
    pricePerSeat: 'Precio',
  },
  change: (before, after) => `ahora ${after} (antes ${before})`,
  oneWay: 'solo ida',
  movedOnMap: 'cambió en el mapa',
  unread: (count, names) => ({
    title: `${count === 1 ? 'Mensaje nuevo' : `${count} mensajes nuevos`} de ${names}`,
    body: `Abre la conversación para ${count === 1 ? 'leerlo' : 'leerlos'}`,
  }),
  mail: {
    open: 'Abre TuleRuta',
    footer:
      'Te escribimos porque no pudimos mandar una notificación a tu celular. Elige qué te enviamos',
  },
};
