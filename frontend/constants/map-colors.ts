// The colours of the browser's basemap, and of the pins on every map.

const light = {
  land: '#e4ede8',
  park: '#cde6cd',
  water: '#a9d8e2',
  rail: '#c4d0cc',
  minorRoad: '#fbfdfc',
  road: '#ffffff',
  roadCasing: '#bccdc6',
  highway: '#fbe2a0',
  highwayCasing: '#dfba62',
  townText: '#3c4b48',
  streetText: '#4d5c59',
  waterText: '#1f6172',
  landmarkText: '#0d6a63',
  textHalo: '#f6faf8',
  pickupArea: 'rgba(15, 118, 110, 0.16)',
  destination: '#d9482b',
  pinOutline: '#ffffff',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#10211f',
  park: '#143225',
  water: '#175064',
  rail: '#253835',
  minorRoad: '#203633',
  road: '#314b47',
  roadCasing: '#10211f',
  highway: '#685c36',
  highwayCasing: '#10211f',
  townText: '#d5e3e0',
  streetText: '#b1c5c1',
  waterText: '#80bdcd',
  landmarkText: '#6fd0c1',
  textHalo: '#0c1a18',
  pickupArea: 'rgba(60, 196, 178, 0.18)',
  destination: '#ff8a6b',
  pinOutline: '#06100e',
};

export const MAP_COLORS = { light, dark };
