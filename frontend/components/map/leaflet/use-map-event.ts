import type { LeafletEvent, Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

export function useMapEvent<Event extends LeafletEvent>(
  map: LeafletMap,
  eventName: string,
  onEvent: (event: Event) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (event: LeafletEvent): void => handleEvent(event as Event);
    map.on(eventName, listener);
    return () => void map.off(eventName, listener);
  }, [map, eventName]);
}
