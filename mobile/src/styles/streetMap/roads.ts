import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';
import { byZoom, from, oneOf, shapedAs, type Expression } from './expressions';
import type { Palette } from './palette';

interface RoadTier {
  id: string;
  classes: string[];
  color: 'street' | 'highway';
  minzoom: number;
  labelZoom: number;
  /** In points, at `minzoom`, at zoom 15 and at zoom 20. */
  widths: [number, number, number];
}

/** Least important first, which is the order they are drawn in. */
export const ROAD_TIERS: RoadTier[] = [
  {
    id: 'lane',
    classes: ['service', 'track'],
    color: 'street',
    minzoom: 14,
    labelZoom: 16,
    widths: [0.5, 1.5, 20],
  },
  {
    id: 'street',
    classes: ['street', 'street_limited', 'pedestrian', 'secondary_link', 'tertiary_link'],
    color: 'street',
    minzoom: 11,
    labelZoom: 14,
    widths: [0.2, 4, 56],
  },
  {
    id: 'avenue',
    classes: ['secondary', 'tertiary'],
    color: 'street',
    minzoom: 9,
    labelZoom: 12.5,
    widths: [0.4, 6, 72],
  },
  {
    id: 'ramp',
    classes: ['motorway_link', 'trunk_link', 'primary_link'],
    color: 'highway',
    minzoom: 12,
    labelZoom: 16,
    widths: [0.5, 3, 44],
  },
  {
    id: 'highway',
    classes: ['motorway', 'trunk', 'primary'],
    color: 'highway',
    minzoom: 5,
    labelZoom: 12,
    widths: [0.5, 8, 88],
  },
];

export const roadsOf = (classes: string[]): Expression => [
  'all',
  shapedAs('LineString'),
  oneOf('class', classes),
];

const inTunnel = oneOf('structure', ['tunnel']);

function roadLine(tier: RoadTier, color: string, edge: number): LineLayerSpecification {
  const [far, street, near] = tier.widths;
  return {
    id: edge ? `road-${tier.id}-edge` : `road-${tier.id}`,
    type: 'line',
    ...from('road'),
    minzoom: tier.minzoom,
    filter: roadsOf(tier.classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-opacity': ['case', inTunnel, 0.4, 1],
      'line-width': byZoom(
        [
          [tier.minzoom, far + edge / 4],
          [15, street + edge],
          [20, near + edge * 2],
        ],
        1.5,
      ),
    },
  };
}

const thinLine = (
  id: string,
  minzoom: number,
  filter: Expression,
  color: string,
): LineLayerSpecification => ({
  id,
  type: 'line',
  ...from('road'),
  minzoom,
  filter: ['all', filter, ['!', inTunnel]],
  paint: {
    'line-color': color,
    'line-width': byZoom(
      [
        [minzoom, 0.6],
        [20, 5],
      ],
      1.4,
    ),
  },
});

// Pavements and crossings would double every street.
const footpaths: Expression = [
  'all',
  roadsOf(['path']),
  ['!', oneOf('type', ['sidewalk', 'crossing', 'corridor'])],
];

export const roadLayers = (palette: Palette): LayerSpecification[] => [
  {
    id: 'square',
    type: 'fill',
    ...from('road'),
    minzoom: 14,
    filter: ['all', shapedAs('Polygon'), oneOf('class', ['pedestrian', 'path']), ['!', inTunnel]],
    paint: { 'fill-color': palette.street, 'fill-opacity': 0.5 },
  },
  thinLine('footpath', 14, footpaths, palette.path),
  ...ROAD_TIERS.map(tier => roadLine(tier, palette[`${tier.color}Edge`], 1.5)),
  ...ROAD_TIERS.map(tier => roadLine(tier, palette[tier.color], 0)),
  thinLine('railway', 11, roadsOf(['major_rail', 'minor_rail']), palette.rail),
];
