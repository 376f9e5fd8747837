// Writes the basemap's names on one canvas that follows the viewport.

import type { MapLabel } from '@tuleruta/contract/basemap';
import { toRadians } from '@tuleruta/contract/geo';
import { DomUtil, type Map as LeafletMap } from 'leaflet';
import type { MapColors } from '@/constants/map-colors';
import { FONTS } from '@/constants/theme';
import { LABEL_PANE } from './create-map';
import { rotateBox, selectFittingBoxes } from './label-placement';

const LABEL_STYLES: Record<MapLabel['kind'], { font: string; color: keyof MapColors }> = {
  town: { font: `13px ${FONTS.semibold}`, color: 'townText' },
  highway: { font: `12px ${FONTS.semibold}`, color: 'townText' },
  street: { font: `12px ${FONTS.regular}`, color: 'streetText' },
  landmark: { font: `12px ${FONTS.semibold}`, color: 'landmarkText' },
  water: { font: `italic 12px ${FONTS.regular}`, color: 'waterText' },
};
const LABEL_HEIGHT = 18;
const LABEL_GAP = 12;
const SHIELD_PADDING = 5;

function selectLabels(
  map: LeafletMap,
  context: CanvasRenderingContext2D,
  labels: MapLabel[],
  coveredHeight: number,
): MapLabel[] {
  const zoom = map.getZoom();
  const viewport = map.getBounds();
  const boxes = labels
    .filter(({ minZoom, at }) => minZoom <= zoom && viewport.contains(at))
    .map((label) => {
      context.font = LABEL_STYLES[label.kind].font;
      const { x, y } = map.latLngToContainerPoint(label.at);
      const width = context.measureText(label.text).width + LABEL_GAP;
      const box = { text: label.text, x, y, width, height: LABEL_HEIGHT + LABEL_GAP / 2 };
      return { label, ...rotateBox(box, toRadians(label.angle)) };
    });
  return selectFittingBoxes(boxes, map.getSize().subtract([0, coveredHeight])).map(
    ({ label }) => label,
  );
}

/** Paints at the origin of `context`: highway numbers on a shield, other names with a halo. */
function paintLabel(
  context: CanvasRenderingContext2D,
  { kind, text }: MapLabel,
  colors: MapColors,
): void {
  context.font = LABEL_STYLES[kind].font;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = colors.textHalo;
  if (kind === 'highway') {
    const width = context.measureText(text).width + 2 * SHIELD_PADDING;
    context.beginPath();
    context.roundRect(-width / 2, -LABEL_HEIGHT / 2 - 1, width, LABEL_HEIGHT, SHIELD_PADDING);
    context.stroke();
    context.fillStyle = colors.highway;
    context.fill();
  } else {
    context.strokeText(text, 0, 0);
  }
  context.fillStyle = colors[LABEL_STYLES[kind].color];
  context.fillText(text, 0, 0);
}

/** Leaves the bottom `coveredHeight` clear. Returns a function that removes what was drawn. */
export function drawBasemapLabels(
  map: LeafletMap,
  labels: MapLabel[],
  colors: MapColors,
  coveredHeight: number,
): () => void {
  const canvas = DomUtil.create('canvas', '', map.getPane(LABEL_PANE));

  function paintViewport(): void {
    const context = canvas.getContext('2d');
    if (!context) return;
    const size = map.getSize();
    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    canvas.style.width = `${size.x}px`;
    DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));

    for (const label of selectLabels(map, context, labels, coveredHeight)) {
      const { x, y } = map.latLngToContainerPoint(label.at);
      context.resetTransform();
      context.scale(devicePixelRatio, devicePixelRatio);
      context.translate(x, y);
      context.rotate(toRadians(label.angle));
      paintLabel(context, label, colors);
    }
  }

  paintViewport();
  map.on('move resize', paintViewport);
  document.fonts.addEventListener('loadingdone', paintViewport);
  return () => {
    map.off('move resize', paintViewport);
    document.fonts.removeEventListener('loadingdone', paintViewport);
    canvas.remove();
  };
}
