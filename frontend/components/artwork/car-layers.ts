// A full car, 120 long and facing right. The origin is on the ground under the rear bumper.

import type { CarColor } from '@/constants/artwork-colors';
import { drawCircle } from './path-builders';
import type { PathLayer } from './path-layers';

const drawShoulders = (x: number): string => `M${x - 6},-28q0,-5 6,-5t6,5Z`;
const drawHead = (x: number): string => drawCircle(x, -36.5, 4.2);
const drawHair = (x: number): string =>
  `M${x - 3.6},-34c-3,-7 6,-10 7.8,-4.2q-3,0.4 -5,-0.4q0,3 -2.8,4.6Z`;

const HARD_HAT = 'M34.4,-37.6c0,-6.2 9.2,-6.2 9.2,-1h1.8v1.4h-11Z';
const HEADLAMP = 'M110,-24.5q7,1 8.8,6h-5.5q-3.5,-1 -3.3,-6Z';
const TAIL_LAMP = 'M1,-25h4q1,6 -4.7,6.5Z';

export const CAR_LAYERS: PathLayer<CarColor>[] = [
  { color: 'tire', opacity: 0.35, path: 'M-4,0a64,2.6 0 1 1 128,0a64,2.6 0 1 1 -128,0Z' },
  {
    color: 'carBody',
    path: 'M5,-8Q0,-8 0,-14L1,-25Q1.5,-28 4,-32L11,-43Q14,-48 23,-48.5Q45,-50 65,-48.5Q72,-48 78,-43L93,-30L108,-27Q120,-25 120,-16V-13Q120,-8 115,-8Z',
  },
  {
    color: 'carShade',
    path: 'M0,-14H120Q120,-8 115,-8H5Q0,-8 0,-14ZM13,-8a12,13 0 0 1 24,0ZM83,-8a12,13 0 0 1 24,0ZM47.5,-27h1v13h-1ZM38,-24.5h6v1.6h-6ZM52,-24.5h6v1.6h-6Z',
  },
  {
    color: 'carGlass',
    path: 'M8,-28L15,-41Q17,-44.5 23,-45L46.5,-45.5V-28ZM49.5,-45.5L65,-45Q71,-44.5 75,-41L89,-28H49.5Z',
  },
  { color: 'shirt', path: [24, 38.5, 56.5, 69.5].map(drawShoulders).join('') },
  { color: 'lightSkin', path: drawHead(39) + drawHead(70) },
  { color: 'darkSkin', path: drawHead(24.5) + drawHead(57) },
  {
    color: 'tire',
    path:
      [24.5, 57, 70].map(drawHair).join('') +
      drawCircle(19.8, -39.5, 2.2) +
      drawCircle(25, -9, 9.5) +
      drawCircle(95, -9, 9.5),
  },
  { color: 'hubcap', path: drawCircle(25, -9, 4.4) + drawCircle(95, -9, 4.4) },
  { color: 'carLamp', path: HARD_HAT + HEADLAMP + TAIL_LAMP },
];
