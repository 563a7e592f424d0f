const latitudeAt = (row, rows) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / rows))) * 180) / Math.PI;

/** The ground that a Web Mercator tile covers, widened on each side by `margin` of its width. */
export function tileBox({ z, x, y }, margin = 0) {
  const longitudeAt = (column) => (column / 2 ** z) * 360 - 180;
  return [
    longitudeAt(x - margin),
    latitudeAt(y + 1 + margin, 2 ** z),
    longitudeAt(x + 1 + margin),
    latitudeAt(y - margin, 2 ** z),
  ];
}

export const tileAt = ({ lat, lng }, z) => ({
  z,
  x: Math.floor((lng / 360 + 0.5) * 2 ** z),
  y: Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z),
});
