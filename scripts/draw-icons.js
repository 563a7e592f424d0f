// Redraws mobile/assets: node scripts/draw-icons.js
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { ACCENT_COLORS, NAMED_COLORS } from '@family/rules/accounts/palette';
import sharp from 'sharp';

const FOLDER = join(import.meta.dirname, '../mobile/assets');
const INK = '#1B1533';

// The mark is a map pin with a face, standing in a spot between two smaller pins, on a canvas of 100 by 100.
const PIN = 'M50 82C45 74 26 58 26 41a24 24 0 0 1 48 0C74 58 55 74 50 82Z';

const face = `
  <circle cx="41.5" cy="38" r="3.8" fill="${INK}"/><circle cx="58.5" cy="38" r="3.8" fill="${INK}"/>
  <path d="M42 47.5q8 8 16 0" fill="none" stroke="${INK}" stroke-width="3.2" stroke-linecap="round"/>`;

const pin = (color) =>
  `<path d="${PIN}" fill="${color}" stroke="${color}" stroke-width="2" stroke-linejoin="round"/>${face}`;

const child = (color, x, tilt) =>
  `<g transform="translate(${x} 82) rotate(${tilt}) scale(.54) translate(-50 -82)">${pin(color)}</g>`;

const mark = `
  <ellipse cx="50" cy="82" rx="30" ry="5.5" fill="${INK}" opacity=".28"/>
  ${child(NAMED_COLORS.sunflower, 32, -24)}${child(NAMED_COLORS.blossom, 68, 24)}${pin('#FFFFFF')}`;

const scaled = (scale, drawing) => `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;

const tile = (corner) => `
  <linearGradient id="accent" x2="1" y2="1">
    <stop stop-color="${ACCENT_COLORS[0]}"/><stop offset="1" stop-color="${ACCENT_COLORS[1]}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#accent)"/>`;

// Android tints a notification's icon, and keeps only its transparency.
const silhouette = `<mask id="pin">${pin('#FFFFFF').replaceAll(INK, '#000000')}</mask><rect width="100" height="100" fill="#FFFFFF" mask="url(#pin)"/>`;

const ICONS = {
  icon: [1024, tile(0) + scaled(0.92, mark)],
  // Launchers may crop an adaptive icon to the circle in its middle 61%.
  'adaptive-icon': [1024, tile(0) + scaled(0.62, mark)],
  // Android crops the splash to a circle too.
  'splash-icon': [512, scaled(0.9, tile(24) + scaled(0.92, mark))],
  favicon: [64, tile(22) + scaled(1.15, pin('#FFFFFF'))],
  'notification-icon': [96, scaled(1.3, silhouette)],
};

await mkdir(FOLDER, { recursive: true });
for (const [name, [size, drawing]] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(join(FOLDER, `${name}.png`));
}
