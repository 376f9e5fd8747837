import 'leaflet/dist/leaflet.css';
import type { Basemap } from '@tuleruta/contract/basemap';
import { CRS, type LeafletMouseEvent, type Map as MapInstance, type Point as Pixel } from 'leaflet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '@/components/shared/icon-button';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { MapMarker } from '@/utils/map-overlays';
import { collapseOverlappingResults } from '@/utils/marker-collisions';
import type { MapCanvasProps } from '../map-canvas-props';
import { MapCredit } from '../map-credit';
import { MarkerSymbol } from '../marker-symbol';
import { useStyles } from '../styles/route-map.styles';
import { createMap } from './create-map';
import { LeafletMarker } from './leaflet-marker';
import { useMapEvent } from './use-map-event';
import { useBasemapLayers, useTripLayers } from './use-map-layers';
import { useMapZoom } from './use-map-zoom';

// The z-index keeps Leaflet's panes under the buttons.
const CONTAINER_STYLE = { flex: 1, zIndex: 0, background: 'none', outlineOffset: -2 };

interface LeafletMapProps extends MapCanvasProps {
  basemap: Basemap;
}

export function LeafletMap(props: LeafletMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapInstance>();
  const [hasSize, setHasSize] = useState(false);

  useEffect(() => {
    if (!containerRef.current) return;
    const createdMap = createMap(containerRef.current);
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height === 0) return;
    map?.invalidateSize();
    setHasSize(true);
  }

  return (
    <View testID="map" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <div ref={containerRef} role="group" aria-label={t('map.label')} style={CONTAINER_STYLE} />
      {map && hasSize && <MapContent {...props} map={map} />}
      {props.onCenterChange && (
        <View style={styles.zoomButtons}>
          <IconButton
            variant="header"
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => map?.zoomIn()}
          />
          <IconButton
            variant="header"
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => map?.zoomOut()}
          />
        </View>
      )}
      <MapCredit style={[styles.cornerCredit, { bottom: props.bottomInset ?? 0 }]} />
    </View>
  );
}

/** Markers are smaller than a touch target, so a tap goes to the nearest one. */
function findTappedResultId(
  map: MapInstance,
  markers: MapMarker[],
  tap: Pixel,
): string | undefined {
  return markers
    .filter((marker) => 'nextResultId' in marker)
    .map(({ point, nextResultId }) => ({
      nextResultId,
      distance: map.latLngToContainerPoint(point).distanceTo(tap),
    }))
    .filter(({ distance }) => distance <= MIN_TARGET_SIZE)
    .sort((a, b) => a.distance - b.distance)[0]?.nextResultId;
}

function MapContent({
  map,
  basemap,
  overlays,
  padding,
  onSelect,
  onCenterChange,
}: LeafletMapProps & { map: MapInstance }): ReactNode {
  const { south, west, north, east } = overlays.bounds;
  const { top, right, bottom, left } = padding;
  const pixelsPerDegreeLng = CRS.EPSG3857.scale(useMapZoom(map)) / 360;
  const markers = collapseOverlappingResults(overlays.markers, pixelsPerDegreeLng);

  useMapEvent(map, 'moveend', () => {
    const { lat, lng } = map.getCenter();
    onCenterChange?.({ lat, lng });
  });
  useMapEvent(map, 'click', ({ latlng, containerPoint }: LeafletMouseEvent) => {
    if (onCenterChange) map.panTo(latlng, { animate: false });
    const resultId = findTappedResultId(map, markers, containerPoint);
    if (resultId) onSelect?.(resultId);
  });
  useEffect(() => {
    map.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { paddingTopLeft: [left, top], paddingBottomRight: [right, bottom], animate: false },
    );
  }, [map, south, west, north, east, top, right, bottom, left]);
  useBasemapLayers(map, basemap, bottom);
  useTripLayers(map, overlays);

  return markers.map((marker, index) => (
    <LeafletMarker key={marker.key} map={map} point={marker.point} zIndex={index}>
      <MarkerSymbol marker={marker} />
    </LeafletMarker>
  ));
}
