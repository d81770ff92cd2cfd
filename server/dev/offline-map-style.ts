import type { MapTheme } from '@atobanashi/contract/core/map-style';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { loadRailNetwork } from './rail-network';

// The themes of LOOK.md. Rail colours are faint, so that the spots' pins stand out.
const PALETTES = {
  light: {
    paper: '#FBF7F1',
    surface: '#FFFFFF',
    outline: '#94887B',
    text: '#26201D',
    textMuted: '#6B6058',
    sea: '#DFE7E6',
    jrLine: '#BDB1A3',
    lines: ['#E8BBAE', '#E6CE9C', '#B5CDB0', '#A9C8CF', '#B7BEDC', '#D6B9D0', '#CFCBA0'],
  },
  dark: {
    paper: '#161312',
    surface: '#221E1C',
    outline: '#7D726A',
    text: '#F3EDE6',
    textMuted: '#B3A89F',
    sea: '#1B2426',
    jrLine: '#574E47',
    lines: ['#62403A', '#5E4F2E', '#3C4F39', '#344D53', '#3E4463', '#563E51', '#524F31'],
  },
};

type Palette = (typeof PALETTES)[MapTheme];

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

function createLineLayers(palette: Palette): LayerSpecification[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const paletteColor: ExpressionSpecification = [
    'at',
    ['%', ['get', 'lineId'], palette.lines.length],
    ['literal', palette.lines],
  ];
  return [
    // The data has no coastline. From afar, a wide stroke along the rails approximates the land.
    {
      id: 'land',
      type: 'line',
      source: 'rail-lines',
      maxzoom: 8,
      layout,
      paint: { 'line-color': palette.paper, 'line-width': interpolateByZoom(3, 7, 5, 20, 8, 130) },
    },
    {
      id: 'rail-lines',
      type: 'line',
      source: 'rail-lines',
      layout,
      paint: {
        'line-color': ['case', ['get', 'isJr'], palette.jrLine, ['to-color', paletteColor]],
        'line-width': interpolateByZoom(4, 0.5, 10, 1.3, 13, 2.5, 17, 5),
      },
    },
  ];
}

function createStationLayers(
  tier: (typeof STATION_TIERS)[number],
  palette: Palette,
): LayerSpecification[] {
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
        'circle-color': palette.surface,
        'circle-stroke-color': palette.outline,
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
        'text-color': tier.id === 'hub' ? palette.text : palette.textMuted,
        'text-halo-color': palette.paper,
        'text-halo-width': 1.5,
      },
    },
  ];
}

/** Returns a labelled rail map of Japan that needs no tile, glyph or sprite request. */
export function createOfflineMapStyle(theme: MapTheme = 'light'): StyleSpecification {
  const palette = PALETTES[theme];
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
        paint: { 'background-color': interpolateByZoom(6, palette.sea, 8, palette.paper) },
      },
      ...createLineLayers(palette),
      ...STATION_TIERS.flatMap((tier) => createStationLayers(tier, palette)),
    ],
  };
}
