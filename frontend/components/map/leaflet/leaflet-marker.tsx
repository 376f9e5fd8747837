import type { Point } from '@tuleruta/contract/geo';
import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

// Leaflet adds a marker's y in pixels to its z-index, so one step must exceed the map's height.
const Z_INDEX_STEP = 1000;
const CENTERED_STYLE = { width: 'max-content', transform: 'translate(-50%, -50%)' };

interface LeafletMarkerProps extends PropsWithChildren {
  map: LeafletMap;
  point: Point;
  zIndex: number;
}

/** Shows `children` centred on `point`. */
export function LeafletMarker({
  map,
  point: { lat, lng },
  zIndex,
  children,
}: LeafletMarkerProps): ReactNode {
  const [container] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = divIcon({ html: container, className: '', iconSize: [0, 0] });
    const marker = createMarker([lat, lng], {
      icon,
      interactive: false,
      keyboard: false,
      zIndexOffset: zIndex * Z_INDEX_STEP,
    });
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, container, lat, lng, zIndex]);

  return createPortal(<div style={CENTERED_STYLE}>{children}</div>, container);
}
