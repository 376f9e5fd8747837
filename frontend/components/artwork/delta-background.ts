// The sky and the far shore. The scene is 600 wide, with the horizon at y = 186 and its bottom at 300.

import type { ScenePaint } from './delta-gradients';
import {
  drawCircle,
  drawEach,
  drawRectangle,
  drawRipple,
  drawSparkle,
  transformPath,
} from './path-builders';
import type { PathLayer } from './path-layers';

type CloudPosition = [x: number, y: number, scale: number];

const CLOUD =
  'M0,0Q8,-5 22,-5C24,-14 38,-17 45,-11C49,-26 74,-27 80,-13C88,-17 98,-13 100,-6Q118,-6 132,0Q66,4 0,0Z';
const CLOUD_UNDERSIDE = 'M0,0Q22,-1 34,-4Q44,-1 56,-5Q70,-1 84,-4Q104,0 132,0Q66,5 0,0Z';
const LIT_CLOUD_POSITIONS: CloudPosition[] = [
  [520, 116, 0.8],
  [404, 122, 0.4],
  [506, 30, 0.8],
];
const SHADED_CLOUD_POSITIONS: CloudPosition[] = [
  [130, 112, 0.9],
  [-30, 56, 1.1],
  [250, 34, 0.8],
  [410, -130, 1.7],
  [120, -70, 1.3],
];

const CRANE_WINGS_UP =
  'M30,-2.6L24,-3.8Q22,-4.8 20,-3.4Q13,-1.6 7,-2.6Q8,-10 4,-15Q-2,-22 -12,-27L-9.5,-22.5L-13.5,-24L-10.5,-19.5L-14,-20L-10,-15.5Q-7,-8 -6,-2.4Q-10,-1.5 -14,1L-10,2L-27,4.4L-27,5.4L-7,3.6Q2,5.4 8,1.2Q14,0 22,-1.6Z';
const CRANE_WINGS_DOWN =
  'M30,-2.6L24,-3.8Q22,-4.8 20,-3.4Q13,-1.6 7,-2.6Q-4,-5 -14,1L-10,2L-27,4.4L-27,5.4L-6,3.6Q-5,9 -7,14L-10,18L-6.5,17L-8.5,21.5L-4.5,19.5L-5.5,24Q3,18 6,11Q7.5,6 8,1.2Q14,0 22,-1.6Z';

const GANTRY_CRANE =
  'M0,0L0,-30M15,0L15,-30M0,-12L15,-12L0,-28M-12,-30L44,-30M-12,-28L20,-28M15,-30L12,-47L0,-30M-11,-30L12,-47L40,-30M12,-47L27,-30M33,-30L33,-20M30,-19L36,-19';
const SILO_POSITIONS = [86, 97, 108, 119];

const drawClouds = (shape: string, positions: CloudPosition[]): string =>
  positions.map(([x, y, scale]) => transformPath(shape, x, y, scale)).join('');

// Quadratic residues scatter the stars and vary the trees, the same way on every run.
const STARS = Array.from({ length: 130 }, (_, index) =>
  drawCircle((index * index * 37 + index * 211) % 601, 120 - index * 3.5, 0.6 + (index % 3) / 4),
).join('');
const TREES = Array.from({ length: 76 }, (_, index) =>
  drawCircle(index * 8, 184, 3.5 + ((index * index * 5) % 13) / 2.5),
).join('');

function createSunLayers(
  x: number,
  y: number,
  radius: number,
  haloOpacity: number,
): PathLayer<ScenePaint>[] {
  return [
    { color: 'halo', opacity: haloOpacity / 3, path: drawCircle(x, y, radius * 2.9) },
    { color: 'halo', opacity: haloOpacity / 2, path: drawCircle(x, y, radius * 2.05) },
    { color: 'halo', opacity: haloOpacity, path: drawCircle(x, y, radius * 1.42) },
    { color: 'sun', path: drawCircle(x, y, radius) },
  ];
}

const SKY = drawRectangle(0, -330, 600, 518);
const SKY_LAYERS: PathLayer<ScenePaint>[] = [
  { color: 'sky', path: SKY },
  { color: 'shade', path: SKY },
  { color: 'skyMiddle', opacity: 0.12, path: drawClouds(CLOUD, SHADED_CLOUD_POSITIONS) },
];

export const SUNRISE_SKY_LAYERS: PathLayer<ScenePaint>[] = [
  ...SKY_LAYERS,
  ...createSunLayers(484, 146, 36, 0.42),
];

export const NIGHT_SKY_LAYERS: PathLayer<ScenePaint>[] = [
  ...SKY_LAYERS,
  {
    color: 'sun',
    opacity: 0.7,
    path:
      STARS +
      drawEach(drawSparkle, [
        [575, 30, 5],
        [392, 8, 4],
        [520, -150, 6],
        [300, -70, 5],
      ]),
  },
  ...createSunLayers(484, 126, 24, 0.2),
  {
    color: 'halo',
    opacity: 0.3,
    path: drawEach(drawCircle, [
      [476, 118, 5],
      [493, 131, 6.5],
      [478, 137, 3],
      [491, 113, 2.2],
    ]),
  },
];

