import type { Point } from '@tuleruta/contract/geo';
import type { MapOverlays } from '@/utils/map-overlays';

/** What the phone's map and the browser's map both take. */
export interface MapCanvasProps {
  overlays: MapOverlays;
  /** The space to keep between `overlays.bounds` and each edge. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** The covered strip that the data credit must stay above. */
  bottomInset?: number;
  onSelect?: (resultId: string) => void;
  /** When set, a tap also moves the centre to the tapped point. */
  onCenterChange?: (center: Point) => void;
}
