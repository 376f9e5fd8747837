// Builders of SVG path data. Shapes of one colour are joined into one path, which is one native view.

type Reed = [x: number, baseY: number, height: number, lean: number];

const roundCoordinate = (value: number): number => Math.round(value * 10) / 10;

/** Calls `draw` with each row of `argumentRows` and joins the results. */
export function drawEach<Arguments extends number[]>(
  draw: (...args: Arguments) => string,
  argumentRows: NoInfer<Arguments>[],
): string {
  return argumentRows.map((args) => draw(...args)).join('');
}

/** Scales `path` and moves its origin to `x`, `y`. It must hold only absolute `x,y` pairs. */
export function transformPath(path: string, x: number, y: number, scale: number): string {
  return path.replace(
    /(-?[\d.]+),(-?[\d.]+)/g,
    (_pair, localX: string, localY: string) =>
      `${roundCoordinate(x + Number(localX) * scale)},${roundCoordinate(y + Number(localY) * scale)}`,
  );
}

export function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius},${radius} 0 1 1`;
  return `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x},${y}h${width}v${height}h${-width}Z`;
}

export function drawRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius},${radius} 0 0 1`;
  return (
    `M${x + radius},${y}H${x + width - radius}${arc} ${radius},${radius}` +
    `V${y + height - radius}${arc} ${-radius},${radius}` +
    `H${x + radius}${arc} ${-radius},${-radius}V${y + radius}${arc} ${radius},${-radius}Z`
  );
}

/** A horizontal lens centred on `x`, `y`. */
export function drawRipple(x: number, y: number, width: number): string {
  const bulge = 1.2 + width / 50;
  return `M${x - width / 2},${y}q${width / 2},${-bulge} ${width},0q${-width / 2},${bulge} ${-width},0Z`;
}

export function drawSparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x},${y}`;
  return `M${x},${y - radius}${curve} ${x + radius},${y}${curve} ${x},${y + radius}${curve} ${x - radius},${y}${curve} ${x},${y - radius}Z`;
}

function drawTaperedCurve([x, baseY, height, lean]: Reed, halfWidth: number): string {
  const bendX = x + lean * 0.15;
  const bendY = baseY - height * 0.65;
  return `M${x - halfWidth},${baseY}Q${bendX - halfWidth * 1.6},${bendY} ${x + lean},${baseY - height}Q${bendX + halfWidth * 1.6},${bendY} ${x + halfWidth},${baseY}Z`;
}

/** A reed's leaf, whose tip is `lean` to the right of its base. */
export const drawBlade = (...reed: Reed): string => drawTaperedCurve(reed, 2.2);

export const drawStem = (...reed: Reed): string => drawTaperedCurve(reed, 1.1);

/** The seed head for the stem that `drawStem` draws from the same arguments. */
export function drawSeedHead(...[x, baseY, height, lean]: Reed): string {
  const halfWidth = 1.6 + height / 60;
  const [bottomX, bottomY] = [x + lean * 0.6, baseY - height * 0.79];
  const [topX, topY] = [x + lean * 0.89, baseY - height * 0.95];
  return `M${bottomX},${bottomY}C${bottomX - halfWidth * 1.2},${bottomY} ${topX - halfWidth},${topY - 1} ${topX},${topY}C${topX + halfWidth},${topY - 1} ${bottomX + halfWidth * 1.2},${bottomY} ${bottomX},${bottomY}Z`;
}
