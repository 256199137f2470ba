import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@askyonder/core';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ok, outcome } from './support/client';
import { boxAround, fixAt, iso, northOf } from './support/person';
import { useTestServer, type Person } from './support/testServer';

const app = useTestServer();
let ana: Person, ben: Person, cai: Person, place;

beforeAll(async () => {
  [ana, ben, cai] = await app.people(3);
});
beforeEach(async () => {
  place = await ana.addPlace();
});

const page = () => ok(cai.get(`/places/${place.id}`));

describe('what is known now', () => {
  test('a quick answer must belong to its question', async () => {
    const answer = async quick_question => {
      const { id } = await ana.ask(place, { quick_question });
      return outcome(
        ben.post(`/posts/${id}/answers`, { id: randomUUID(), quick_answer: 'line_5' }),
      );
    };
    expect(await answer('line')).toBe(201);
    expect(await answer('open')).toBe('quick_answer_mismatch');
    expect(await answer(null)).toBe('quick_answer_mismatch');
  });

  test('is the latest answer to each quick question, for a day', async () => {
    const tell = async (quick_question, quick_answer, fix?) => {
      app.clock.advance(MINUTE);
      return ben.answer(await ana.ask(place, { quick_question }), { body: '', quick_answer, fix });
    };
    const facts = async () => (await page()).facts.map(fact => [fact.quick_answer, fact.is_live]);
    await tell('open', 'open_yes');
    await tell('line', 'line_20');
    await tell('line', 'line_10', fixAt(place));
    await ok(ben.delete(`/answers/${(await tell('line', 'line_none')).id}`));

    expect(await facts()).toEqual([
      ['line_10', true],
      ['open_yes', false],
    ]);
    app.clock.advance(DAY - MINUTE);
    expect(await facts()).toEqual([['line_10', true]]);
    app.clock.advance(1);
    expect(await facts()).toEqual([]);
  });

  test('comes with the newest three open questions', async () => {
    const ids = [];
    for (let count = 0; count < 5; count++) {
      app.clock.advance(1);
      ids.unshift((await ana.ask(place)).id);
    }
    await ok(ana.post(`/posts/${ids[0]}/resolve`));
    expect((await page()).open_questions.map(post => post.id)).toEqual(ids.slice(1, 4));
    app.clock.advance(72 * HOUR);
    expect((await page()).open_questions).toEqual([]);
  });
});

describe('Me too', () => {
  test('counts once for each person, and can be taken back', async () => {
    const question = await ana.ask(place);
    const path = `/posts/${question.id}/me-too`;
    for (const person of [ben, ben, cai]) await ok(person.put(path));
    expect(await ben.read(question)).toMatchObject({ me_too: true, me_too_count: 2 });
    await ok(ben.delete(path));
    expect(await ben.read(question)).toMatchObject({ me_too: false, me_too_count: 1 });
  });

  test("is only for someone else's current question", async () => {
    const [question, psa] = [await ana.ask(place), await ana.postPsa(place)];
    expect(await outcome(ana.put(`/posts/${question.id}/me-too`))).toBe('own_item');
    expect(await outcome(ben.put(`/posts/${psa.id}/me-too`))).toBe('invalid_request');
    app.clock.advance(72 * HOUR);
    expect(await outcome(ben.put(`/posts/${question.id}/me-too`))).toBe('post_ended');
  });
});

describe('Still there?', () => {
  let psa;
  beforeEach(async () => {
    psa = await ana.postPsa(place);
  });

  const say = (person, state, fix = fixAt(place)) =>
    person.post(`/posts/${psa.id}/sightings`, { state, fix });
  const goneAfter = async (person, state) => (await ok(say(person, state))).reported_gone;

  test('two different people make it gone, until someone confirms it', async () => {
    expect(await goneAfter(ben, 'gone')).toBe(false);
    expect(await goneAfter(ben, 'gone')).toBe(false);
    expect(await goneAfter(cai, 'gone')).toBe(true);
    const { pins } = await ok(ana.get(`/map?bbox=${boxAround(place)}&zoom=15`));
    expect(pins.find(pin => pin.id === psa.id).dimmed).toBe(true);

    app.clock.advance(HOUR);
    expect(await ok(say(ana, 'there'))).toMatchObject({
      reported_gone: false,
      confirmed_at: iso(app.clock.now()),
      expires_at: psa.expires_at,
    });
    expect(await goneAfter(ben, 'gone')).toBe(false);
  });

  test('two people saying so at the same moment both count', async () => {
    await Promise.all([say(ben, 'gone'), say(cai, 'gone')]);
    expect((await ana.read(psa)).reported_gone).toBe(true);
  });

  test('needs presence, except for the author saying that it is gone', async () => {
    expect(await outcome(say(ben, 'gone', null))).toBe('fix_required');
    expect(await outcome(say(ben, 'there', fixAt(northOf(place, 2000))))).toBe('fix_too_far');
    expect(await outcome(say(ana, 'there', null))).toBe('fix_required');
    expect((await ok(say(ana, 'gone', null))).reported_gone).toBe(true);
  });

  test('ends with the PSA', async () => {
    app.clock.advance(48 * HOUR);
    expect(await outcome(say(ben, 'there'))).toBe('post_ended');
  });
});
