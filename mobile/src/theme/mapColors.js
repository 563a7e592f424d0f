/** The ground of the map. It stays quiet, so that member colours are the brightest thing on it. */
export const mapColorsIn = ({ isDark }) => (isDark ? DARK : LIGHT);

const DARK = {
  land: '#171D3A',
  sea: '#090E20',
  coast: '#39427A',
  frontier: '#4A4F8C',
  grid: '#8F9BFF',
  builtUp: '#7C5CF5',
  road: '#2B335C',
  park: '#16303A',
  placeName: '#AEB8DC',
  shadow: 'rgba(2, 6, 23, 0.55)',
};

const LIGHT = {
  land: '#F3F4FB',
  sea: '#CBDDF7',
  coast: '#9FB7E0',
  frontier: '#B0ABD6',
  grid: '#4F56B8',
  builtUp: '#A892F7',
  road: '#FFFFFF',
  park: '#D8EFE2',
  placeName: '#4B5578',
  shadow: 'rgba(30, 27, 75, 0.22)',
};
