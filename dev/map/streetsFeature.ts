import type { Feature, Geometry } from 'geojson';

export interface StreetsFields extends Record<string, string | number | undefined> {
  /** The Mapbox Streets v8 layer that the feature belongs to. */
  sourceLayer: string;
  /** The first zoom whose tiles hold the feature. */
  minzoom: number;
}

export type StreetsFeature = Feature<Geometry, StreetsFields>;

export const streetsFeature = (geometry: Geometry, properties: StreetsFields): StreetsFeature => ({
  type: 'Feature',
  geometry,
  properties,
});
