import { randomUUID } from 'node:crypto';
import { HOUR } from '@askyonder/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { atOnce, ok, outcome } from './support/client';
import { boxAround, iso } from './support/person';
import { useTestServer, type Person } from './support/testServer';

const app = useTestServer();
let ana: Person, ben: Person, place;

beforeEach(async () => {
  [ana, ben] = await app.people(2);
  place = await ana.addPlace();
});

const draft = (fields = {}) => ({
  id: randomUUID(),
  place_id: place.id,
  kind: 'question',
  body: 'Is the kitchen still open?',
  ...fields,
});
const send = fields => outcome(ana.post('/posts', draft(fields)));

describe('posting', () => {
  test('gives the post as it is then read, and puts it on the map and the place page', async () => {
    const photos = [await ana.upload(), await ana.upload()];
    const post = await ana.ask(place, { photos, live_only: true });

    expect(post).toMatchObject({
      status: 'active',
      live_only: true,
      place,
      author: { id: ana.id },
    });
    expect(post.photos.map(photo => photo.object_key)).toEqual(photos);
    expect(await ben.read(post)).toEqual(post);
    const { pins } = await ok(ben.get(`/map?bbox=${boxAround(place)}&zoom=15`));
    const { lat, lon } = place;
    expect(pins).toContainEqual({
      id: post.id,
      kind: 'question',
      lat,
      lon,
      title: null,
      dimmed: false,
    });
    expect((await ok(ben.get(`/places/${place.id}`))).open_questions).toMatchObject([
      { id: post.id },
    ]);
  });

  test.each([
    ['question', 'body', 10, 300],
    ['psa', 'body', 5, 300],
    ['event', 'title', 3, 60],
  ])('a %s takes a %s of %i to %i visible characters', async (kind, field, min, max) => {
    const withLength = length =>
      send({
        kind,
        psa_category: 'sale',
        starts_at: iso(app.clock.now()),
        [field]: '😀'.repeat(length),
      });
    expect(await Promise.all([min - 1, min, max, max + 1].map(withLength))).toEqual([
      'text_too_short',
      201,
      201,
      'text_too_long',
    ]);
  });

  test('drops control characters and keeps the rest as typed', async () => {
    const post = await ana.postPsa(place, { body: 'Road closed\u0000 today\n<b>"$now"</b>\\' });
    expect(post.body).toBe('Road closed today\n<b>"$now"</b>\\');
  });

  test('a quick question needs no words', async () => {
    expect(await ana.ask(place, { body: '', quick_question: 'line' })).toMatchObject({
      quick_question: 'line',
      body: '',
    });
  });

  test('refuses an unknown place, and follows a merged one', async () => {
    expect(await send({ place_id: randomUUID() })).toBe('not_found');
    const twin = await ana.addPlace();
    await app.sql('UPDATE places SET merged_into = $1 WHERE id = $2', [place.id, twin.id]);
    expect((await ana.ask(twin)).place_id).toBe(place.id);
  });

  test('reads several posts by id, leaving out unknown ones', async () => {
    const post = await ana.ask(place);
    const { items } = await ok(ben.get(`/posts?ids=${post.id},${randomUUID()}`));
    expect(items).toMatchObject([{ id: post.id }]);
  });
});

describe('photos on a post', () => {
  test('four are taken and a fifth is refused', async () => {
    const photos = await Promise.all([1, 2, 3, 4, 5].map(() => ana.upload()));
    expect(await send({ photos })).toBe('too_many_photos');
    expect(await send({ photos: photos.slice(1) })).toBe(201);
  });

  test("someone else's photo refuses the whole post", async () => {
    const [own, other] = [await ana.upload(), await ben.upload()];
    const id = randomUUID();
    expect(await send({ id, photos: [own, other] })).toBe('photo_unavailable');
    expect(await outcome(ana.get(`/posts/${id}`))).toBe('not_found');
    expect(await send({ id, photos: [own] })).toBe(201);
  });

  test('one photo goes to one of several simultaneous posts', async () => {
    const photos = [await ana.upload()];
    expect(await atOnce(6, () => ana.post('/posts', draft({ photos })))).toEqual({
      201: 1,
      photo_unavailable: 5,
    });
  });
});

describe('sending a post again', () => {
  test('twenty times at once makes one post with its photos', async () => {
    const post = draft({ photos: [await ana.upload(), await ana.upload()] });
    expect(await atOnce(20, () => ana.post('/posts', post))).toEqual({ 201: 20 });
    expect(await app.sql('SELECT FROM posts WHERE place_id = $1', [place.id])).toHaveLength(1);
    expect((await ana.read(post)).photos).toHaveLength(2);
  });

  test('changes nothing, and is refused for anyone else', async () => {
    const post = await ana.ask(place);
    expect(await ana.ask(place, { id: post.id, body: 'Something else entirely' })).toEqual(post);
    expect(await outcome(ben.post('/posts', draft({ id: post.id })))).toBe('id_taken');
  });

  test('succeeds when the event has since ended', async () => {
    const { id, starts_at } = await ana.postEvent(place);
    app.clock.advance(5 * HOUR);
    expect(await ana.postEvent(place, { id, starts_at })).toMatchObject({ id, status: 'expired' });
  });
});

describe("an event's times", () => {
  const event = (starts_at, ends_at?) => send({ kind: 'event', title: 'Fair', starts_at, ends_at });

  test('it ends after it starts', async () => {
    const now = app.clock.now();
    expect(await event(iso(now), iso(now))).toBe('event_end_before_start');
    expect(await event(iso(now), iso(now + 1))).toBe(201);
  });

  test('it starts from an hour ago to six months ahead, across a short month', async () => {
    app.clock.set(Date.parse('2027-08-31T12:00Z'));
    ana = await app.signIn();
    expect(await event('2027-08-31T10:59:59.999Z')).toBe('event_start_past');
    expect(await event('2027-08-31T05:00:00-06:00')).toBe(201);
    expect(await event('2028-02-29T12:00:00Z')).toBe(201);
    expect(await event('2028-02-29T12:00:00.001Z')).toBe('event_start_too_far');
  });
});
