import { defineStrings } from '../define-strings';

export const map = defineStrings({
  en: {
    label: 'Map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    credit: '© OpenStreetMap contributors',
    offline: 'The map will load when your signal is back.',
    failed: 'The map didn’t load.',
    reload: 'Reload map',
  },
  es: {
    label: 'Mapa',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    credit: '© colaboradores de OpenStreetMap',
    offline: 'El mapa se cargará cuando vuelva tu señal.',
    failed: 'No se pudo cargar el mapa.',
    reload: 'Recargar mapa',
  },
});
