export const LOW_BATTERY_PCT = 10;
// Well above the low mark, since a reading wavers by a point or two and a cold battery recovers a little.
export const RECHARGED_PCT = 20;
