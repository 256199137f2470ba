import { isAtPlace } from '@askyonder/core';
import type { Queryable } from '../db/statement';
import { claimWaves, finishWaves, WAVES_AT_ONCE, type Wave } from '../db/waves';
import { WAVE } from './rules';

function choosePeople(waves: Wave[]) {
  // Two questions at one place must not both spend their wave on the same five people.
  const asked = new Map<string, { user_id: string; place_id: string; post_id: string }>();
  const unfinished: string[] = [];
  for (const { post_id, place_id, people, ...place } of waves) {
    const there = people.filter(
      person => !asked.has(place_id + person.user_id) && isAtPlace(person, place),
    );
    for (const { user_id } of there.slice(0, WAVE.size)) {
      asked.set(place_id + user_id, { user_id, place_id, post_id });
    }
    if (there.length > WAVE.size) unfinished.push(post_id);
  }
  return { asked: [...asked.values()], unfinished };
}

/** Puts each question that is due to the next few people who are at its place. */
export async function askThoseThere(db: Queryable, now: Date) {
  const waves = await claimWaves(db, { now });
  if (waves.length === 0) return { raised: 0, more: false };

  const { asked, unfinished } = choosePeople(waves);
  const claimed = waves.map(({ post_id }) => post_id);
  const raised = await finishWaves(db, { now, claimed, unfinished, asked: JSON.stringify(asked) });
  return { raised, more: waves.length === WAVES_AT_ONCE };
}
