import type { Language } from '@askyonder/core';
import type { FillLayerSpecification } from '@maplibre/maplibre-react-native';

type FillPaint = NonNullable<FillLayerSpecification['paint']>;
export type Expression = Extract<FillPaint['fill-opacity'], unknown[]>;

export const SOURCE = 'streets';

export const from = (sourceLayer: string) => ({ source: SOURCE, 'source-layer': sourceLayer });

export const oneOf = (field: string, values: string[]): Expression => [
  'match',
  ['get', field],
  values,
  true,
  false,
];

export const shapedAs = (type: 'Point' | 'LineString' | 'Polygon'): Expression => [
  'match',
  ['geometry-type'],
  [type, `Multi${type}`],
  true,
  false,
];

export type Stop = [zoom: number, value: number | Expression];

export const byZoom = (stops: Stop[], base = 1): Expression => [
  'interpolate',
  ['exponential', base],
  ['zoom'],
  ...stops.flat(),
];

/** A disputed feature lists the worldviews that hold it, separated by commas. */
export function heldBy(worldview: string): Expression {
  const holders: Expression = ['coalesce', ['get', 'worldview'], 'all'];
  return ['any', ['==', holders, 'all'], ['in', worldview, holders]];
}

/** MapLibre cannot join the letters of these scripts from glyph files. */
const UNSHAPED_SCRIPTS = [
  'Bengali',
  'Devanagari',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Khmer',
  'Malayalam',
  'Myanmar',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Tibetan',
];

/** The name in the reader's language, or else the one on the street sign. */
export const nameIn = (language: Language): Expression => [
  'coalesce',
  ['get', `name_${language}`],
  [
    'case',
    oneOf('name_script', UNSHAPED_SCRIPTS),
    ['coalesce', ['get', 'name_en'], ''],
    ['get', 'name'],
  ],
];

/** For countries and seas, where English serves a reader better than the local name. */
export const worldNameIn = (language: Language): Expression => [
  'coalesce',
  ['get', `name_${language}`],
  nameIn('en'),
];
