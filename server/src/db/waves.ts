import type { PlaceShape, Point } from '@askyonder/core';
import { RETRY, WAVE } from '../notifications/rules';
import { columns, jsonObject } from './json';
import {
  isAnswered,
  isAsking,
  LIMIT_ARRIVALS,
  mayBeAsked,
  mayBeAt,
  milliseconds,
  notBanned,
  raiseNotifications,
} from './notificationSql';
import { statement } from './statement';

export interface Wave extends PlaceShape {
  post_id: string;
  place_id: string;
  /** Who may be there and may be asked, the most recently seen first. */
  people: (Point & { user_id: string })[];
}

export const WAVES_AT_ONCE = 50;

export const claimWaves = statement<Wave>(`
  WITH wave AS (
    UPDATE waves SET due_at = $now::timestamptz + ${milliseconds(RETRY.afterMs)}
    WHERE post_id = ANY (ARRAY(
      SELECT post_id FROM waves WHERE due_at <= $now
      ORDER BY due_at LIMIT ${WAVES_AT_ONCE} FOR UPDATE SKIP LOCKED))
    RETURNING post_id)
  SELECT post.id AS post_id, post.place_id, place.lat, place.lon, place.polygon, to_json(ARRAY(
    SELECT ${jsonObject(columns('person', 'user_id', 'lat', 'lon'))} FROM positions person
    WHERE ${isAsking('post')} AND NOT ${isAnswered('post')}
      AND ${mayBeAt('person', 'place')} AND ${notBanned('person.user_id')}
      AND ${mayBeAsked('person.user_id', 'post')}
    ORDER BY person.fixed_at DESC)) AS people
  FROM posts post JOIN places place ON place.id = post.place_id
  WHERE post.id = ANY (ARRAY(TABLE wave))
  ORDER BY post.created_at`).all;

/** Alerts `$asked`. Of the `$claimed` waves, those that are `$unfinished` come round again. */
export const finishWaves = statement(`
  WITH reached AS (
    SELECT * FROM json_to_recordset($asked) reached (user_id uuid, place_id uuid, post_id uuid)
  ), ${LIMIT_ARRIVALS}, repeated AS (
    UPDATE waves SET due_at = $now::timestamptz + ${milliseconds(WAVE.everyMs)}
    WHERE post_id = ANY ($unfinished)
  ), ended AS (
    DELETE FROM waves WHERE post_id = ANY ($claimed) AND post_id <> ALL ($unfinished))
  ${raiseNotifications('arrived', { kind: `'arrival'`, post_id: 'post_id' })}`).run;
