import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { cityFeatures, isCityTile } from './cityFeatures';
import type { StreetsFeature, StreetsFields } from './streetsFeature';
import { worldFeatures } from './worldFeatures';

const EXTENT = 4096;

const indexOf = (features: StreetsFeature[]) =>
  new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: 16, extent: EXTENT, buffer: 128 },
  );

let city: GeoJSONVT | undefined;
let world: GeoJSONVT | undefined;

/** Takes a second or two, which the first tile would otherwise wait for. */
export const prepareTiles = () => (city ??= indexOf(cityFeatures()));

/** Stands in for Mapbox: a vector tile in the Streets v8 layout, with Montevideo in full detail. */
export function streetTile(z: number, x: number, y: number): Uint8Array {
  const indexes = [prepareTiles()];
  if (!isCityTile(z, x, y)) indexes.push((world ??= indexOf(worldFeatures())));

  const layers: Record<string, GeoJSONVTTile> = {};
  for (const feature of indexes.flatMap(index => index.getTile(z, x, y)?.features ?? [])) {
    const { sourceLayer, minzoom, ...tags } = feature.tags as StreetsFields;
    if (z >= minzoom)
      (layers[sourceLayer] ??= { features: [] }).features.push({ ...feature, tags });
  }
  return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}