export const FAR_SHORE_LAYERS: PathLayer<ScenePaint>[] = [
  { color: 'cloud', opacity: 0.85, path: drawClouds(CLOUD, LIT_CLOUD_POSITIONS) },
  { color: 'cloudShade', path: drawClouds(CLOUD_UNDERSIDE, LIT_CLOUD_POSITIONS) },
  {
    color: 'bird',
    path:
      transformPath(CRANE_WINGS_UP, 463, 72, 0.85) +
      transformPath(CRANE_WINGS_DOWN, 420, 86, 0.62) +
      transformPath(CRANE_WINGS_UP, 422, 56, 0.48),
  },
  {
    color: 'farRidge',
    path: 'M380,188V160Q420,152 452,163Q476,168 500,158Q518,149 534,154Q556,143 574,149L600,144V188Z',
  },
  {
    color: 'mountain',
    path: 'M0,188V160Q40,148 84,156Q140,160 190,149Q222,146 248,134Q262,131 274,122Q292,114 306,102Q313,97 320,102Q332,112 346,117Q354,116 362,110Q367,107 372,111Q388,127 406,137Q424,152 452,163Q490,178 540,182V188Z',
  },
  {
    color: 'mountainLight',
    path: 'M313,99.8Q317,99.8 320,102Q332,112 346,117L352,130L340,124L349,142L366,160L338,146L330,131L326,140L317,122L319,112ZM367,108.7Q370,109 372,111Q388,127 406,137Q424,152 452,163L424,160L404,149L409,163L388,146L382,133L376,136L369,121ZM274,122L280,136L298,152L278,145L270,133ZM246,135L250,146L263,157L244,151Z',
  },
  {
    color: 'foothill',
    path: 'M0,188V170Q50,160 110,170Q170,176 226,165Q262,158 300,169Q334,162 372,170Q420,180 470,177Q540,164 600,168V188Z',
  },
  { color: 'treeLine', path: TREES },
  { color: 'water', path: drawRectangle(0, 186, 600, 80) },
  {
    color: 'port',
    path:
      SILO_POSITIONS.map((x) => `M${x},186V156q5,-6 10,0V186Z`).join('') +
      'M72,186V141l6,-5l6,5V186ZM84,147h44v3h-44ZM127,147l34,26l-2,2l-32,-24ZM132,186V175l16,-6l16,6V186ZM26,186V173l21,-7l22,7V186ZM0,184H286l-4,6H0Z',
  },
  {
    color: 'portLight',
    path:
      SILO_POSITIONS.map((x) => `M${x + 6},184V153.2q2,0.6 4,2.8V184Z`).join('') +
      drawEach(drawRectangle, [
        [81, 141, 3, 43],
        [199, 179, 12, 5],
        [212, 179, 12, 5],
        [205, 173, 12, 5],
        [256, 179, 12, 5],
      ]),
  },
  {
    color: 'port',
    strokeWidth: 1.7,
    path: transformPath(GANTRY_CRANE, 176, 185, 1.05) + transformPath(GANTRY_CRANE, 236, 185, 0.85),
  },
  {
    color: 'port',
    opacity: 0.18,
    path: 'M0,190H276l-22,3h-60l20,3h-76l10,4h-18l6,4h-14l4,4H78l6,-4H66l6,-4H20l10,-3H0ZM520,199h68l-8,4h-20l8,3h-36l6,-3h-14Z',
  },
  {
    color: 'deckhouse',
    path: 'M568,191V179h-2v-3h15v3h-1V191ZM523,187h12v4h-12ZM537,187h12v4h-12ZM551,187h12v4h-12Z',
  },
  {
    color: 'hull',
    path: 'M508,188h11l2,2.5H586l-2,8.5H516ZM574,170h4v6h-4ZM535.5,177h1v14h-1ZM549.5,177h1v14h-1Z',
  },
  {
    color: 'portWindow',
    path: drawEach(
      (x: number, y: number) => drawRectangle(x, y, 2.6, 2.6),
      [
        [75, 144],
        [75, 153],
        [75, 162],
        [139, 177],
        [146.5, 177],
        [154, 177],
        [38, 176],
        [46, 176],
        [54, 176],
        [544, 180],
        [549, 180],
      ],
    ),
  },
  {
    color: 'ripple',
    opacity: 0.55,
    path: drawEach(drawRipple, [
      [318, 193, 46],
      [372, 198, 34],
      [250, 204, 60],
      [300, 213, 44],
      [160, 214, 50],
      [96, 222, 64],
      [240, 233, 64],
      [560, 213, 54],
      [528, 226, 40],
    ]),
  },
  {
    color: 'sun',
    opacity: 0.85,
    path: drawEach(drawRipple, [
      [480, 189, 56],
      [478, 195, 44],
      [480, 202, 70],
      [490, 208, 46],
      [484, 215, 58],
      [494, 222, 36],
      [492, 229, 24],
    ]),
  },
];
