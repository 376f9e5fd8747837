import { CITY_CENTER, SERVICE_RADIUS_KM } from '@tuleruta/contract/geo';
import { latLng, map as createLeafletMap, type Map as LeafletMap } from 'leaflet';

export const SHAPE_PANE = 'basemapShapes';
export const LABEL_PANE = 'basemapLabels';

/** Wide enough that the centre can be moved a little past the edge of the service area. */
const PANNABLE_WIDTH_METERS = 5 * SERVICE_RADIUS_KM * 1000;

export function createMap(container: HTMLElement): LeafletMap {
  const map = createLeafletMap(container, {
    center: CITY_CENTER,
    zoom: 11,
    minZoom: 7,
    maxZoom: 16,
    zoomSnap: 0.25,
    maxBounds: latLng(CITY_CENTER).toBounds(PANNABLE_WIDTH_METERS),
    zoomControl: false,
    attributionControl: false,
    // The wheel scrolls the page that the map is in.
    scrollWheelZoom: false,
    // Leaflet throws if a map is removed during a zoom animation.
    zoomAnimation: false,
    // The window can be resized while this map's screen is hidden and measures 0 by 0.
    trackResize: false,
  });
  // Both lie under Leaflet's overlay pane, whose z-index is 400.
  map.createPane(SHAPE_PANE).style.zIndex = '200';
  map.createPane(LABEL_PANE).style.zIndex = '300';
  return map;
}
