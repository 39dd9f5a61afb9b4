const lightMapColors = {
  land: '#F4F1E9',
  water: '#A9D1EC',
  waterLabel: '#1B5583',
  park: '#D3E6BC',
  building: '#EAE5D9',
  road: '#FFFFFF',
  roadCasing: '#E2DCCF',
  roadLabel: '#636368',
  lineCasing: '#FFFFFF',
  closedLine: '#8E8E93',
  stationFill: '#FFFFFF',
  stationStroke: '#1C1C1E',
  label: '#1C1C1E',
  labelHalo: '#FFFFFF',
  walk: '#0A6CE8',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#18262E',
  water: '#15405C',
  waterLabel: '#A9D1EC',
  park: '#1B3D39',
  building: '#1F303A',
  road: '#2E404D',
  roadCasing: '#22333D',
  roadLabel: '#A0AEBB',
  lineCasing: '#111B21',
  closedLine: '#7C8796',
  stationFill: '#FFFFFF',
  stationStroke: '#111B21',
  label: '#F2F2F7',
  labelHalo: '#18262E',
  walk: '#5AA9FF',
};

export const mapColors = { light: lightMapColors, dark: darkMapColors };

/** The same in both themes. `npm run build:map-images` draws the markers with them. */
export const markerColors = { outline: '#FFFFFF', rider: '#0A84FF', destination: '#E0352B' };
