import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import { byZoom, from, heldBy, oneOf, shapedAs, type Expression, type Stop } from './expressions';
import type { Palette } from './palette';

const LAND_USES: [keyof Palette, string[]][] = [
  ['industry', ['airport', 'industrial']],
  ['institution', ['hospital', 'school']],
  ['park', ['park', 'grass', 'cemetery']],
  ['wood', ['wood', 'scrub', 'pitch']],
  ['sand', ['sand']],
  ['glacier', ['glacier']],
];

/** Piers and runways come both as outlines and as centre lines. */
function areasAndLines(
  sourceLayer: string,
  filter: Expression,
  color: string,
  widths: Stop[],
): LayerSpecification[] {
  return [
    {
      id: `${sourceLayer}-area`,
      type: 'fill',
      ...from(sourceLayer),
      filter: ['all', shapedAs('Polygon'), filter],
      paint: { 'fill-color': color },
    },
    {
      id: `${sourceLayer}-line`,
      type: 'line',
      ...from(sourceLayer),
      filter: ['all', shapedAs('LineString'), filter],
      paint: { 'line-color': color, 'line-width': byZoom(widths, 1.6) },
    },
  ];
}

export const groundLayers = (palette: Palette): LayerSpecification[] => [
  { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
  {
    id: 'nature-reserve',
    type: 'fill',
    ...from('landuse_overlay'),
    filter: oneOf('class', ['national_park', 'wetland']),
    paint: { 'fill-color': palette.park, 'fill-opacity': 0.5 },
  },
  ...LAND_USES.map(([use, classes]): LayerSpecification => ({
    id: `landuse-${use}`,
    type: 'fill',
    ...from('landuse'),
    filter: oneOf('class', classes),
    paint: { 'fill-color': palette[use] },
  })),
  {
    id: 'waterway',
    type: 'line',
    ...from('waterway'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': palette.water,
      'line-width': byZoom(
        [
          [8, 0.3],
          [20, ['case', oneOf('class', ['river', 'canal']), 14, 5]],
        ],
        1.3,
      ),
    },
  },
  { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': palette.water } },
  ...areasAndLines('structure', oneOf('class', ['land']), palette.land, [
    [13, 0.75],
    [20, 40],
  ]),
  ...areasAndLines('aeroway', oneOf('type', ['runway', 'taxiway', 'helipad']), palette.runway, [
    [9, 0.5],
    [18, ['case', oneOf('type', ['runway']), 120, 30]],
  ]),
  {
    id: 'building',
    type: 'fill',
    ...from('building'),
    minzoom: 14,
    filter: ['!=', ['get', 'underground'], 'true'],
    paint: {
      'fill-color': palette.building,
      'fill-opacity': byZoom([
        [14, 0],
        [15, 1],
      ]),
    },
  },
];

export function borderLayers(palette: Palette, worldview: string): LayerSpecification[] {
  const border = (id: string, filter: Expression, dashes?: number[]): LayerSpecification => ({
    id,
    type: 'line',
    ...from('admin'),
    filter: ['all', filter, heldBy(worldview), ['!=', ['get', 'maritime'], 'true']],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.border,
      'line-opacity': ['match', ['get', 'admin_level'], 0, 1, 0.5],
      'line-width': byZoom([
        [2, 0.5],
        [12, 1.8],
      ]),
      ...(dashes && { 'line-dasharray': dashes }),
    },
  });
  const national: Expression = ['==', ['get', 'admin_level'], 0];
  const disputed = oneOf('disputed', ['true']);
  return [
    border('border-state', ['==', ['get', 'admin_level'], 1], [4, 2]),
    border('border-country', ['all', national, ['!', disputed]]),
    border('border-disputed', ['all', national, disputed], [2, 2]),
  ];
}
