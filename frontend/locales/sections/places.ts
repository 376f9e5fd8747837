import { defineStrings } from '../define-strings';

export const places = defineStrings({
  en: {
    placeholder: { origin: 'Where do you start?', destination: 'Where are you going?' },
    searchLabel: 'Address, corner or place',
    searchExample: 'Like “Hammer & West”',
    useLocation: 'Use my location',
    locating: 'Finding your location…',
    chooseOnMap: 'Choose on the map',
    recent: 'Recent places',
    clearRecent: 'Clear recent places',
    matchCount_one: '{{count}} place found',
    matchCount_other: '{{count}} places found',
    approximate: 'Approximate location',
    near: 'Near {{label}}',
    notFound: {
      title: 'We couldn’t find that',
      withMap: 'Try a cross street, a nearby place or a ZIP code, or put a pin on the map.',
      withoutMap: 'Try a cross street, a nearby place or a ZIP code.',
    },
    offline: 'You’re offline. Search will work when your signal is back.',
    positionFailure: {
      denied: 'TuleRuta doesn’t have permission to use your location. Type an address instead.',
      unavailable: 'We couldn’t get your location. Check that it’s turned on, or type an address.',
    },
    openSettings: 'Open phone settings',
    pin: { hint: 'Move the map until the pin is on the spot.', confirm: 'Use this spot' },
    backToSearch: 'Back to search',
    publicSpots: {
      title: 'Choose a public spot nearby',
      reason:
        'Anyone can see where a route starts and ends, so we keep your exact address out of it.',
      distance: '{{miles}} mi away',
      area: 'General area, with no exact point',
    },
  },
  es: {
    placeholder: { origin: '¿De dónde sales?', destination: '¿A dónde vas?' },
    searchLabel: 'Dirección, esquina o sitio',
    searchExample: 'Como “Hammer y West”',
    useLocation: 'Usar mi ubicación',
    locating: 'Buscando tu ubicación…',
    chooseOnMap: 'Elegir en el mapa',
    recent: 'Sitios recientes',
    clearRecent: 'Borrar sitios recientes',
    matchCount_one: '{{count}} sitio encontrado',
    matchCount_other: '{{count}} sitios encontrados',
    approximate: 'Ubicación aproximada',
    near: 'Cerca de {{label}}',
    notFound: {
      title: 'No lo encontramos',
      withMap: 'Prueba con una esquina, un sitio cercano o un código postal, o márcalo en el mapa.',
      withoutMap: 'Prueba con una esquina, un sitio cercano o un código postal.',
    },
    offline: 'Sin conexión. Podrás buscar cuando vuelva tu señal.',
    positionFailure: {
      denied: 'TuleRuta no tiene permiso para usar tu ubicación. Mejor escribe una dirección.',
      unavailable:
        'No pudimos obtener tu ubicación. Revisa que esté activada o escribe una dirección.',
    },
    openSettings: 'Abrir configuración del celular',
    pin: {
      hint: 'Mueve el mapa hasta que el marcador quede en el punto.',
      confirm: 'Usar este punto',
    },
    backToSearch: 'Volver a buscar',
    publicSpots: {
      title: 'Elige un punto público cercano',
      reason:
        'Cualquiera puede ver dónde empieza y termina una ruta, por eso no usamos tu dirección exacta.',
      distance: 'A {{miles}} mi',
      area: 'Zona general, sin punto exacto',
    },
  },
});
