import Color from 'color';

export const INK = '#1B1533';
export const WHITE = '#FFFFFF';
export const GOLD = '#FFC83D';
export const PINK = '#FF7A9C';

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, stroke = INK, width = 2.6) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x, y, rx, ry, fill) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x, y, r, fill) => oval(x, y, r, r, fill);

export const box = (x, y, width, height, round, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

/** Parts on the left, and their reflection on the right. */
export const mirrored = (...parts) => `${parts.join('')}<g transform="matrix(-1 0 0 1 100 0)">${parts.join('')}</g>`;

export const tilted = (degrees, x, y, ...parts) => `<g transform="rotate(${degrees} ${x} ${y})">${parts.join('')}</g>`;

/** An eye is `[x, y, radius, lookX, lookY]`, where the look runs from -1 to 1. */
const openEye = ([x, y, r, lookX = 0, lookY = 0]) => {
  const [pupilX, pupilY] = [x + lookX * r * 0.36, y + lookY * r * 0.36];
  return (
    dot(x, y, r, WHITE) + dot(pupilX, pupilY, r * 0.56, INK) + dot(pupilX + r * 0.2, pupilY - r * 0.2, r * 0.18, WHITE)
  );
};

const shutEye = ([x, y, r]) => line(`M${x - r * 0.75} ${y}q${r * 0.75} ${r * 0.9} ${r * 1.5} 0`, INK, 3);

const lens = ([x, y, r]) => dot(x, y, r + 1.5, INK) + line(`M${x - r * 0.5} ${y}l${r * 0.5} ${-r * 0.5}`, WHITE, 1.8);

const EYES = {
  awake: (eyes) => eyes.map(openEye).join(''),
  dozing: (eyes) => eyes.map(shutEye).join(''),
  incognito: (eyes) => line(`M${eyes.map(([x, y]) => `${x} ${y - 2}`).join('L')}`, INK, 3) + eyes.map(lens).join(''),
};

/** The tints of one member's colour, and eyes for a mood. */
export const penFor = (color, mood) => ({
  body: color,
  dark: Color(color).mix(Color(INK), 0.3).hex(),
  pale: Color(color).mix(Color(WHITE), 0.62).hex(),
  isAwake: mood === 'awake',
  eyes: (...eyes) => EYES[mood](eyes),
});
