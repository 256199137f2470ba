import { ARRIVAL, DAY, MINUTE } from '@askyonder/core';
import { NEARBY_EVENTS, POSITION_LIFETIME_MS } from '../notifications/rules';
import { ago, isDeleted } from './notificationSql';
import { mayKeepPosition } from './positions';
import { statement, type Queryable } from './statement';

const KEPT_MS = {
  liveAnswerFix: 30 * DAY,
  notification: 30 * DAY,
  signInCode: DAY,
  unattachedPhoto: DAY,
} as const;

export const JOB_INTERVAL_MS = 10 * MINUTE;
const ROWS_AT_ONCE = 5000;
const PHOTOS_AT_ONCE = 100;

/** Gives a row to the one server whose turn it is. */
export const claimJob = statement(`
  INSERT INTO periodic_jobs AS job (name, started_at) VALUES ($name, $now)
  ON CONFLICT (name) DO UPDATE SET started_at = $now WHERE job.started_at <= ${ago(JOB_INTERVAL_MS)}
  RETURNING name`).first;

/** A job skips the rows that are in use, so it never waits for a request or deadlocks with one. */
const someRows = (table: string, condition: string, limit = ROWS_AT_ONCE) => `ctid = ANY (ARRAY(
  SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${limit} FOR UPDATE SKIP LOCKED))`;

function inBatches(sql: string) {
  const { run } = statement(sql, { prepare: false });
  return async (db: Queryable, now: Date) => {
    while (await run(db, { now }));
  };
}

const purge = (table: string, condition: string) =>
  inBatches(`DELETE FROM ${table} WHERE ${someRows(table, condition)}`);

const UNWANTED_FIX = `verified_lat IS NOT NULL AND (created_at <= ${ago(KEPT_MS.liveAnswerFix)}
  OR ${isDeleted('author_id')})`;

// Deleting an account erases what it held at once. The jobs that look for deleted users catch a
// write that was already under way then.
export const RETENTION = {
  positions: purge(
    'positions',
    `fixed_at <= ${ago(POSITION_LIFETIME_MS)} OR NOT ${mayKeepPosition('positions.user_id')}`,
  ),
  notification_prefs: purge('notification_prefs', isDeleted('user_id')),
  live_answer_fixes: inBatches(`
    UPDATE answers SET verified_lat = NULL, verified_lon = NULL
    WHERE ${someRows('answers', UNWANTED_FIX)}`),
  notifications: purge(
    'notifications',
    `send_at IS NULL AND created_at <= ${ago(KEPT_MS.notification)}`,
  ),
  arrival_alerts: purge('arrival_alerts', `alerted_at <= ${ago(ARRIVAL.repeatAfterMs)}`),
  event_alerts: purge('event_alerts', `${ago(NEARBY_EVENTS.windowMs)} >= ALL (alerted_at)`),
  sign_in_codes: purge('sign_in_codes', `updated_at <= ${ago(KEPT_MS.signInCode)}`),
  sessions: purge('sessions', 'expires_at <= $now'),
  rate_limits: purge('rate_limits', 'resets_at <= $now'),
};

const UNWANTED_PHOTO = `position IS NULL
  AND (owner_id IS NOT NULL OR created_at <= ${ago(KEPT_MS.unattachedPhoto)}
    OR ${isDeleted('uploader_id')})
  AND NOT EXISTS (SELECT FROM reports WHERE state = 'open' AND photo_keys @> ARRAY[object_key])`;

export const deleteUnwantedPhotos = statement<{ object_key: string }>(
  `DELETE FROM photos WHERE ${someRows('photos', UNWANTED_PHOTO, PHOTOS_AT_ONCE)}
  RETURNING object_key`,
  { prepare: false },
).all;
