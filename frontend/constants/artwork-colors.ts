// The palettes of the drawings: sunrise in light mode, night in dark mode.

export type ArtworkScheme = 'light' | 'dark';

const SUNRISE_CAR = {
  carBody: '#f2684a',
  carShade: '#c9472f',
  carGlass: '#e6f8f1',
  carLamp: '#ffd75e',
  tire: '#10292a',
  hubcap: '#dcebe7',
  shirt: '#0f766e',
  lightSkin: '#d99a6c',
  darkSkin: '#96603f',
};

const NIGHT_CAR: typeof SUNRISE_CAR = {
  carBody: '#d2573f',
  carShade: '#96372a',
  carGlass: '#ffe9ad',
  carLamp: '#ffc93d',
  tire: '#04110f',
  hubcap: '#8fb0ab',
  shirt: '#0c5a54',
  lightSkin: '#c4834f',
  darkSkin: '#80502f',
};

const SUNRISE_SCENE = {
  ...SUNRISE_CAR,
  skyTop: '#0a5c66',
  skyHigh: '#23a09b',
  skyMiddle: '#a5dfc0',
  skyLow: '#ffdc94',
  skyHorizon: '#ff9466',
  textShade: '#065660',
  sun: '#fffbe3',
  halo: '#fff0b3',
  cloud: '#fff3d6',
  cloudShade: '#ffc79a',
  farRidge: '#df8e7c',
  mountainShade: '#0f6670',
  mountainMiddle: '#17536a',
  mountainHaze: '#7f7f92',
  mountainLight: '#bd7b72',
  foothill: '#2f9680',
  treeLine: '#167463',
  port: '#08424a',
  portLight: '#3f938c',
  portWindow: '#ffe2a0',
  hull: '#134a52',
  deckhouse: '#fff6e2',
  waterLight: '#ffe9b0',
  waterMiddle: '#4cc4b4',
  waterShade: '#0e8588',
  ripple: '#e7fbf1',
  levee: '#69b56f',
  road: '#2b5254',
  roadLine: '#f7cf62',
  bank: '#2c8a5f',
  bankShade: '#146350',
  farReed: '#7cc576',
  middleReed: '#1f8560',
  nearReed: '#08463f',
  seedHead: '#a65f32',
  bird: '#14505a',
  wadingBird: '#f4f4ea',
};

const NIGHT_SCENE: typeof SUNRISE_SCENE = {
  ...NIGHT_CAR,
  skyTop: '#061c2d',
  skyHigh: '#0b3148',
  skyMiddle: '#12495c',
  skyLow: '#1a606c',
  skyHorizon: '#2a7f7a',
  textShade: '#061c2d',
  sun: '#f4f8e4',
  halo: '#7fcfc6',
  cloud: '#2a6874',
  cloudShade: '#174b5a',
  farRidge: '#175560',
  mountainShade: '#124452',
  mountainMiddle: '#0a2d3f',
  mountainHaze: '#14505a',
  mountainLight: '#2a636d',
  foothill: '#0b3a41',
  treeLine: '#072a2f',
  port: '#041b22',
  portLight: '#154a52',
  portWindow: '#ffd75e',
  hull: '#03161c',
  deckhouse: '#3f7f82',
  waterLight: '#2f8a86',
  waterMiddle: '#115260',
  waterShade: '#0a3646',
  ripple: '#58aca8',
  levee: '#12503f',
  road: '#11282c',
  roadLine: '#b39a4e',
  bank: '#0a382f',
  bankShade: '#062621',
  farReed: '#23735a',
  middleReed: '#0d4a3c',
  nearReed: '#021512',
  seedHead: '#6b4528',
  bird: '#5fa3a3',
  wadingBird: '#9cc7c2',
};

const LIGHT_EMPTY_STATE = {
  ...SUNRISE_CAR,
  backdrop: '#e1f3ef',
  ground: '#c6e9e3',
  reed: '#6dbbab',
  seedHead: '#b9784a',
  paper: '#ffffff',
  paperLine: '#b4dcd5',
  primary: '#0f766e',
  post: '#0a3f39',
  gold: '#f7cf62',
  goldShade: '#e5ac35',
};

const DARK_EMPTY_STATE: typeof LIGHT_EMPTY_STATE = {
  ...NIGHT_CAR,
  backdrop: '#102e2a',
  ground: '#19463f',
  reed: '#2e7d70',
  seedHead: '#99653f',
  paper: '#dcefeb',
  paperLine: '#97c6be',
  primary: '#22a091',
  post: '#6fa69e',
  gold: '#f7cf62',
  goldShade: '#d69d2a',
};

export type CarColor = keyof typeof SUNRISE_CAR;
export type SceneColor = keyof typeof SUNRISE_SCENE;
export type EmptyStateColor = keyof typeof LIGHT_EMPTY_STATE;

export const SCENE_COLORS = { light: SUNRISE_SCENE, dark: NIGHT_SCENE };
export const EMPTY_STATE_COLORS = { light: LIGHT_EMPTY_STATE, dark: DARK_EMPTY_STATE };
