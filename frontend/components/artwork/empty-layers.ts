// The drawings of the empty and error states, 200 by 150, with the ground at y = 132.

import type { EmptyStateColor } from '@/constants/artwork-colors';
import {
  drawBlade,
  drawCircle,
  drawEach,
  drawRoundedRectangle,
  drawSeedHead,
  drawSparkle,
  drawStem,
  transformPath,
} from './path-builders';
import type { PathLayer } from './path-layers';

export type EmptySubject =
  'search' | 'routes' | 'requests' | 'chat' | 'calendar' | 'notices' | 'offline' | 'error';

const MAP_PIN =
  'M0,0C-4,-6 -11,-12 -11,-20C-11,-26 -6,-31 0,-31C6,-31 11,-26 11,-20C11,-12 4,-6 0,0Z';

const SEED_STEMS: Parameters<typeof drawStem>[] = [
  [25, 132, 58, -5],
  [176, 132, 46, 5],
];

export const BACKDROP_LAYERS: PathLayer<EmptyStateColor>[] = [
  { color: 'backdrop', path: 'M48,132A73,73 0 1 1 152,132Z' },
  {
    color: 'reed',
    path:
      drawEach(drawStem, SEED_STEMS) +
      drawEach(drawBlade, [
        [21, 132, 34, -12],
        [29, 132, 40, 7],
        [172, 132, 28, -6],
        [180, 132, 30, 11],
      ]),
  },
  { color: 'seedHead', path: drawEach(drawSeedHead, SEED_STEMS) },
  { color: 'ground', strokeWidth: 4, path: 'M10,133H190M56,143H104M116,143H138' },
  {
    color: 'gold',
    path: drawEach(drawSparkle, [
      [172, 28, 7],
      [184, 46, 4],
      [24, 40, 5],
    ]),
  },
];

