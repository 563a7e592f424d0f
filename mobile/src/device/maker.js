import { manufacturer } from 'expo-device';

// These makers stop background apps by settings of their own, beyond Android's.
const BATTERY_SAVERS = {
  samsung: 'samsung',
  xiaomi: 'xiaomi',
  huawei: 'huawei',
  honor: 'huawei',
  oppo: 'oppo',
  oneplus: 'oppo',
  realme: 'oppo',
  vivo: 'vivo',
};

/** Whose battery saver this phone has, or undefined where the system's own settings are all there is. */
export const BATTERY_SAVER = BATTERY_SAVERS[manufacturer?.toLowerCase()];
