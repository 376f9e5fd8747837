// Keeps a Leaflet map's drawing in step with React props.

import { useQuery } from '@tanstack/react-query';
import { MINOR_DETAIL_ZOOM, type Basemap } from '@tuleruta/contract/basemap';
import { circle as createCircle, layerGroup, polyline, type Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';
import { MAP_COLORS } from '@/constants/map-colors';
import { useTheme } from '@/contexts/theme';
import { getBasemapQuery } from '@/services/api/places';
import type { MapOverlays } from '@/utils/map-overlays';
import { drawBasemapLabels } from './basemap-labels';
import { drawBasemapShapes } from './basemap-shapes';
import { useMapZoom } from './use-map-zoom';

export function useBasemapLayers(map: LeafletMap, basemap: Basemap, coveredHeight: number): void {
  const colors = MAP_COLORS[useTheme().scheme];
  const isZoomedIn = useMapZoom(map) >= MINOR_DETAIL_ZOOM;
  const { data: minorDetail } = useQuery({ ...getBasemapQuery('minor'), enabled: isZoomedIn });

  const detail = isZoomedIn ? minorDetail : undefined;

  useEffect(() => {
    const parts = detail ? [basemap, detail] : [basemap];
    const removeShapes = drawBasemapShapes(
      map,
      parts.flatMap(({ layers }) => layers),
      colors,
    );
    const removeLabels = drawBasemapLabels(
      map,
      parts.flatMap(({ labels }) => labels),
      colors,
      coveredHeight,
    );
    return () => {
      removeShapes();
      removeLabels();
    };
  }, [map, basemap, detail, colors, coveredHeight]);
}

export function useTripLayers(map: LeafletMap, { line, circle }: MapOverlays): void {
  const { scheme, colors } = useTheme();

  useEffect(() => {
    const options = { color: colors.primary, interactive: false };
    const shapes = layerGroup([polyline(line, { ...options, weight: 3, smoothFactor: 0 })]).addTo(
      map,
    );
    if (circle) {
      const fill = { fillColor: MAP_COLORS[scheme].pickupArea, fillOpacity: 1 };
      createCircle(circle.center, {
        ...options,
        ...fill,
        radius: circle.radiusKm * 1000,
        weight: 1,
        className: 'pickup-circle',
      }).addTo(shapes);
    }
    return () => void shapes.remove();
  }, [map, line, circle, scheme, colors]);
}
