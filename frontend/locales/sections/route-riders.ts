import { defineStrings } from '../define-strings';

export const routeRiders = defineStrings({
  en: {
    title: 'Riders on route',
    paused: 'This route is paused, so it has no rides. Your riders keep their seats.',
    todayCompleted: 'Today’s ride is completed.',
    catchUp: {
      title: 'Catch up',
      body: 'Drove on one of these dates? Tap it to mark who rode.',
      action: 'Mark completed: {{date}}',
    },
    seats: {
      title: 'Seats by day',
      nobody: 'No riders',
    },
    refreshFailed: 'We couldn’t update this route’s riders and rides.',
    empty: {
      title: 'No riders yet',
      body: 'People whose requests you accept show here.',
      action: 'See requests',
    },
    pickup: {
      action: 'Set pickup',
      actionFor: 'Set pickup for {{name}}',
      title: 'Pickup for {{name}}',
      message: 'Note what you agreed. Only the two of you see it.',
      place: 'Pickup place',
      placeHint: 'Leave it empty to use the route’s start.',
      time: 'Pickup time',
      saved: 'Pickup saved',
    },
    remove: {
      action: 'Remove rider',
      actionFor: 'Remove rider {{name}}',
      title: 'Remove {{name}}?',
      message: 'They lose their seat on every day of this route, and we tell them right away.',
      success: '{{name}} was removed',
    },
  },
  es: {
    title: 'Pasajeros de la ruta',
    paused: 'Esta ruta está en pausa, así que no tiene viajes. Tus pasajeros conservan su lugar.',
    todayCompleted: 'El viaje de hoy está completado.',
    catchUp: {
      title: 'Ponte al día',
      body: '¿Manejaste uno de estos días? Tócalo para marcar quién viajó.',
      action: 'Completar el viaje: {{date}}',
    },
    seats: {
      title: 'Lugares por día',
      nobody: 'Sin pasajeros',
    },
    refreshFailed: 'No pudimos actualizar los pasajeros y viajes de esta ruta.',
    empty: {
      title: 'Aún no hay pasajeros',
      body: 'Aquí verás a las personas que aceptes.',
      action: 'Ver solicitudes',
    },
    pickup: {
      action: 'Encuentro',
      actionFor: 'Encuentro con {{name}}',
      title: 'Encuentro con {{name}}',
      message: 'Anota lo que acordaron. Solo ustedes dos lo ven.',
      place: 'Punto de encuentro',
      placeHint: 'Déjalo vacío para usar el inicio de la ruta.',
      time: 'Hora de encuentro',
      saved: 'Encuentro guardado',
    },
    remove: {
      action: 'Quitar',
      actionFor: 'Quitar de la ruta a {{name}}',
      title: '¿Quitar a {{name}}?',
      message: 'Pierde su lugar todos los días de esta ruta y le avisamos de inmediato.',
      success: 'Quitaste a {{name}}',
    },
  },
});
