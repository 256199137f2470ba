import { foldForSearch, type Page, type Place } from '@askyonder/core';
import { placeQueries } from '@askyonder/server/db/places';
import { withConnection } from '@askyonder/server/db/pool';
import type { Pool } from 'pg';
import { HOME_CITY } from '../map/homeCity';
import { montevideoPlaces } from '../map/montevideo';

/** Fills an empty place table with the named places of the demo map. */
export const loadPlaces = (databaseUrl: string) =>
  withConnection(databaseUrl, async db => {
    if ((await db.query('SELECT FROM places LIMIT 1')).rowCount) return;
    const rows = montevideoPlaces().map(({ id, tags, point }) => ({
      provider_ref: id,
      name: tags.name,
      folded_name: foldForSearch(tags.name ?? ''),
      category: tags.amenity ?? tags.shop ?? tags.tourism ?? tags.leisure,
      street: tags['addr:street'],
      ...point,
    }));
    const columns = 'provider_ref, name, folded_name, category, street, lat, lon';
    await db.query(
      `INSERT INTO places (${columns}, created_at) SELECT ${columns}, now() FROM json_populate_recordset(NULL::places, $1)`,
      [JSON.stringify(rows)],
    );
  });

/** The app's own search, without its sign-in. */
export async function searchPlaces(db: Pool, query: string) {
  const words = foldForSearch(query);
  const found = words && (await placeQueries(db).search([words], HOME_CITY));
  return found ? (JSON.parse(String(found)) as Page<Place>).items : [];
}

export async function findPlace(db: Pool, name: string) {
  // The city's bike stations are named after the landmarks beside them.
  const named = (await searchPlaces(db, name)).filter(place => place.name === name);
  const place = named.find(({ category }) => !category?.startsWith('bicycle')) ?? named[0];
  if (!place) throw new Error(`Montevideo has no place named ${name}`);
  return place;
}
