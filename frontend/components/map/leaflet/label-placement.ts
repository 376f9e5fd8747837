// Chooses the map labels that fit without overlapping.

type Size = { x: number; y: number };

interface LabelBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

const MIN_REPEAT_DISTANCE = 240;

const isInside = ({ x, y, width, height }: LabelBox, size: Size): boolean =>
  Math.min(x, size.x - x) >= width / 2 && Math.min(y, size.y - y) >= height / 2;

const isOverlapping = (a: LabelBox, b: LabelBox): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const isNearbyRepeat = (a: LabelBox, b: LabelBox): boolean =>
  a.text === b.text && Math.hypot(a.x - b.x, a.y - b.y) < MIN_REPEAT_DISTANCE;

/** The upright box around `box` once it is turned about its centre, `x` and `y`. */
export function rotateBox(box: LabelBox, radians: number): LabelBox {
  const cosine = Math.abs(Math.cos(radians));
  const sine = Math.abs(Math.sin(radians));
  return {
    ...box,
    width: box.width * cosine + box.height * sine,
    height: box.width * sine + box.height * cosine,
  };
}

/** Keeps the boxes wholly inside `viewportSize`, and the earlier of two that overlap or repeat a name. */
export function selectFittingBoxes<Box extends LabelBox>(boxes: Box[], viewportSize: Size): Box[] {
  const keptBoxes: Box[] = [];
  for (const box of boxes.filter((candidate) => isInside(candidate, viewportSize))) {
    if (!keptBoxes.some((other) => isOverlapping(box, other) || isNearbyRepeat(box, other)))
      keptBoxes.push(box);
  }
  return keptBoxes;
}
