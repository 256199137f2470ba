import { foldForSearch, type Page, type Place } from '@askyonder/core';
import { placeQueries } from '@askyonder/server/db/places';
import { withConnection } from '@askyonder/server/db/pool';
import { placesFromFeatures } from '@askyonder/server/importer/features';
import { storePlaces } from '@askyonder/server/importer/storePlaces';
import type { Pool } from 'pg';
import { HOME_CITY } from '../map/homeCity';
import { montevideoPlaces } from '../map/montevideo';

/** Fills an empty place table with the named places of the demo map. */
export const loadPlaces = (databaseUrl: string) =>
  withConnection(databaseUrl, async db => {
    if ((await db.query('SELECT FROM places LIMIT 1')).rowCount) return;
    const features = montevideoPlaces().map(({ id, tags, point }) => ({
      type: 'Feature',
      id,
      properties: tags,
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    }));
    await db.query('BEGIN');
    await storePlaces(db, placesFromFeatures(features), { fileName: 'montevideo' });
    await db.query('COMMIT');
  });

/** The app's own search, without its sign-in. */
export async function searchPlaces(db: Pool, query: string) {
  const words = query.split(/\s+/).map(foldForSearch).filter(Boolean);
  const found = words.length > 0 && (await placeQueries(db).search(words, HOME_CITY));
  return found ? (JSON.parse(String(found)) as Page<Place>).items : [];
}

export async function findPlace(db: Pool, name: string) {
  // The city's bike stations are named after the landmarks beside them.
  const named = (await searchPlaces(db, name)).filter(place => place.name === name);
  const place = named.find(({ category }) => !category?.startsWith('bicycle')) ?? named[0];
  if (!place) throw new Error(`Montevideo has no place named ${name}`);
  return place;
}
