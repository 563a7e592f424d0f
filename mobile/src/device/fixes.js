/** Turns a position from expo-location or a browser into a fix, stamped by the device. */
export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  stamp: timestamp,
});
