export const BATTERY_SAVER = undefined;
