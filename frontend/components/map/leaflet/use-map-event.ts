import type { LeafletEvent, Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';

export function useMapEvent<Event extends LeafletEvent>(
  map: LeafletMap,
  eventName: string,
  onEvent: (event: Event) => void,
): void {
  useEffect(() => {
    const listener = (event: LeafletEvent): void => onEvent(event as Event);
    map.on(eventName, listener);
    return () => void map.off(eventName, listener);
  }, [map, eventName, onEvent]);
}
