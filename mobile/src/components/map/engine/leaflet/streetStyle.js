// How the server's street tiles are painted. Zooms here are the map's own, which are one more than the tiles'.
import {
  CenteredTextSymbolizer,
  exp,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
} from 'protomaps-leaflet';
import { font } from '../../../../theme';

const widening = (...stops) => exp(1.6, stops);

// From the lowest to the topmost, with each one's colour and its width at some zooms.
const LINES = [
  ['stream', 'sea', widening([14, 0.6], [18, 4])],
  ['river', 'sea', widening([12, 1.2], [18, 14])],
  ['path', 'path', widening([16, 0.7], [18, 1.6])],
  ['service', 'road', widening([15, 0.6], [18, 6])],
  ['rail', 'path', widening([13, 0.8], [18, 2])],
  ['minor', 'road', widening([13, 0.8], [18, 14])],
  ['middle', 'road', widening([12, 1], [18, 18])],
  ['major', 'mainRoad', widening([12, 1.4], [18, 20])],
  ['motorway', 'mainRoad', widening([12, 2.2], [18, 24])],
];

const AREAS = [
  ['ground', 'land', 'land'],
  ['ground', 'sea', 'sea'],
  ['areas', 'campus', 'campus'],
  ['areas', 'green', 'park'],
  ['areas', 'water', 'sea'],
  ['areas', 'paved', 'paved'],
  ['areas', 'building', 'building'],
];

const LANDMARKS = ['school', 'college', 'hospital', 'library', 'pool', 'park', 'station'];

const ofKind =
  (...kinds) =>
  (_, { props }) =>
    kinds.includes(props.kind);

export const paintRulesIn = (colors) => [
  ...AREAS.map(([dataLayer, kind, color]) => ({
    dataLayer,
    filter: ofKind(kind),
    symbolizer: new PolygonSymbolizer({ fill: colors[color] }),
  })),
  ...LINES.map(([kind, color, width]) => ({
    dataLayer: 'lines',
    filter: ofKind(kind),
    symbolizer: new LineSymbolizer({ color: colors[color], width, lineCap: 'round', lineJoin: 'round' }),
  })),
];

export const labelFont = (size) => `${size}px ${font.medium}, sans-serif`;

/** Earlier rules get the room first. */
export function labelRulesIn(colors) {
  const text = (size, fill) => ({ font: labelFont(size), fill, stroke: colors.land, width: 1.5, lineHeight: 1.15 });
  const streets = (minzoom, ...kinds) => ({
    dataLayer: 'lines',
    minzoom,
    filter: ofKind(...kinds),
    symbolizer: new LineLabelSymbolizer({
      ...text(11, colors.streetName),
      width: 2.5,
      position: LineLabelPlacement.Center,
    }),
  });
  return [
    {
      dataLayer: 'places',
      filter: ofKind(...LANDMARKS),
      symbolizer: new CenteredTextSymbolizer(text(11, colors.landmark)),
    },
    streets(14, 'motorway', 'major', 'middle'),
    streets(15, 'minor'),
    streets(17, 'service', 'path'),
    { dataLayer: 'numbers', symbolizer: new CenteredTextSymbolizer({ font: labelFont(10), fill: colors.streetName }) },
    { dataLayer: 'places', minzoom: 18, symbolizer: new CenteredTextSymbolizer(text(10, colors.streetName)) },
  ];
}
