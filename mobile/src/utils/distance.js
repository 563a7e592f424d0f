import { getLocales } from 'expo-localization';
import { t } from '../i18n';

const [{ languageTag, measurementSystem }] = getLocales();

/** A browser does not tell its measurement system, so it gets metres. */
export const usesMiles = ['us', 'uk'].includes(measurementSystem);

const UNITS = usesMiles
  ? { small: 'feet', smallM: 0.3048, large: 'miles', largeM: 1609.344 }
  : { small: 'metres', smallM: 1, large: 'kilometres', largeM: 1000 };

const inUnit = (unit, amount, maximumFractionDigits = 0) =>
  t(`map.distance.${unit}`, { amount: amount.toLocaleString(languageTag, { maximumFractionDigits }) });

/** "350 m", "1.2 km" or "48 km", and feet or miles where the phone uses them. */
export function formatDistance(metres) {
  const small = Math.round(metres / UNITS.smallM / 10) * 10;
  if (small < 1000) return inUnit(UNITS.small, small);
  const large = metres / UNITS.largeM;
  return inUnit(UNITS.large, large, large < 10 ? 1 : 0);
}
