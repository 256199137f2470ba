import {
  FACT_LIFETIME_MS,
  foldNames,
  PAGE_SIZE,
  type NewPlace,
  type Page,
  type Place,
  type PlacePage,
  type Point,
} from '@askyonder/core';
import type { Pool } from 'pg';
import type { Sent } from '../http/repeats';
import type { Caller, Found, JsonText } from '../http/route';
import { columns, jsonObject, placeFields, times } from './json';
import { isFollowing, POST_JSON } from './postJson';
import { jsonStatement, statement } from './statement';
import { currentPlaceId, isCurrentQuestion, isOpenQuestion, visibleTo } from './visibility';

const OPEN_QUESTIONS_SHOWN = 3;
export const PLACE_JSON = jsonObject(placeFields('place'));

const insertPlace = statement<{ json: JsonText<Place> }>(`
  INSERT INTO places AS place (id, name, folded_name, lat, lon, polygon, created_by, created_at)
  VALUES ($id, $name, $foldedName, $lat, $lon, $polygon, $userId, $now)
  ON CONFLICT (id) DO NOTHING
  RETURNING ${PLACE_JSON}::text AS json`);

const selectSent = statement<Sent<Place>>(`
  SELECT (SELECT created_by FROM places WHERE id = $id) AS author_id, ${PLACE_JSON}::text AS json
  FROM places place WHERE place.id = ${currentPlaceId('$id')}`);

// The index cannot serve LIKE ALL, so it is given three words on their own. Subqueries hide them
// from the planner, which would otherwise sort every match of a phrase that it takes to be rare.
const selectNearest = jsonStatement<Page<Place>>(
  jsonObject({
    items: `ARRAY(
      SELECT ${PLACE_JSON} FROM places place
      WHERE merged_into IS NULL AND folded_name LIKE ALL ($others)
        AND folded_name LIKE (SELECT $first::text) AND folded_name LIKE (SELECT $second::text)
        AND folded_name LIKE (SELECT $third::text)
      ORDER BY on_globe(lat, lon) <-> (SELECT on_globe($lat, $lon)) LIMIT ${PAGE_SIZE})`,
    next_cursor: 'NULL',
  }),
);

const FACT_JSON = jsonObject({
  ...columns('answer', 'post_id', 'quick_answer', 'is_live'),
  ...columns('post', 'quick_question'),
  ...times('answer', 'created_at'),
});

const POSTS_HERE = `post.place_id = place.id AND post.on_map AND ${visibleTo('post')}`;

const selectPage = jsonStatement<PlacePage>(`
  SELECT ${jsonObject({
    ...placeFields('place'),
    follower_count: '(SELECT count(*) FROM follows WHERE place_id = place.id)',
    following: isFollowing('place.id'),
    facts: `ARRAY(
      SELECT DISTINCT ON (post.quick_question) ${FACT_JSON}
      FROM posts post JOIN answers answer ON answer.post_id = post.id
      WHERE ${POSTS_HERE} AND ${isCurrentQuestion('post')} AND post.quick_question IS NOT NULL
        AND answer.quick_answer IS NOT NULL AND answer.created_at >= $factsFrom
        AND ${visibleTo('answer')}
      ORDER BY post.quick_question, answer.created_at DESC)`,
    open_questions: `ARRAY(
      SELECT ${POST_JSON} FROM posts post WHERE ${POSTS_HERE} AND ${isOpenQuestion('post')}
      ORDER BY post.created_at DESC LIMIT ${OPEN_QUESTIONS_SHOWN})`,
  })}
  FROM places place WHERE place.id = ${currentPlaceId('$id')}`);

export const placeQueries = (pool: Pool) => ({
  /** Gives nothing when the id is in use. */
  async create(caller: Caller, place: NewPlace): Found<Place> {
    const foldedName = foldNames([place.name]);
    return (await insertPlace.first(pool, { ...caller, ...place, foldedName }))?.json;
  },

  findSent: (id: string) => selectSent.first(pool, { id }),

  /** The nearest places whose folded name contains every one of these folded words. */
  search(words: string[], near: Point): Found<Page<Place>> {
    const [first = '%', second = '%', third = '%', ...others] = words
      .toSorted((a, b) => b.length - a.length)
      .map(word => `%${word}%`);
    return selectNearest(pool, { ...near, first, second, third, others });
  },

  readPage: (caller: Caller, id: string): Found<PlacePage> =>
    selectPage(pool, {
      ...caller,
      id,
      factsFrom: new Date(caller.now.getTime() - FACT_LIFETIME_MS),
    }),
});
