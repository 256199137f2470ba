import { area } from '@turf/area';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { createRequire } from 'node:module';
import polylabel from 'polylabel';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { streetsFeature } from './streetsFeature';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;
type Countries = FeatureCollection<Polygon | MultiPolygon, { name: string }>;

const polygon = (coordinates: Position[][]): Polygon => ({ type: 'Polygon', coordinates });

/** The atlas's rings jump from 180° to -180°; on a flat map they must run on instead. */
function unwrap(ring: Position[]) {
  const [firstLon = 0, firstLat = 0] = ring[0] ?? [];
  let lastLon = firstLon;
  const flat = ring.map(([lon = 0, lat = 0]) => {
    lastLon = lon + 360 * Math.round((lastLon - lon) / 360);
    return [lastLon, lat];
  });
  const circlesThePole = lastLon !== firstLon;
  return circlesThePole ? [...flat, [lastLon, -90], [firstLon, -90], [firstLon, firstLat]] : flat;
}

function country({ geometry, properties: { name } }: Countries['features'][number]) {
  const parts = (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map(
    rings => polygon(rings.map(unwrap)),
  );
  const mainland = parts.reduce((largest, part) => (area(part) > area(largest) ? part : largest));
  const [lon, lat] = polylabel(mainland.coordinates as [number, number][][], 0.5);
  const symbolrank = Math.max(1, Math.round(44 - Math.log2(area(mainland))));
  return [
    // Streets has no land layer, but whatever it classes as a pier is drawn as land over water.
    ...parts.map(part =>
      streetsFeature(part, { sourceLayer: 'structure', minzoom: 0, class: 'land' }),
    ),
    streetsFeature(
      { type: 'Point', coordinates: [lon, lat] },
      {
        sourceLayer: 'place_label',
        minzoom: Math.min(5, symbolrank / 3),
        class: 'country',
        name,
        symbolrank,
      },
    ),
  ];
}

/** Natural Earth's countries (public domain), for views beyond the city. */
export function worldFeatures() {
  const atlas = createRequire(import.meta.url)('world-atlas/countries-50m.json') as Atlas;
  const { countries } = atlas.objects;
  const ocean = polygon([
    [
      [-180, -90],
      [180, -90],
      [180, 90],
      [-180, 90],
      [-180, -90],
    ],
  ]);
  return [
    streetsFeature(ocean, { sourceLayer: 'water', minzoom: 0 }),
    streetsFeature(
      mesh(atlas, countries, (one, other) => one !== other),
      { sourceLayer: 'admin', minzoom: 1, admin_level: 0 },
    ),
    ...(feature(atlas, countries) as Countries).features.flatMap(country),
  ];
}
