import type { Pool } from 'pg';
import type { Caller } from '../http/route';
import type { PostAddress } from '../realtime/announcer';
import { columns, jsonObject, meJson, times } from './json';
import { forgetNotificationData, NOTIFICATION_EXPORT } from './notificationData';
import { inTransaction } from './pool';
import { POST_ADDRESS, type ItemType } from './postJson';
import { recountWithout } from './reports';
import { endSessionsOf } from './signIn';
import { jsonStatement, statement, type Queryable } from './statement';
import { deleteItems } from './takeDown';

const rowsOf = (table: string, owner: string, names: string, timeNames = '') => `ARRAY(
  SELECT ${jsonObject({
    ...columns(table, ...(names.match(/\w+/g) ?? [])),
    ...times(table, 'created_at', ...(timeNames.match(/\w+/g) ?? [])),
  })}
  FROM ${table} WHERE ${owner} = $userId ORDER BY created_at)`;

const selectExport = jsonStatement<Record<string, unknown>>(
  jsonObject({
    profile: `(SELECT ${meJson('users')} FROM users WHERE id = $userId)`,
    sign_ins: rowsOf('sessions', 'user_id', '', 'expires_at'),
    places: rowsOf('places', 'created_by', 'id name lat lon polygon'),
    posts: rowsOf(
      'posts',
      'author_id',
      'id kind place_id title body psa_category quick_question live_only resolved visibility moderation',
      'edited_at starts_at ends_at expires_at',
    ),
    answers: rowsOf(
      'answers',
      'author_id',
      'id post_id body quick_answer is_live verified_lat verified_lon tip_count points visibility moderation',
      'edited_at',
    ),
    photos: rowsOf('photos', 'uploader_id', 'object_key owner_type owner_id captured_live'),
    tips_given: rowsOf('tips', 'from_user', 'answer_id'),
    follows: rowsOf('follows', 'user_id', 'place_id'),
    me_toos: rowsOf('me_toos', 'user_id', 'post_id'),
    sightings: rowsOf('sightings', 'user_id', 'post_id state'),
    blocks: rowsOf('blocks', 'blocker_id', 'blocked_id'),
    reports_made: rowsOf('reports', 'reporter_id', 'target_type target_id reason state'),
    ...NOTIFICATION_EXPORT,
  }),
  { prepare: false },
);

const selectOwn = {
  post: statement<PostAddress & { id: string }>(`
    SELECT post.id, ${POST_ADDRESS} FROM posts post
    WHERE post.author_id = $userId AND post.visibility <> 'deleted'`),
  answer: statement<PostAddress & { id: string }>(`
    SELECT answer.id, ${POST_ADDRESS} FROM answers answer JOIN posts post ON post.id = answer.post_id
    WHERE answer.author_id = $userId AND answer.visibility <> 'deleted'`),
};

async function deleteAllOf(db: Queryable, caller: Caller, type: ItemType) {
  const items = await selectOwn[type].all(db, caller);
  const ids = items.map(({ id }) => id);
  await deleteItems(db, type, ids);
  return items;
}

// Blocks against the account stay, or its posts would come back to the people who blocked it.
const anonymise = statement(`
  WITH codes AS (
    DELETE FROM sign_in_codes WHERE phone_hash = (SELECT phone_hash FROM users WHERE id = $userId)
  ), fixes AS (
    UPDATE answers SET verified_lat = NULL, verified_lon = NULL
    WHERE author_id = $userId AND verified_lat IS NOT NULL
  ), reported_names AS (
    UPDATE reports SET snapshot = '{"display_name": null}'
    WHERE target_id = $userId AND target_type = 'user'
  ), places AS (UPDATE places SET created_by = NULL WHERE created_by = $userId),
    follows AS (DELETE FROM follows WHERE user_id = $userId),
    me_toos AS (DELETE FROM me_toos WHERE user_id = $userId),
    sightings AS (DELETE FROM sightings WHERE user_id = $userId),
    blocks AS (DELETE FROM blocks WHERE blocker_id = $userId)
  UPDATE users SET deleted = true, phone_hash = NULL, display_name = NULL, language = DEFAULT,
    reputation_points = 0, tip_balance = 0, rules_accepted_at = NULL
  WHERE id = $userId`);

export const accountQueries = (pool: Pool) => ({
  export: (caller: Caller) => selectExport(pool, caller),

  /** Gives the addresses of the items that went with it, or that its reports no longer hide. */
  delete: (caller: Caller, { content }: { content: boolean }) =>
    inTransaction(pool, async (db): Promise<PostAddress[]> => {
      // Answers, the user, then posts: the order in which a tip locks them.
      const answers = content ? await deleteAllOf(db, caller, 'answer') : [];
      await anonymise.run(db, caller);
      await endSessionsOf(db, caller.userId);
      await forgetNotificationData(db, caller);
      const posts = content ? await deleteAllOf(db, caller, 'post') : [];
      return [...answers, ...posts, ...(await recountWithout(db, caller))];
    }),
});
