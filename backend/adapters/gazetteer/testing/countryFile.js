/** One line of a GeoNames country file. `feature` is a class and a code, such as "S.SCH". */
export function geoNamesLine({ id, name, otherNames = '', lat, lng, feature, country = 'GB', region = 'ENG' }) {
  const codes = [...feature.split('.'), country, '', region, '', '', ''];
  return [id, name, name, otherNames, lat, lng, ...codes, 0, '', 20, 'Europe/London', '2024-01-01'].join('\t');
}

/** Made-up places in the format of a country file, and one town that the bundled list also has. */
export const COUNTRY_FILE = [
  { id: 90000001, name: 'Quillfeather Primary School', lat: 51.541, lng: -0.145, feature: 'S.SCH' },
  { id: 90000002, name: 'Quillfeather Academy', lat: 53.48, lng: -2.24, feature: 'S.SCH' },
  { id: 90000003, name: 'Zéphyr Cross', otherNames: 'ゼファー駅', lat: 51.539, lng: -0.141, feature: 'S.RSTN' },
  { id: 90000004, name: 'Borough of Quillfeather', lat: 51.54, lng: -0.14, feature: 'A.ADM3' },
  { id: 3345437, name: 'Camden Town', lat: 51.54057, lng: -0.14334, feature: 'P.PPLA3' },
]
  .map((place) => `${geoNamesLine(place)}\n`)
  .join('');
