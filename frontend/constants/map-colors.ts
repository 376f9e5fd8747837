// The colours of the browser's basemap, and of the pins on every map.

const light = {
  land: '#e9f0ec',
  park: '#cde6cd',
  water: '#a9d8e2',
  rail: '#c4d0cc',
  minorRoad: '#fbfdfc',
  road: '#ffffff',
  roadCasing: '#cfdbd6',
  highway: '#fbe2a0',
  highwayCasing: '#dfba62',
  townText: '#1c2725',
  streetText: '#4d5c59',
  waterText: '#1f6172',
  textHalo: '#f6faf8',
  pickupArea: 'rgba(15, 118, 110, 0.16)',
  destination: '#d9482b',
  pinOutline: '#ffffff',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#10211f',
  park: '#143225',
  water: '#123f4e',
  rail: '#253835',
  minorRoad: '#203633',
  road: '#314b47',
  roadCasing: '#10211f',
  highway: '#77693d',
  highwayCasing: '#10211f',
  townText: '#f2f8f7',
  streetText: '#b1c5c1',
  waterText: '#80bdcd',
  textHalo: '#0c1a18',
  pickupArea: 'rgba(60, 196, 178, 0.18)',
  destination: '#ff8a6b',
  pinOutline: '#06100e',
};

export const MAP_COLORS = { light, dark };
