export const pointAt = (lon: number, lat: number) => ({ type: 'Point', coordinates: [lon, lat] });

export const feature = (properties, geometry: unknown = pointAt(-56.2, -34.9), id?: unknown) => ({
  type: 'Feature',
  id,
  properties,
  geometry,
});

export const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

/** As osmium writes it, with a record separator before each feature. */
export const sequence = (...features) =>
  features.map(each => `\u001e${JSON.stringify(each)}\n`).join('');

export const csv = (...rows: string[]) => rows.join('\r\n');
