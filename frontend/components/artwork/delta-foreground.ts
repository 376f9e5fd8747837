// The levee road and the reeds, in the coordinates of delta-background.ts.

import type { ScenePaint } from './delta-gradients';
import {
  drawBlade,
  drawEach,
  drawRectangle,
  drawSeedHead,
  drawStem,
  transformPath,
} from './path-builders';
import type { PathLayer } from './path-layers';

const REED_BASE_Y = 304;

const WADING_CRANE =
  'M19,-44L11,-46.5Q8,-49 6,-46Q4.5,-43 6,-38Q7,-33 3,-31Q-8,-32 -13,-23Q-17,-19 -16,-14L-13,-17L-12,-13L-9,-17L-4,-17L-5,-9L-4.5,0L-3.3,0L-3.7,-9L-2.4,-17L-0.5,-17.5L1.5,-9L1,0L2.2,0L2.8,-9L1.2,-18Q9,-22 10,-30Q10.5,-35 9,-40Q8.5,-43 11,-43.8Z';
const CRANE_CROWN = 'M12,-46Q8.5,-50 6.4,-46.5Q9,-44.5 12,-46Z';

const drawWadingCranes = (shape: string): string =>
  transformPath(shape, 226, 237, 0.85) + transformPath(shape, 258, 235, 0.68);

const SEED_STEMS: Parameters<typeof drawStem>[] = [
  [12, REED_BASE_Y, 124, 8],
  [34, REED_BASE_Y, 108, 16],
  [62, REED_BASE_Y, 92, 12],
  [92, REED_BASE_Y, 78, 18],
  [544, REED_BASE_Y, 86, -14],
  [570, REED_BASE_Y, 102, -10],
  [598, REED_BASE_Y, 146, -6],
];

/** A row of blades `spacing` apart, tallest at both edges so that the car stays in view. */
function drawReedBed(spacing: number, centerHeight: number, edgeHeight: number): string {
  return Array.from({ length: Math.ceil(600 / spacing) + 1 }, (_, index) => {
    const x = index * spacing;
    const edgeWeight = Math.max(0, 1 - x / 170, (x - 490) / 100);
    const heightFactor = 0.6 + ((index * index * 3 + spacing) % 11) / 25;
    const height = Math.round(
      (centerHeight + edgeWeight * (edgeHeight - centerHeight)) * heightFactor,
    );
    const leanFactor = (((index * 5 + spacing) % 9) - 4) / 12;
    return drawBlade(x, REED_BASE_Y, height, Math.round(height * leanFactor));
  }).join('');
}

export const CAR_TRANSFORM = 'translate(338 250)';

export const LEVEE_LAYERS: PathLayer<ScenePaint>[] = [
  { color: 'wadingBird', path: drawWadingCranes(WADING_CRANE) },
  { color: 'carBody', path: drawWadingCranes(CRANE_CROWN) },
  { color: 'levee', path: 'M0,250Q200,234 380,234Q500,234 600,239V300H0Z' },
  { color: 'road', path: 'M0,257Q200,239 380,239Q500,239 600,244V300H0Z' },
  {
    color: 'roadLine',
    path: Array.from({ length: 17 }, (_, index) => {
      const x = index * 36;
      return drawRectangle(x, 246.5 + ((x - 380) / 84) ** 2, 18, 1.4);
    }).join(''),
  },
  { color: 'bank', path: 'M0,279Q200,256 380,256Q500,256 600,263V300H0Z' },
  { color: 'bankShade', path: 'M0,288Q150,270 300,276Q460,284 600,272V300H0Z' },
];

export const HEADLIGHT_LAYERS: PathLayer<ScenePaint>[] = [
  { color: 'beam', path: 'M454,226L590,216V258L456,232Z' },
];

export const REED_LAYERS: PathLayer<ScenePaint>[] = [
  { color: 'farReed', path: drawReedBed(8, 40, 122) },
  { color: 'middleReed', path: drawReedBed(6, 34, 128) },
  { color: 'nearReed', path: drawReedBed(7, 24, 104) + drawEach(drawStem, SEED_STEMS) },
  { color: 'seedHead', path: drawEach(drawSeedHead, SEED_STEMS) },
];
