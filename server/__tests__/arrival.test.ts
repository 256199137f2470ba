import { ARRIVAL, HOUR, MINUTE, polygonFromCorners, PRESENCE, SECOND } from '@askyonder/core';
import { describe, expect, test } from 'vitest';
import { WAVE } from '../src/notifications/rules';
import { ok } from './support/client';
import { follow, moveTo, setPrefs, settled, useNotifyingServer } from './support/notifications';
import { boxAround, northOf } from './support/person';

const { app, town, sends, inbox, kindsOf, sentTo, pass } = useNotifyingServer();

async function openQuestion(where: object = town) {
  const [ana, ben] = await app.people(2);
  const place = await ana.addPlace(where);
  return { ana, ben, place, question: await ana.ask(place) };
}

const area = (...corners: [lon: number, lat: number][]) => ({
  lat: undefined,
  lon: undefined,
  polygon: polygonFromCorners(corners.map(([lon, lat]) => ({ lat, lon }))),
});

describe('regions', () => {
  const placesAround = async person => (await moveTo(person, town)).map(region => region.place_id);

  test('are the twenty nearest places with open questions, each once', async () => {
    const [ana, ben] = await app.people(2);
    const ids: string[] = [];
    for (let step = 1; step <= ARRIVAL.maxRegions + 2; step++) {
      const place = await ana.addPlace(northOf(town, step * 200));
      await Promise.all([ana.ask(place), ana.ask(place)]);
      ids.push(place.id);
    }
    expect(await placesAround(ben)).toEqual(ids.slice(0, ARRIVAL.maxRegions));
  });

  test('leave out what is beyond 5 km, resolved, deleted, blocked, expired or no question', async () => {
    const { ana, ben, place } = await openQuestion(northOf(town, 4990));
    await openQuestion(northOf(town, 5010));
    const another = () => ana.addPlace(town);
    await ana.postPsa(await another());
    await ok(ana.post(`/posts/${(await ana.ask(await another())).id}/resolve`));
    await ok(ana.delete(`/posts/${(await ana.ask(await another())).id}`));
    await ok(ben.put(`/users/${(await openQuestion()).ana.id}/block`));

    expect(await placesAround(ben)).toEqual([place.id]);
    await pass(72 * HOUR);
    expect(await placesAround(ben)).toEqual([]);
    expect(await kindsOf(ben)).toEqual([]);
  });
});

describe('arriving', () => {
  test('alerts inside 150 m, once a place in 12 hours', async () => {
    const { ana, ben, place, question } = await openQuestion();
    async function alertsAfterVisit() {
      await moveTo(ben, northOf(town, 1000));
      await moveTo(ben, northOf(town, 149.5));
      return (await kindsOf(ben)).length;
    }
    await moveTo(ben, northOf(town, 150.5));
    expect(await kindsOf(ben)).toEqual([]);

    expect(await alertsAfterVisit()).toBe(1);
    expect(sentTo(ben)).toMatchObject([{ kind: 'arrival', post_id: question.id }]);
    await ana.ask(place);
    await pass(ARRIVAL.repeatAfterMs - 1);
    expect(await alertsAfterVisit()).toBe(1);
    await pass(1);
    expect(await alertsAfterVisit()).toBe(2);
  });

  test('ten simultaneous positions give one alert', async () => {
    const { ben } = await openQuestion();
    await Promise.all(Array.from({ length: 10 }, () => moveTo(ben, town)));
    expect(await kindsOf(ben)).toEqual(['arrival']);
  });

  test.each([
    { age_ms: PRESENCE.maxAgeMs + 1 },
    { age_ms: Number.MAX_VALUE },
    { accuracy_m: PRESENCE.maxAccuracyM + 1 },
    { mocked: true },
  ])('a fix with %o raises nothing, and the next good one does', async flaw => {
    const { ben } = await openQuestion();
    await settled(app);
    expect(await moveTo(ben, town, flaw)).toHaveLength(1);
    expect(await kindsOf(ben)).toEqual([]);
    await moveTo(ben, town);
    expect(await kindsOf(ben)).toEqual(['arrival']);
  });

  test('skips your own questions, those you answered, and people who opted out', async () => {
    const { ana, ben, question } = await openQuestion();
    const off = await app.signIn();
    await setPrefs(off, { arrival: false });
    await ben.answer(question);
    for (const person of [ana, ben, off]) {
      await moveTo(person, town);
      expect(await kindsOf(person)).not.toContain('arrival');
    }
  });

  test('a follower is not told of the same question twice in 12 hours', async () => {
    const [ana, ben] = await app.people(2);
    const place = await ana.addPlace(town);
    await follow(ben, place);
    await ana.ask(place);
    await moveTo(ben, town);
    await pass(HOUR);
    await moveTo(ben, town);
    expect(await kindsOf(ben)).toEqual(['followed']);

    await pass(ARRIVAL.repeatAfterMs);
    await moveTo(ben, town);
    expect(await kindsOf(ben)).toEqual(['arrival', 'followed']);
  });

  test('several places at once make one notification, for the nearest', async () => {
    const { ana, ben, question } = await openQuestion({ ...town, name: 'Café Sol' });
    for (const metres of [60, 120]) await ana.ask(await ana.addPlace(northOf(town, metres)));
    await pass(SECOND);
    await moveTo(ben, town);
    await moveTo(ben, northOf(town, 120));

    expect((await inbox(ben)).items).toMatchObject([{ post_id: question.id, other_places: 2 }]);
    expect(sentTo(ben)[0].title).toBe('Open questions at Café Sol and 2 more places');
  });

  test('an alert still counts after its place is merged into another', async () => {
    const { ana, ben, place } = await openQuestion();
    await moveTo(ben, town);
    const kept = await ana.addPlace(town);
    await app.sql('UPDATE places SET merged_into = $1 WHERE id = $2', [kept.id, place.id]);
    await ana.ask(kept);
    await moveTo(ben, town);
    expect(await kindsOf(ben)).toEqual(['arrival']);
  });

  test.each([
    [
      '20 km from its pin',
      area([10, 10], [10.002, 10], [10.002, 10.4], [10, 10.4]),
      { lon: 10.001, lat: 10.4 },
    ],
    [
      'across 180°',
      area([179.99, 0], [-179.99, 0], [-179.99, 0.01], [179.99, 0.01]),
      { lon: -179.995, lat: 0.01 },
    ],
    [
      'around the South Pole',
      area([0, -89.99], [120, -89.99], [-120, -89.99]),
      { lon: 0, lat: -89.99 },
    ],
  ])('an area is reached 50 m from its edge, %s too', async (_, shape, northEdge) => {
    const [ana, ben, inside, outside] = await app.people(4);
    const place = await ana.addPlace(shape);
    await moveTo(inside, northOf(northEdge, -700));
    await moveTo(outside, northOf(northEdge, 55));
    await ana.ask(place);
    await settled(app);

    await moveTo(outside, northOf(northEdge, 55));
    expect(await moveTo(ben, northOf(northEdge, 45))).toMatchObject([{ polygon: place.polygon }]);
    expect(await Promise.all([ben, inside, outside].map(kindsOf))).toEqual([
      ['arrival'],
      ['arrival'],
      [],
    ]);
  });
});

