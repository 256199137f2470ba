import { expiryOf } from '@askyonder/core';
import { statement, type Queryable } from '@askyonder/server/db/statement';
import { demoId, eventTimes, timeOf, type DemoPost } from './script';

const moveForward = statement(`
  WITH elapsed AS (
    SELECT $createdAt::timestamptz - created_at AS time FROM posts WHERE id = $id
  ), moved_answers AS (
    UPDATE answers SET created_at = created_at + elapsed.time FROM elapsed WHERE id = ANY ($answerIds)
  )
  UPDATE posts SET created_at = $createdAt, starts_at = $startsAt, ends_at = $endsAt, on_map = true,
    expires_at = coalesce($endsAt, greatest(expires_at, $expiresAt)),
    confirmed_at = CASE WHEN reported_gone THEN confirmed_at ELSE greatest(confirmed_at, $confirmedAt) END
  WHERE id = $id`);

/**
 * Moves a demo post and its demo answers up to the present. Nothing is deleted, so whatever a
 * developer has added to the post stays as it is. False when the post does not exist yet.
 */
export async function freshen(db: Queryable, post: DemoPost, now: number) {
  const { key, kind, answers = [], sightings = [] } = post;
  const times = eventTimes(post, now);
  const lastActivity = kind === 'question' ? (answers.at(-1) ?? post) : post;
  const confirmation = sightings.findLast(({ state }) => state === 'there');

  const moved = await moveForward.run(db, {
    id: demoId(key),
    answerIds: answers.map((_, index) => demoId(key, index)),
    createdAt: new Date(timeOf(post, now)),
    startsAt: times?.starts_at,
    endsAt: times?.ends_at,
    expiresAt: new Date(expiryOf(kind, timeOf(lastActivity, now))),
    confirmedAt: confirmation && new Date(timeOf(confirmation, now)),
  });
  return moved > 0;
}
