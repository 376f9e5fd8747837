import { defineStrings } from '../define-strings';

export const history = defineStrings({
  en: {
    title: 'Rides and points',
    pointRule:
      'Drivers get {{free}} points for each rider on a completed ride, or {{pro}} with Pro.',
    description: {
      rider: 'Drove you to {{destination}}',
      driver: 'Rode with you to {{destination}}',
    },
    pointUnit: 'points',
    empty: {
      title: 'No completed rides yet',
      body: 'A ride shows here once its driver marks it completed.',
    },
  },
  es: {
    title: 'Viajes y puntos',
    pointRule:
      'Quien maneja recibe {{free}} puntos por persona en cada viaje completado, o {{pro}} con Pro.',
    description: { rider: 'Te llevó a {{destination}}', driver: 'Viajó contigo a {{destination}}' },
    pointUnit: 'puntos',
    empty: {
      title: 'Aún no hay viajes completados',
      body: 'Un viaje aparece aquí cuando quien maneja lo marca como completado.',
    },
  },
});
