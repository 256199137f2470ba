import type { Language, Notification, NotificationPage, QuietHours } from '@askyonder/core';
import type { Pool } from 'pg';
import type { Caller } from '../http/route';
import { isQuiet, RETRY } from '../notifications/rules';
import { columns, jsonObject, times } from './json';
import { isNewsFor, milliseconds, notBanned } from './notificationSql';
import { newestFirst } from './paging';
import { statement, type Queryable } from './statement';

type Stored = Omit<Notification, 'silent'> & { quiet_hours: QuietHours | null };

const fromStored = ({ quiet_hours, ...facts }: Stored): Notification => ({
  ...facts,
  silent: isQuiet(quiet_hours, Date.parse(facts.created_at)),
});

const ofPost = (value: string) => `(SELECT ${value} FROM posts post WHERE post.id = note.post_id)`;
const ofAnswer = (value: string) =>
  `(SELECT ${value} FROM answers answer WHERE answer.id = note.answer_id)`;

// A notification holds no text of its own, so it follows every edit and removal.
const STORED_JSON = jsonObject({
  ...columns('note', 'id', 'kind', 'post_id', 'read', 'other_places', 'level', 'quiet_hours'),
  ...times('note', 'created_at'),
  place_name: ofPost('(SELECT name FROM places WHERE id = post.place_id)'),
  post: ofPost(jsonObject(columns('post', 'kind', 'title', 'body', 'quick_question'))),
  answer: ofAnswer(jsonObject(columns('answer', 'body', 'quick_answer', 'is_live'))),
});

const isShownTo = (reader: string) => `(
  (note.post_id IS NULL OR ${ofPost(isNewsFor('post', reader))})
  AND (note.answer_id IS NULL OR ${ofAnswer(isNewsFor('answer', reader))}))`;

const OWN = 'notifications note WHERE note.user_id = $userId';

const selectPage = statement<{ page: Omit<NotificationPage, 'items'> & { items: Stored[] } }>(
  `SELECT (${newestFirst.json(
    `SELECT created_at, id FROM ${OWN} AND ${isShownTo('$userId')}
      AND ${newestFirst.next('created_at', 'id')}`,
    `SELECT ${STORED_JSON} FROM ${OWN} AND note.created_at = page.at AND note.id = page.id`,
    { unread_count: `(SELECT count(*) FROM ${OWN} AND NOT read AND ${isShownTo('$userId')})` },
  )}) AS page`,
);

const markRead = statement(`
  WITH through AS (SELECT created_at, id FROM ${OWN} AND id = $id), marked AS (
    UPDATE notifications SET read = true
    WHERE user_id = $userId AND NOT read AND (created_at, id) <= (TABLE through))
  SELECT FROM through`);

export const notificationQueries = (pool: Pool) => ({
  async list(caller: Caller, cursor?: string): Promise<NotificationPage> {
    const { page } = await selectPage.one(pool, { ...caller, ...newestFirst.values(cursor) });
    return { ...page, items: page.items.map(fromStored) };
  },
  /** Gives a row when the notification is the caller's. */
  markRead: (caller: Caller, id: string) => markRead.first(pool, { ...caller, id }),
});

export interface Delivery {
  user_id: string;
  language: Language;
  notification: Notification;
}

// Claiming schedules the next try, so a failed send and a dead server need no handling of their own.
const claim = statement<Omit<Delivery, 'notification'> & { stored: Stored | null }>(`
  WITH due AS MATERIALIZED (
    SELECT ctid, (
      SELECT language FROM users reader
      WHERE reader.id = note.user_id AND NOT reader.deleted AND ${notBanned('note.user_id')}
        AND NOT note.read AND ${isShownTo('note.user_id')})
    FROM (
      SELECT ctid, * FROM notifications WHERE send_at <= $now
      ORDER BY send_at LIMIT $limit FOR UPDATE SKIP LOCKED) note)
  UPDATE notifications note SET tries = tries + 1, send_at = CASE
    WHEN due.language IS NOT NULL AND tries + 1 < ${RETRY.maxTries}
    THEN $now::timestamptz + ${milliseconds(RETRY.afterMs)} * 2 ^ tries END
  FROM due WHERE note.ctid = due.ctid
  RETURNING note.user_id, due.language,
    CASE WHEN due.language IS NOT NULL THEN ${STORED_JSON} END AS stored`);

/** Takes notifications that are due, and drops those that their reader may no longer see. */
export async function claimDeliveries(db: Queryable, batch: { now: Date; limit: number }) {
  const rows = await claim.all(db, batch);
  const deliveries = rows.flatMap(({ stored, ...reader }): Delivery[] =>
    stored ? [{ ...reader, notification: fromStored(stored) }] : [],
  );
  return { deliveries, more: rows.length === batch.limit };
}

// A locked row is being read, deleted or sent again, and none of those needs this mark.
const clearSendAt = statement(`
  UPDATE notifications SET send_at = NULL WHERE ctid = ANY (ARRAY(
    SELECT ctid FROM notifications
    WHERE user_id = ANY ($readers) AND created_at >= $oldest AND id = ANY ($ids)
    FOR UPDATE SKIP LOCKED))`);

export const markSent = (db: Queryable, sent: Delivery[]) =>
  clearSendAt.run(db, {
    readers: sent.map(({ user_id }) => user_id),
    oldest: sent.map(({ notification }) => notification.created_at).sort()[0],
    ids: sent.map(({ notification }) => notification.id),
  });
