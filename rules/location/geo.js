const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

export function metresBetween(a, b) {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The compass bearing, in degrees, of a short step. */
export function bearingBetween(from, to) {
  const east = (((to.lng - from.lng + 540) % 360) - 180) * Math.cos(from.lat * RADIANS);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360;
}

/** The place `metres` away from a point, on a compass bearing in degrees. */
export function offsetBy({ lat, lng }, metres, bearing = 0) {
  const arc = metres / EARTH_RADIUS_M;
  const [from, heading] = [lat * RADIANS, bearing * RADIANS];
  const to = Math.asin(Math.sin(from) * Math.cos(arc) + Math.cos(from) * Math.sin(arc) * Math.cos(heading));
  const east = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(from),
    Math.cos(arc) - Math.sin(from) * Math.sin(to),
  );
  return { lat: to / RADIANS, lng: ((lng + east / RADIANS + 540) % 360) - 180 };
}

export const isOnGlobe = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
