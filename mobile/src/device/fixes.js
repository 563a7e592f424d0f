/** Turns a position from expo-location or a browser into a fix, stamped by the device. */
export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  // With no speed to give, Android says 0 and iOS -1.
  speedMps: coords.speed > 0 ? coords.speed : undefined,
  stamp: timestamp,
});
