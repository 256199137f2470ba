import {
  MAX_UNCLUSTERED_PINS,
  splitBox,
  windowBounds,
  type BoundingBox,
  type MapFilter,
  type MapQuery,
  type MapReply,
  type Page,
  type Post,
} from '@askyonder/core';
import type { Pool } from 'pg';
import type { Caller, Found } from '../http/route';
import { clusterGrid } from '../posts/clusterGrid';
import { jsonObject } from './json';
import { newestFirst, POST_OF_PAGE, soonestFirst } from './paging';
import { jsonStatement, statement, type Queryable } from './statement';
import { isOpenQuestion, visibleTo } from './visibility';

/**
 * A read of the posts in a view, from the index alone at any size, so one prepared plan serves.
 * Only a view across 180° pays for a second box, which makes PostgreSQL visit the table too.
 */
function viewStatement<Value>(sql: (postsInView: string) => string) {
  const within = (boxes: string) =>
    jsonStatement<Value>(sql(`posts post WHERE ${boxes} AND post.on_map AND ${visibleTo('post')}`));
  const whole = within('post.spot <@ $box::box');
  const split = within('(post.spot <@ $box::box OR post.spot <@ $otherBox::box)');
  return (pool: Pool, bbox: BoundingBox, values: object) => {
    const [box, otherBox] = splitBox(bbox).map(corners => corners.join());
    return (otherBox ? split : whole)(pool, { ...values, box, otherBox });
  };
}

/** Agrees with core's `isInWindow`. */
const MATCHES_FILTER = `($kind::post_kind IS NULL OR post.kind = $kind) AND (
  post.created_at >= $from
  OR (post.starts_at <= $until AND post.expires_at >= $from)
  OR ($withOpenQuestions AND ${isOpenQuestion('post')}))`;

function filterValues(caller: Caller, { window, kind }: MapFilter) {
  const { from, until, withOpenQuestions } = windowBounds(window, caller.now.getTime());
  return { ...caller, kind, from: new Date(from), until: new Date(until), withOpenQuestions };
}

// With few posts in view, each is a group of its own. A group of one is a pin.
const selectView = viewStatement<MapReply>(
  postsInView => `
  WITH matching AS MATERIALIZED (
    SELECT post.id, post.kind, post.spot[0] AS lon, post.spot[1] AS lat,
      post.reported_gone OR post.expires_at <= $now AS dimmed
    FROM ${postsInView} AND ${MATCHES_FILTER}
    LIMIT $maxPosts::integer + 1
  ), total AS MATERIALIZED (
    SELECT count(*) FROM matching
  ), cells AS MATERIALIZED (
    SELECT count(*), sum(lat) / count(*) AS lat, sum(lon) / count(*) AS lon,
      (array_agg(id))[1] AS id, min(kind) AS kind, bool_and(dimmed) AS dimmed
    FROM matching
    GROUP BY floor((lon + 180) / $cellWidth), floor((lat + 90) / $cellHeight),
      CASE WHEN (TABLE total) <= ${MAX_UNCLUSTERED_PINS} THEN id END
  )
  SELECT ${jsonObject({
    pins: `ARRAY(SELECT row_to_json(pin) FROM (
      SELECT id, kind, lat, lon, dimmed,
        CASE WHEN kind = 'event' THEN (SELECT title FROM posts WHERE id = cells.id) END AS title
      FROM cells WHERE count = 1) pin)`,
    clusters: `ARRAY(SELECT row_to_json(cell) FROM (
      SELECT round(lat * 1e7) / 1e7 AS lat, round(lon * 1e7) / 1e7 AS lon, count
      FROM cells WHERE count > 1) cell)`,
    truncated: '((TABLE total) > $maxPosts) IS TRUE',
  })}`,
);

const selectList = viewStatement<Page<Post>>(postsInView =>
  newestFirst.json(
    `SELECT post.created_at, post.id FROM ${postsInView} AND ${MATCHES_FILTER}
      AND ${newestFirst.next('post.created_at', 'post.id')}`,
    POST_OF_PAGE,
  ),
);

const selectEvents = viewStatement<Page<Post>>(postsInView =>
  soonestFirst.json(
    `SELECT post.starts_at, post.id FROM ${postsInView} AND post.kind = 'event'
      AND post.expires_at > $now AND ${soonestFirst.next('post.starts_at', 'post.id')}`,
    POST_OF_PAGE,
  ),
);

const clearOnMap = statement(`
  UPDATE posts SET on_map = false WHERE id = ANY (ARRAY(
    SELECT id FROM posts WHERE on_map AND visibility = 'visible'
      AND created_at < $from AND expires_at < $from
    LIMIT 5000))`);

/** Takes the posts that no time filter can match any more out of the map's indexes. */
export async function retireFromMap(db: Queryable, now: Date) {
  const from = new Date(windowBounds('5d', now.getTime()).from);
  while (await clearOnMap.run(db, { from }));
}

export const mapQueries = (pool: Pool) => ({
  view: (caller: Caller, query: MapQuery): Found<MapReply> =>
    selectView(pool, query.bbox, { ...filterValues(caller, query), ...clusterGrid(query) }),

  list: (caller: Caller, filter: MapFilter, cursor?: string): Found<Page<Post>> =>
    selectList(pool, filter.bbox, {
      ...filterValues(caller, filter),
      ...newestFirst.values(cursor),
    }),

  events: (caller: Caller, bbox: BoundingBox, cursor?: string): Found<Page<Post>> =>
    selectEvents(pool, bbox, { ...caller, ...soonestFirst.values(cursor) }),
});
