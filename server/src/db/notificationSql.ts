// The rules that the notification statements share. Arguments are table aliases or expressions.
import { ARRIVAL, PRESENCE, type NOTIFICATION_TOGGLES } from '@askyonder/core';
import { WAVE } from '../notifications/rules';
import type { Fields } from './json';
import { isOpenQuestion, isPublic, visibleTo } from './visibility';

export const milliseconds = (ms: number) => `interval '${ms} milliseconds'`;
export const ago = (ms: number) => `($now::timestamptz - ${milliseconds(ms)})`;

/** For a post, this is the expression that `questions_nearby` indexes. */
export const pointOf = (row: string) => `ST_MakePoint(${row}.lon, ${row}.lat)::geography`;

/** On a sphere, as core measures. */
export const within = (a: string, b: string, metres: number | string) =>
  `ST_DWithin(${a}, ${b}, ${metres}, false)`;

export const wants = (user: string, toggle: (typeof NOTIFICATION_TOGGLES)[number]) =>
  `NOT EXISTS (SELECT FROM notification_prefs prefs WHERE prefs.user_id = ${user} AND NOT prefs.${toggle})`;

export const isDeleted = (user: string) => `(SELECT deleted FROM users WHERE users.id = ${user})`;

export const notBanned = (user: string) =>
  `NOT EXISTS (SELECT FROM bans WHERE bans.user_id = ${user})`;

/** What a banned person wrote may stay on the map, but nobody is alerted to it. */
export const isNewsFor = (item: string, user: string) =>
  `(${visibleTo(item, user)} AND ${notBanned(`${item}.author_id`)})`;

export const isAsking = (post: string) =>
  `(${post}.on_map AND ${isPublic(post)} AND ${isOpenQuestion(post)})`;

export const isAnswered = (post: string) => `EXISTS (
  SELECT FROM answers answer
  WHERE answer.post_id = ${post}.id AND answer.author_id <> ${post}.author_id
    AND ${visibleTo('answer', `${post}.author_id`)})`;

/** Whether a position still says where someone is standing. */
export const isCurrent = (position: string) =>
  `(${position}.precise AND ${position}.fixed_at >= ${ago(WAVE.maxPositionAgeMs)})`;

/** SQL only narrows the search, to a little more than core's rule of presence can accept. */
export const REACH_M = PRESENCE.radiusM + 1;

export const mayBeAt = (position: string, place: string) => `(${isCurrent(position)}
  AND ${within(`${position}.geog`, `coalesce(${place}.outline, ${place}.geog)`, REACH_M)})`;

/**
 * Whether an arrival alert may bring this question to someone. The ledger is read through
 * `merged_into`, so merging places needs no change to it.
 */
export const mayBeAsked = (user: string, question: string) => `(
  ${question}.author_id <> ${user} AND ${wants(user, 'arrival')} AND ${isNewsFor(question, user)}
  AND NOT EXISTS (SELECT FROM answers WHERE post_id = ${question}.id AND author_id = ${user})
  AND NOT EXISTS (
    SELECT FROM arrival_alerts alert JOIN places alerted ON alerted.id = alert.place_id
    WHERE alert.user_id = ${user} AND alert.alerted_at > ${ago(ARRIVAL.repeatAfterMs)}
      AND coalesce(alerted.merged_into, alerted.id) = ${question}.place_id)
  AND NOT EXISTS (
    SELECT FROM notifications told
    WHERE told.user_id = ${user} AND told.created_at > ${ago(ARRIVAL.repeatAfterMs)}
      AND told.post_id = ${question}.id AND told.kind = 'followed'))`;

/** A WITH entry, `arrived`: the rows of `reached` whose person and place are under the limit. */
export const LIMIT_ARRIVALS = `granted AS (
    INSERT INTO arrival_alerts AS alert (user_id, place_id, alerted_at)
    SELECT user_id, place_id, $now FROM reached ORDER BY user_id, place_id
    ON CONFLICT (user_id, place_id) DO UPDATE SET alerted_at = excluded.alerted_at
      WHERE alert.alerted_at <= ${ago(ARRIVAL.repeatAfterMs)}
    RETURNING user_id, place_id
  ), arrived AS (SELECT * FROM reached JOIN granted USING (user_id, place_id))`;

/** Stores a notification, ready to send, for the `user_id` of each row of `source`. */
export const raiseNotifications = (source: string, fields: Fields) => `
  INSERT INTO notifications (user_id, created_at, send_at, quiet_hours, ${Object.keys(fields).join()})
  SELECT user_id, $now, $now, prefs.quiet_hours, ${Object.values(fields).join()}
  FROM ${source} LEFT JOIN notification_prefs prefs USING (user_id)
  ORDER BY user_id`;
