import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { loadRailNetwork } from './rail-network';

// The light theme of LOOK.md. Rail colours are pale, so that the spots' pins stand out.
const COLORS = {
  paper: '#FBF7F1',
  surface: '#FFFFFF',
  outline: '#94887B',
  text: '#26201D',
  textMuted: '#6B6058',
  sea: '#DFE7E6',
  jrLine: '#BDB1A3',
};
const LINE_COLORS = ['#E8BBAE', '#E6CE9C', '#B5CDB0', '#A9C8CF', '#B7BEDC', '#D6B9D0', '#CFCBA0'];

/** Bigger stations appear at lower zoom. Later layers win label collisions. */
const STATION_TIERS = [
  { id: 'local', minLineCount: 1, maxLineCount: 1, minZoom: 11.5, radius: 2.5, textSize: 11 },
  { id: 'interchange', minLineCount: 2, maxLineCount: 3, minZoom: 9.5, radius: 3.5, textSize: 11 },
  { id: 'hub', minLineCount: 4, maxLineCount: 99, minZoom: 4, radius: 5, textSize: 13 },
];

const LINE_COUNT: ExpressionSpecification = ['get', 'lineCount'];

/** `stops` alternates zoom levels and the values at them. */
function interpolateByZoom(...stops: (number | string)[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;
}

function createLineLayers(): LayerSpecification[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const paletteColor: ExpressionSpecification = [
    'at',
    ['%', ['get', 'lineId'], LINE_COLORS.length],
    ['literal', LINE_COLORS],
  ];
  return [
    // The data has no coastline. From afar, a wide stroke along the rails approximates the land.
    {
      id: 'land',
      type: 'line',
      source: 'rail-lines',
      maxzoom: 8,
      layout,
      paint: { 'line-color': COLORS.paper, 'line-width': interpolateByZoom(3, 7, 5, 20, 8, 130) },
    },
    {
      id: 'rail-lines',
      type: 'line',
      source: 'rail-lines',
      layout,
      paint: {
        'line-color': ['case', ['get', 'isJr'], COLORS.jrLine, ['to-color', paletteColor]],
        'line-width': interpolateByZoom(4, 0.5, 10, 1.3, 13, 2.5, 17, 5),
      },
    },
  ];
}

function createStationLayers(tier: (typeof STATION_TIERS)[number]): LayerSpecification[] {
  const filter: ExpressionSpecification = [
    'all',
    ['>=', LINE_COUNT, tier.minLineCount],
    ['<=', LINE_COUNT, tier.maxLineCount],
  ];
  const selection = { source: 'rail-stations', minzoom: tier.minZoom, filter };
  return [
    {
      ...selection,
      id: `${tier.id}-stations`,
      type: 'circle',
      paint: {
        'circle-radius': interpolateByZoom(5, tier.radius / 5, 14, tier.radius),
        'circle-color': COLORS.surface,
        'circle-stroke-color': COLORS.outline,
        'circle-stroke-width': interpolateByZoom(5, 0.5, 14, 1.25),
      },
    },
    {
      ...selection,
      id: `${tier.id}-station-labels`,
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        // With no `glyphs` URL, maplibre-gl reads this as a CSS font family.
        'text-font': ['sans-serif'],
        'text-size': interpolateByZoom(6, tier.textSize - 2, 16, tier.textSize + 2),
        'text-variable-anchor': ['top', 'bottom', 'right', 'left'],
        'text-radial-offset': 0.6,
        'text-padding': 6,
        'symbol-sort-key': ['-', 0, LINE_COUNT],
      },
      paint: {
        'text-color': tier.id === 'hub' ? COLORS.text : COLORS.textMuted,
        'text-halo-color': COLORS.paper,
        'text-halo-width': 1.5,
      },
    },
  ];
}

/** Returns a labelled rail map of Japan that needs no tile, glyph or sprite request. */
export function createOfflineMapStyle(): StyleSpecification {
  const { lines, stations } = loadRailNetwork();
  return {
    version: 8,
    name: 'Atobanashi offline rail map',
    sources: {
      'rail-lines': { type: 'geojson', data: lines, attribution: '駅データ.jp' },
      'rail-stations': { type: 'geojson', data: stations },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': interpolateByZoom(6, COLORS.sea, 8, COLORS.paper) },
      },
      ...createLineLayers(),
      ...STATION_TIERS.flatMap(createStationLayers),
    ],
  };
}
