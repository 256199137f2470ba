import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@askyonder/core';
import { beforeAll, expect, test } from 'vitest';
import { ok, outcome } from './support/client';
import { iso } from './support/person';
import { useTestServer, type Person } from './support/testServer';

const app = useTestServer();
let ana: Person, ben: Person, place;

beforeAll(async () => {
  [ana, ben] = await app.people(2);
  place = await ana.addPlace();
});

const resolve = post => ana.post(`/posts/${post.id}/resolve`);

/** The post's status a millisecond before this much time has passed, and once it has. */
async function statusAround(post, ms: number) {
  app.clock.advance(ms - 1);
  const before = await ben.read(post);
  app.clock.advance(1);
  return [before.status, (await ben.read(post)).status];
}

test('a question expires after 72 hours without activity', async () => {
  expect(await statusAround(await ana.ask(place), 72 * HOUR)).toEqual(['active', 'expired']);
});

test.each([
  ['an answer', 'active', question => ben.answer(question)],
  ['a tip', 'resolved', (_, answer) => ana.tip(answer)],
  ['resolving', 'resolved', question => ok(resolve(question))],
])('%s gives a question another 72 hours as %s', async (_, status, act) => {
  const question = await ana.ask(place);
  const answer = await ben.answer(question);
  app.clock.advance(71 * HOUR);
  await act(question, answer);
  expect(await statusAround(question, 72 * HOUR)).toEqual([status, 'expired']);
});

test('a resolved question takes answers, and resolving it again is no activity', async () => {
  const question = await ana.ask(place);
  await ok(resolve(question));
  await ben.answer(question);
  app.clock.advance(HOUR);
  await ok(resolve(question));
  expect(await statusAround(question, 71 * HOUR)).toEqual(['resolved', 'expired']);
});

test('an expired question can be tipped, but not answered, resolved or revived', async () => {
  const question = await ana.ask(place);
  const answer = await ben.answer(question);
  app.clock.advance(72 * HOUR);
  const late = { id: randomUUID(), body: 'Late' };
  expect(await outcome(ben.post(`/posts/${question.id}/answers`, late))).toBe('post_ended');
  expect(await outcome(resolve(question))).toBe('post_ended');
  expect((await ana.tip(answer)).tip_count).toBe(1);
  expect((await ana.read(question)).status).toBe('expired');
});

test('a PSA expires after 48 hours, answered or not, and cannot be resolved', async () => {
  const psa = await ana.postPsa(place);
  app.clock.advance(47 * HOUR);
  await ben.answer(psa);
  expect(await outcome(resolve(psa))).toBe('invalid_request');
  expect(await statusAround(psa, HOUR)).toEqual(['active', 'expired']);
});

test('an event expires at its end, or three hours after its start', async () => {
  const starts_at = iso(app.clock.now() + DAY);
  const openEnded = await ana.postEvent(place, { starts_at });
  const long = await ana.postEvent(place, { starts_at, ends_at: iso(app.clock.now() + 2 * DAY) });
  expect(await statusAround(openEnded, DAY + 3 * HOUR)).toEqual(['active', 'expired']);
  expect(await statusAround(long, 21 * HOUR)).toEqual(['active', 'expired']);
});