export const SUBJECT_LAYERS: Record<EmptySubject, PathLayer<EmptyStateColor>[]> = {
  search: [
    { color: 'paper', path: 'M48,50L81,41L114,50L147,41V110L114,119L81,110L48,119Z' },
    { color: 'paperLine', opacity: 0.55, path: 'M81,41L114,50V119L81,110Z' },
    { color: 'primary', strokeWidth: 3, path: 'M60,103l5,-3M71,97l6,-1M84,95l5,-2' },
    { color: 'paper', path: drawCircle(114, 68, 28) },
    { color: 'post', strokeWidth: 10, path: 'M140,95L157,114' },
    { color: 'primary', strokeWidth: 7, path: `${drawCircle(114, 68, 29)}M135,89l3,3.5` },
    { color: 'carBody', path: transformPath(MAP_PIN, 114, 86, 1.12) },
    { color: 'paper', path: drawCircle(114, 63.5, 4.6) },
  ],
  routes: [
    {
      color: 'primary',
      strokeWidth: 3,
      path: 'M72,61l5,1.5M85,64.5l6,0.5M99,64l5,-1.5M112,60h5M124,61l3,1',
    },
    { color: 'primary', path: drawCircle(59, 58, 8) },
    { color: 'goldShade', path: transformPath(MAP_PIN, 134, 63, 1.15) },
    { color: 'paper', path: drawCircle(59, 58, 3.4) + drawCircle(134, 40, 4.8) },
  ],
  requests: [
    { color: 'post', strokeWidth: 4, path: 'M91,48V58M103,48V58M78,120V130M116,120V130' },
    {
      color: 'primary',
      path: `${drawRoundedRectangle(82, 29, 30, 21, 9)}M84,55H110Q122,55 123,68L126,104H68L71,68Q72,55 84,55Z`,
    },
    { color: 'paperLine', opacity: 0.5, strokeWidth: 2, path: 'M84,64L82,98M110,64L112,98' },
    { color: 'gold', path: 'M73,59l5,-3.5L125,98l-5,6Z' },
    { color: 'reed', path: drawRoundedRectangle(62, 101, 70, 20, 10) },
    { color: 'carBody', path: drawCircle(135, 53, 16) },
    { color: 'paper', strokeWidth: 4, path: 'M135,46V60M128,53H142' },
  ],
  chat: [
    { color: 'primary', path: `${drawRoundedRectangle(46, 34, 80, 48, 16)}M58,78H76L56,95Z` },
    { color: 'paper', strokeWidth: 4.5, path: 'M62,51H110M62,64H88' },
    { color: 'gold', path: `${drawRoundedRectangle(92, 70, 64, 40, 15)}M128,107H145L147,122Z` },
    {
      color: 'tire',
      opacity: 0.75,
      path: drawEach(drawCircle, [
        [110, 90, 4],
        [124, 90, 4],
        [138, 90, 4],
      ]),
    },
  ],
  calendar: [
    { color: 'paperLine', path: drawRoundedRectangle(54, 44, 92, 80, 12) },
    { color: 'paper', path: drawRoundedRectangle(54, 38, 92, 82, 12) },
    { color: 'primary', path: 'M54,61V49Q54,37 66,37H134Q146,37 146,49V61Z' },
    { color: 'goldShade', strokeWidth: 6, path: 'M76,31V44M124,31V44' },
    {
      color: 'paperLine',
      path: [65, 84, 103, 122]
        .map((x) => drawRoundedRectangle(x, 72, 13, 13, 4) + drawRoundedRectangle(x, 94, 13, 13, 4))
        .join(''),
    },
    { color: 'carBody', path: drawCircle(109.5, 100, 11.5) },
    { color: 'paper', strokeWidth: 3, path: 'M104.5,100.5l3.5,3.5l6.5,-7.5' },
  ],
  notices: [
    { color: 'primary', path: drawCircle(100, 109, 11) + drawCircle(100, 35, 6) },
    { color: 'gold', path: 'M66,100Q74,90 74,68C74,28 126,28 126,68Q126,90 134,100Z' },
    {
      color: 'goldShade',
      path: `M106,38.5Q126,43 126,68Q126,90 134,100H119Q115,86 115,68Q115,48 106,38.5Z${drawRoundedRectangle(61, 97, 78, 11, 5.5)}`,
    },
    { color: 'paper', strokeWidth: 4, path: 'M83,66Q83,54 90,49' },
    { color: 'reed', strokeWidth: 3.5, path: 'M60,70Q58,56 66,45M140,70Q142,56 134,45' },
  ],
  offline: [
    { color: 'gold', path: drawCircle(131, 52, 17) },
    {
      color: 'paperLine',
      path: 'M66,110C38,110 38,72 65,70C66,34 118,30 125,64C162,58 168,110 134,110Z',
    },
    {
      color: 'paper',
      path: 'M66,105C39,105 38,69 65,67C66,31 118,27 125,61C162,55 167,105 134,105Z',
    },
    { color: 'primary', strokeWidth: 5, path: 'M78,75Q98,58 118,75M87,85Q98,76 109,85M98,94v0.5' },
    { color: 'paper', strokeWidth: 11, path: 'M82,59L115,95' },
    { color: 'carBody', strokeWidth: 5, path: 'M82,59L115,95' },
  ],
  error: [
    { color: 'carBody', path: 'M93,39Q100,31 107,39L131,123H69Z' },
    { color: 'paper', path: 'M87,60H113L117.3,75H82.7ZM78.4,90H121.6L126,105H74Z' },
    { color: 'tire', opacity: 0.12, path: 'M102,35.3Q105,36 107,39L131,123H114Z' },
    { color: 'carShade', path: drawRoundedRectangle(57, 120, 86, 11, 4) },
    {
      color: 'goldShade',
      strokeWidth: 4,
      path: 'M124,44l7,-9M131,57l11,-4M76,44l-7,-9M69,57l-11,-4',
    },
  ],
};
