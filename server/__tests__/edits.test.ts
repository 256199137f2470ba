import { DAY, HOUR, MINUTE } from '@askyonder/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { listedIds, ok, outcome } from './support/client';
import { fixAt, iso } from './support/person';
import { useTestServer, type Person } from './support/testServer';

const app = useTestServer();
let ana: Person, ben: Person, place;

beforeAll(async () => {
  [ana, ben] = await app.people(2);
  place = await ana.addPlace();
});

const editPost = (post, changes) => ana.patch(`/posts/${post.id}`, changes);
const editAnswer = (answer, changes) => ben.patch(`/answers/${answer.id}`, changes);
const download = key => outcome(app.nobody.get(`/photos/${key}`));
const keysOf = item => item.photos.map(photo => photo.object_key);

describe('editing', () => {
  test('is open for 15 minutes, and does not lengthen the life of a post', async () => {
    const post = await ana.postPsa(place);
    const answer = await ben.answer(post);
    app.clock.advance(15 * MINUTE);
    const edited = { body: 'Open again', edited_at: iso(app.clock.now()) };
    expect(await ok(editPost(post, { body: 'Open again', psa_category: 'other' }))).toMatchObject({
      ...edited,
      psa_category: 'other',
      expires_at: post.expires_at,
    });
    expect(await ok(editAnswer(answer, { body: 'Open again' }))).toMatchObject(edited);
    app.clock.advance(1);
    expect(await outcome(editPost(post, { body: 'Too late' }))).toBe('edit_window_closed');
    expect(await outcome(editAnswer(answer, { body: 'Too late' }))).toBe('edit_window_closed');
  });

  test('keeps to the rules for a new item, and never moves it or changes live_only', async () => {
    const post = await ana.ask(place);
    expect(await outcome(editPost(post, { body: 'Short?' }))).toBe('text_too_short');
    expect(await outcome(editAnswer(await ben.answer(post), { body: ' ' }))).toBe('text_too_short');
    const changes = { place_id: (await ana.addPlace()).id, live_only: true, title: 'A title' };
    expect(await ok(editPost(post, changes))).toMatchObject({
      place,
      live_only: false,
      title: null,
    });
  });

  test('reorders, adds and takes off photos', async () => {
    const [first, second, third] = [await ana.upload(), await ana.upload(), await ana.upload()];
    const post = await ana.ask(place, { photos: [first, second] });
    expect(keysOf(await ok(editPost(post, { body: 'Only new words here' })))).toEqual([
      first,
      second,
    ]);
    expect(keysOf(await ok(editPost(post, { photos: [third, first] })))).toEqual([third, first]);
    expect([await download(first), await download(second)]).toEqual([200, 'not_found']);
  });

  test("changes nothing when a photo is someone else's or on another post", async () => {
    const post = await ana.ask(place, { photos: [await ana.upload()] });
    const [inUse] = keysOf(await ana.ask(place, { photos: [await ana.upload()] }));
    for (const key of [await ben.upload(), inUse]) {
      const changes = { body: 'New words for this post', photos: [key] };
      expect(await outcome(editPost(post, changes))).toBe('photo_unavailable');
    }
    expect(await ana.read(post)).toEqual(post);
  });

  test("changes a live answer's words but not its photos", async () => {
    const photos = [await ben.upload({ live: true })];
    const answer = await ben.answer(await ana.ask(place), { photos, fix: fixAt(place) });
    expect(await outcome(editAnswer(answer, { body: 'Shorter now', photos }))).toBe(200);
    expect(await outcome(editAnswer(answer, { photos: [] }))).toBe('live_photos_fixed');
  });

  test("checks an event's start only when it changes, and moves its expiry", async () => {
    const event = await ana.postEvent(place, { starts_at: iso(app.clock.now() - HOUR) });
    app.clock.advance(10 * MINUTE);
    const at = offset => iso(app.clock.now() + offset);
    expect(await outcome(editPost(event, { title: 'Fair', starts_at: event.starts_at }))).toBe(200);
    expect(await outcome(editPost(event, { starts_at: at(-2 * HOUR) }))).toBe('event_start_past');
    expect(await outcome(editPost(event, { starts_at: at(200 * DAY) }))).toBe(
      'event_start_too_far',
    );
    expect((await ok(editPost(event, { ends_at: at(DAY) }))).expires_at).toBe(at(DAY));
    expect(await outcome(editPost(event, { starts_at: at(DAY) }))).toBe('event_end_before_start');
    const moved = await ok(editPost(event, { starts_at: at(DAY), ends_at: null }));
    expect(moved.expires_at).toBe(at(DAY + 3 * HOUR));
  });
});

describe('deleting', () => {
  test('erases a post at any time, with every photo under it', async () => {
    const photos = [await ana.upload(), await ben.upload()];
    const post = await ana.postEvent(place, { body: 'Bring a chair', photos: [photos[0]] });
    await ben.answer(post, { photos: [photos[1]] });
    app.clock.advance(10 * DAY);
    await ok(ana.delete(`/posts/${post.id}`));

    expect(await outcome(ana.get(`/posts/${post.id}`))).toBe('not_found');
    expect(await listedIds(ana, '/me/posts')).not.toContain(post.id);
    expect(await Promise.all(photos.map(download))).toEqual(['not_found', 'not_found']);
    expect(await app.sql('SELECT title, body FROM posts WHERE id = $1', [post.id])).toEqual([
      { title: '', body: '' },
    ]);
  });

  test('is not undone by a late repeat of the creation', async () => {
    const post = await ana.ask(place);
    const answer = await ben.answer(post);
    await ok(ben.delete(`/answers/${answer.id}`));
    await ben.answer(post, { id: answer.id });
    expect(await ben.read(post)).toMatchObject({ answers: [], answer_count: 0 });

    await ok(ana.delete(`/posts/${post.id}`));
    expect((await ana.ask(place, { id: post.id })).status).toBe('removed');
    expect(await outcome(ben.get(`/posts/${post.id}`))).toBe('not_found');
  });
});
