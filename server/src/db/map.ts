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
import { batchedJsonStatement } from './batched';
import { jsonObject } from './json';
import { newestFirst, POST_OF_PAGE, soonestFirst } from './paging';
import { jsonStatement, statement, type Queryable } from './statement';
import { isOpenQuestion, visibleTo } from './visibility';

/**
 * A read of the posts in a view, from the index alone at any size, so one prepared plan serves.
 * Only a view across 180° pays for a second box, which makes PostgreSQL visit the table too.
 */
function viewStatement<Value>(
  sql: (postsInView: string) => string,
  declare = (select: string) => jsonStatement<Value>(select),
) {
  const within = (boxes: string) =>
    declare(sql(`posts post WHERE ${boxes} AND post.on_map AND ${visibleTo('post')}`));
  const whole = within('post.spot <@ $box::box');
  const split = within('(post.spot <@ $box::box OR post.spot <@ $otherBox::box)');
  return (pool: Pool, bbox: BoundingBox, values: object) => {
    const [box, otherBox] = splitBox(bbox).map(corners => corners.join());
    return (otherBox ? split : whole)(pool, { box, otherBox, ...values });
  };
}

/** Agrees with core's `isInWindow`. */
const MATCHES_FILTER = `($kind::post_kind IS NULL OR post.kind = $kind) AND (
  post.created_at >= $from
  OR (post.starts_at <= $until AND post.expires_at >= $from)
  OR ($withOpenQuestions AND ${isOpenQuestion('post')}))`;

function filterValues(caller: Caller, { window, kind }: MapFilter) {
  const { from, until, withOpenQuestions } = windowBounds(window, caller.now.getTime());
  return { kind, from: new Date(from), until: new Date(until), withOpenQuestions, ...caller };
}

const matching = (postsInView: string) => `
  SELECT post.id, post.kind, post.spot[0] AS lon, post.spot[1] AS lat,
    post.reported_gone OR post.expires_at <= $now AS dimmed
  FROM ${postsInView} AND ${MATCHES_FILTER}`;

const pinsOf = (rows: string) => `ARRAY(SELECT pin FROM (
  SELECT id, kind, lat, lon, dimmed,
    CASE WHEN kind = 'event' THEN (SELECT title FROM posts WHERE id = shown.id) END AS title
  FROM (${rows}) shown) pin)`;

// Most views hold few posts. This gives nothing for the others, and stops early to find that out.
const selectFewPins = viewStatement<MapReply>(
  postsInView => `
  SELECT row_to_json(reply) FROM (
    SELECT ${pinsOf(`${matching(postsInView)} LIMIT ${MAX_UNCLUSTERED_PINS + 1}`)} AS pins,
      '[]'::json AS clusters, false AS truncated
    OFFSET 0) reply
  WHERE cardinality(pins) <= ${MAX_UNCLUSTERED_PINS}`,
  select =>
    batchedJsonStatement(select, {
      box: 'box',
      otherBox: 'box',
      userId: 'uuid',
      kind: 'post_kind',
      now: 'timestamptz',
      from: 'timestamptz',
      until: 'timestamptz',
      withOpenQuestions: 'boolean',
    }),
);

// A cell with one post is a pin.
const selectClusters = viewStatement<MapReply>(
  postsInView => `
  WITH cells AS MATERIALIZED (
    SELECT count(*), sum(lat) / count(*) AS lat, sum(lon) / count(*) AS lon,
      (array_agg(id))[1] AS id, min(kind) AS kind, bool_and(dimmed) AS dimmed
    FROM (${matching(postsInView)} LIMIT $maxPosts::integer + 1) post
    GROUP BY floor((lon + 180) / $cellWidth), floor((lat + 90) / $cellHeight)
  )
  SELECT ${jsonObject({
    pins: pinsOf('SELECT * FROM cells WHERE count = 1'),
    clusters: `ARRAY(SELECT cell FROM (
      SELECT round(lat * 1e7) / 1e7 AS lat, round(lon * 1e7) / 1e7 AS lon, count
      FROM cells WHERE count > 1) cell)`,
    truncated: '((SELECT sum(count) FROM cells) > $maxPosts) IS TRUE',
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
  async view(caller: Caller, query: MapQuery): Found<MapReply> {
    const filter = filterValues(caller, query);
    return (
      (await selectFewPins(pool, query.bbox, filter)) ??
      selectClusters(pool, query.bbox, { ...filter, ...clusterGrid(query) })
    );
  },

  list: (caller: Caller, filter: MapFilter, cursor?: string): Found<Page<Post>> =>
    selectList(pool, filter.bbox, {
      ...filterValues(caller, filter),
      ...newestFirst.values(cursor),
    }),

  events: (caller: Caller, bbox: BoundingBox, cursor?: string): Found<Page<Post>> =>
    selectEvents(pool, bbox, { ...caller, ...soonestFirst.values(cursor) }),
});
