// Who sees what, as SQL conditions. `item` is the alias of a post or an answer, and `viewer` is a
// user's id: a parameter or a column.

/** A block works both ways, whoever made it. */
export const notBlocked = (user: string, viewer = '$userId') => `${user} <> ALL (ARRAY(
  SELECT blocked_id FROM blocks WHERE blocker_id = ${viewer}
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewer}))`;

export const isPublic = (item: string) => `${item}.visibility = 'visible'`;

/** What the map, lists and notifications show, and what can be acted on. */
export const visibleTo = (item: string, viewer = '$userId') =>
  `(${isPublic(item)} AND ${notBlocked(`${item}.author_id`, viewer)})`;

/** Authors also read their own items that are under review or were removed. */
export const readableBy = (item: string, viewer = '$userId') =>
  `(${visibleTo(item, viewer)} OR (${item}.author_id = ${viewer} AND ${item}.visibility <> 'deleted'))`;

export const isCurrentQuestion = (post: string) =>
  `(${post}.kind = 'question' AND ${post}.expires_at > $now)`;

/** Agrees with core's `isOpenQuestion`. */
export const isOpenQuestion = (post: string) =>
  `(${isCurrentQuestion(post)} AND NOT ${post}.resolved)`;

/** The place that an id stands for now, which differs once it has been merged into another. */
export const currentPlaceId = (id: string) =>
  `(SELECT coalesce(named.merged_into, named.id) FROM places named WHERE named.id = ${id})`;

/** The same for a write, which waits for a merge that is under way and then follows it. */
export const heldPlaceId = (id: string) => `(
  SELECT coalesce(held.merged_into, held.id) FROM places held
  WHERE held.id = ${currentPlaceId(id)} FOR KEY SHARE)`;
