/** The ground of the map. It stays quiet, so that member colours are the brightest thing on it. */
export const mapColorsIn = ({ isDark }) => (isDark ? DARK : LIGHT);

const DARK = {
  land: '#171D3A',
  sea: '#090E20',
  coast: '#39427A',
  frontier: '#4A4F8C',
  grid: '#8F9BFF',
  builtUp: '#7C5CF5',
  road: '#313A68',
  mainRoad: '#3F487C',
  path: '#323A62',
  park: '#16303A',
  campus: '#221F47',
  paved: '#1E2546',
  building: '#232A50',
  streetName: '#96A0C8',
  landmark: '#B9AEE8',
  placeName: '#AEB8DC',
  shadow: 'rgba(2, 6, 23, 0.55)',
};

const LIGHT = {
  land: '#ECEEF8',
  sea: '#CBDDF7',
  coast: '#9FB7E0',
  frontier: '#B0ABD6',
  grid: '#4F56B8',
  builtUp: '#A892F7',
  road: '#FFFFFF',
  mainRoad: '#FDF6E3',
  path: '#D2D5E8',
  park: '#D8EFE2',
  campus: '#EAE4F8',
  paved: '#F7F8FD',
  building: '#DDDFEF',
  streetName: '#565F82',
  landmark: '#5B4B9E',
  placeName: '#4B5578',
  shadow: 'rgba(30, 27, 75, 0.22)',
};
