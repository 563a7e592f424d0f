// Each names those after it too, so the first match counts.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrom|CriOS/, Safari: /Safari/ };
const SYSTEMS = { iPhone: /iPhone/, iPad: /iPad/, Android: /Android/, Windows: /Windows/, Mac: /Mac/, Linux: /Linux/ };

const firstMatch = (names) => Object.keys(names).find((name) => names[name].test(navigator.userAgent));

/** "Firefox, Windows" */
export const DEVICE_NAME = [firstMatch(BROWSERS), firstMatch(SYSTEMS)].filter(Boolean).join(', ');
