import type { Language } from '@askyonder/core';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ColorScheme } from '../../device/viewTypes';
import { SOURCE } from './expressions';
import { borderLayers, groundLayers } from './ground';
import { labelLayers } from './labels';
import { PALETTES } from './palette';
import { roadLayers } from './roads';

export { MAP_FONT } from './labels';

/** Mapbox Streets stops here; closer views enlarge these tiles. */
const MAX_TILE_ZOOM = 16;

export interface StreetMapOptions {
  scheme: ColorScheme;
  /** Tiles in the Mapbox Streets v8 layout, with `{z}`, `{x}` and `{y}`. */
  tileUrl: string;
  /** With `{fontstack}` and `{range}`. */
  glyphsUrl: string;
  language: Language;
  /** Mapbox's code for whose view of disputed borders to draw, such as `US`. */
  worldview: string;
}

/** A quiet street map with no icons, so that the pins are the only strong marks on it. */
export function streetMapStyle(options: StreetMapOptions): StyleSpecification {
  const { scheme, tileUrl, glyphsUrl, language, worldview } = options;
  const palette = PALETTES[scheme];
  return {
    version: 8,
    name: `AskYonder ${scheme}`,
    glyphs: glyphsUrl,
    sources: { [SOURCE]: { type: 'vector', tiles: [tileUrl], maxzoom: MAX_TILE_ZOOM } },
    layers: [
      ...groundLayers(palette),
      ...roadLayers(palette),
      ...borderLayers(palette, worldview),
      ...labelLayers(palette, language, worldview),
    ],
  };
}
