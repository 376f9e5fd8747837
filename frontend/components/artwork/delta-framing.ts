// Which part of the Delta a parent of a given size shows.

const SCENE_WIDTH = 600;
const SCENE_BOTTOM_Y = 300;
const CAR_ROOF_Y = 202;
const CHANNEL_Y = 208;
const MAX_VISIBLE_HEIGHT = 620;

/** In points: the room that a hero's text needs, and the strip that the sheet covers. */
const TEXT_HEIGHT = 105;
const SHEET_OVERLAP = 24;

interface DeltaFraming {
  viewBox: string;
  /** False where the text would lie on the car; the view then ends in the channel. */
  hasForeground: boolean;
}

export function getDeltaFraming(width: number, height: number): DeltaFraming {
  const scale = Math.max(width / SCENE_WIDTH, height / MAX_VISIBLE_HEIGHT);
  const hasForeground = height - (SCENE_BOTTOM_Y - CAR_ROOF_Y) * scale >= TEXT_HEIGHT;
  const bottomY = hasForeground ? SCENE_BOTTOM_Y : CHANNEL_Y + SHEET_OVERLAP / scale;
  const visibleWidth = width / scale;
  const visibleHeight = height / scale;
  // A narrow view is cropped mostly on the left, which keeps the car and the sun.
  const leftX = (SCENE_WIDTH - visibleWidth) * 0.9;
  return {
    viewBox: `${leftX} ${bottomY - visibleHeight} ${visibleWidth} ${visibleHeight}`,
    hasForeground,
  };
}
