import { getBatteryLevelAsync } from 'expo-battery';

/** From 0 to 100, or null where the device does not say. */
export async function readBatteryPct() {
  const level = await getBatteryLevelAsync();
  return level >= 0 ? Math.round(level * 100) : null;
}