describe('asking those who are there', () => {
  async function crowdOf(count: number, where = town) {
    const people = await app.people(count);
    await Promise.all(people.map(person => moveTo(person, where)));
    return people;
  }
  async function askedAbout(question) {
    await settled(app);
    return sends
      .filter(sent => sent.post_id === question.id && sent.kind === 'arrival')
      .map(({ to }) => to);
  }

  test('alerts someone at the place, and nobody far, opted out, stale, vague or blocked', async () => {
    const [ana, there, ...others] = await app.people(7);
    const [far, off, stale, vague, blocked] = others;
    await setPrefs(off, { arrival: false });
    await ok(ana.put(`/users/${blocked.id}/block`));
    await Promise.all([ana, off, blocked].map(person => moveTo(person, town)));
    await moveTo(there, northOf(town, 100), { age_ms: WAVE.maxPositionAgeMs });
    await moveTo(stale, town, { age_ms: WAVE.maxPositionAgeMs + 1 });
    await moveTo(far, northOf(town, 2000));
    await moveTo(vague, town, { accuracy_m: 500 });

    expect(await askedAbout(await ana.ask(await ana.addPlace(town)))).toEqual([there.id]);
  });

  test('asks five, then five more every three minutes, until there is an answer', async () => {
    const crowd = await crowdOf(17);
    const standStill = () => Promise.all(crowd.map(person => moveTo(person, town)));
    const { ana, ben, question } = await openQuestion();
    expect(await askedAbout(question)).toHaveLength(5);

    await pass(WAVE.everyMs - MINUTE);
    await standStill();
    await ana.answer(question, { body: 'Anyone?' });
    expect(await askedAbout(question)).toHaveLength(5);
    await pass(MINUTE);
    expect(new Set(await askedAbout(question)).size).toBe(10);

    await ben.answer(question);
    await pass(WAVE.everyMs);
    await settled(app);
    await standStill();
    expect(await askedAbout(question)).toHaveLength(10);
  });

  test("counts as the place's arrival alert, so the next question goes to other people", async () => {
    await crowdOf(7);
    const ana = await app.signIn();
    const place = await ana.addPlace(town);
    const questions = await Promise.all([ana.ask(place), ana.ask(place)]);

    const asked = await Promise.all(questions.map(askedAbout));
    expect(asked.map(people => people.length).sort()).toEqual([2, 5]);
    expect(new Set(asked.flat()).size).toBe(7);
  });

  test('a follower who is there gets one notification', async () => {
    const [ana, ben] = await crowdOf(2);
    const place = await ana.addPlace(town);
    await follow(ben, place);
    await ana.ask(place);
    expect(await kindsOf(ben)).toEqual(['followed']);
  });

  test("the asker's replies look the same whether nobody or fifty people are there", async () => {
    async function seenByAsker(peopleAsked: number) {
      const ana = await app.signIn('Ana');
      const place = await ana.addPlace(town);
      const phone = await ana.connect();
      await phone.join(`place:${place.id}`);
      const question = await ana.ask(place);
      expect(await askedAbout(question)).toHaveLength(peopleAsked);
      await expect.poll(() => phone.events).toHaveLength(1);

      const reads = [
        `/posts/${question.id}`,
        `/places/${place.id}`,
        `/map?bbox=${boxAround(town)}&zoom=15`,
        '/me/activity',
        '/me/notifications',
        '/me/export',
      ].map(path => ok(ana.get(path)));
      const seen = [question, await Promise.all(reads), await moveTo(ana, town), phone.events];
      const text = JSON.stringify(seen).replace(/[\da-f]{8}-[\da-f-]{27}/g, 'id');
      await ok(ana.delete('/me?content=true'));
      return text;
    }

    const alone = await seenByAsker(0);
    await crowdOf(50);
    expect(await seenByAsker(WAVE.size)).toBe(alone);
  });
});
