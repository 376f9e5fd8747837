// The phone's map: Apple Maps on iOS and Google Maps on Android.

import type { Point } from '@tuleruta/contract/geo';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { MAP_COLORS } from '@/constants/map-colors';
import { useTheme } from '@/contexts/theme';
import { collapseOverlappingResults } from '@/utils/marker-collisions';
import type { MapCanvasProps } from './map-canvas-props';
import { MarkerSymbol } from './marker-symbol';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export function MapCanvas(props: MapCanvasProps): ReactNode {
  // Google Maps reads `userInterfaceStyle` only when it mounts.
  return <NativeMap key={useTheme().scheme} {...props} />;
}

function NativeMap({
  overlays,
  padding,
  bottomInset = 0,
  onSelect,
  onCenterChange,
}: MapCanvasProps): ReactNode {
  const { scheme, colors } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [visibleLngSpan, setVisibleLngSpan] = useState<number>();
  const hasSize = size.height > 0;
  const markers =
    hasSize && visibleLngSpan
      ? collapseOverlappingResults(overlays.markers, size.width / visibleLngSpan)
      : overlays.markers;
  const { line, circle } = overlays;
  const { south, west, north, east } = overlays.bounds;
  const { top, right, bottom, left } = padding;

  useEffect(() => {
    // Google Maps throws if it is asked to fit bounds before it has a size.
    if (!isReady || !hasSize) return;
    mapRef.current?.fitToCoordinates(
      [
        { latitude: south, longitude: west },
        { latitude: north, longitude: east },
      ],
      { edgePadding: { top, right, bottom: bottom - bottomInset, left }, animated: false },
    );
  }, [isReady, hasSize, south, west, north, east, top, right, bottom, left, bottomInset]);

  function centerOnPress({ nativeEvent }: MapPressEvent): void {
    mapRef.current?.setCamera({ center: nativeEvent.coordinate });
  }

  function handleRegionChange({ latitude, longitude, longitudeDelta }: Region): void {
    setVisibleLngSpan(longitudeDelta);
    onCenterChange?.({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      // Android applies this to a map that is null until it is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onPress={onCenterChange && centerOnPress}
      onRegionChangeComplete={handleRegionChange}
    >
      {circle && (
        <Circle
          center={toCoordinate(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={colors.primary}
          fillColor={MAP_COLORS[scheme].pickupArea}
        />
      )}
      {line.length > 0 && (
        <Polyline
          coordinates={line.map(toCoordinate)}
          strokeColor={colors.primary}
          strokeWidth={3}
        />
      )}
      {markers.map((marker, index) => (
        <Marker
          key={marker.key}
          coordinate={toCoordinate(marker.point)}
          anchor={CENTER_ANCHOR}
          zIndex={index}
          onPress={'nextResultId' in marker ? () => onSelect?.(marker.nextResultId) : undefined}
        >
          <MarkerSymbol marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
