// Chooses the map labels that fit without overlapping.

export interface LabelBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

const isOverlapping = (a: LabelBox, b: LabelBox): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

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

/** Of two boxes that overlap, keeps the earlier one. */
export function removeOverlaps<Box extends LabelBox>(boxes: Box[]): Box[] {
  const keptBoxes: Box[] = [];
  for (const box of boxes) {
    if (!keptBoxes.some((other) => isOverlapping(box, other))) keptBoxes.push(box);
  }
  return keptBoxes;
}
