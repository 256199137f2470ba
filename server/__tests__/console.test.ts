import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { placeRoom } from '@askyonder/core';
import { describe, expect, test } from 'vitest';
import { withConnection } from '../src/db/pool';
import { listedIds, ok, outcome } from './support/client';
import { useConsole } from './support/console';
import { follow } from './support/notifications';
import { boxAround, HOME, northOf } from './support/person';
import { useTestServer, type Person } from './support/testServer';

const app = useTestServer();
const cli = useConsole(app);

async function reportedBy(reasons: string[], type: string, target) {
  const reporters = await app.people(reasons.length);
  for (const [index, person] of reporters.entries()) {
    await person.report(type, target, reasons[index]);
  }
  return reporters;
}

/** Gives a check that the person's open app has heard an event. */
async function listen(person: Person, place) {
  const { events, join } = await person.connect();
  await join(placeRoom(place.id));
  return (event: object) =>
    expect.poll(() => events).toContainEqual(expect.objectContaining(event));
}

describe('reports', () => {
  test('the queue has hidden items first, then the most reported, then the gravest', async () => {
    const ana = await app.signIn();
    const place = await ana.addPlace();
    const [mild, hidden] = [await ana.postPsa(place), await ana.ask(place)];
    await reportedBy(['spam'], 'post', mild);
    app.clock.advance(1000);
    await reportedBy(['abuse'], 'place', place);
    await reportedBy(['spam', 'spam', 'other', 'other'], 'user', ana);
    await reportedBy(['spam', 'spam', 'spam'], 'post', hidden);

    const queue = (await cli.json(['reports', 'list'])).filter(item => item.author_id === ana.id);
    expect(queue.map(item => item.target_id)).toEqual([hidden.id, ana.id, place.id, mild.id]);
    expect(await cli.succeeds(['reports', 'list'])).toMatch(
      new RegExp(`${hidden.id} +post +hidden +3 +spam .*How long is the queue`),
    );
  });

  test('an item is shown as it was reported, photos included, after an edit', async () => {
    const ana = await app.signIn();
    const key = await ana.upload();
    const post = await ana.postPsa(await ana.addPlace(), { body: 'Buy my pills', photos: [key] });
    const { bytes } = await app.nobody.get(`/photos/${key}`);
    await reportedBy(['spam'], 'post', post);
    await ok(ana.patch(`/posts/${post.id}`, { body: 'Nothing to see', photos: [] }));

    const env = { PHOTO_DIR: app.env.PHOTO_DIR };
    const item = await cli.json(['reports', 'show', post.id], env);
    expect(item).toMatchObject({
      text: 'Nothing to see',
      reports: [{ reason: 'spam', state: 'open', snapshot: { body: 'Buy my pills' } }],
      author: { id: ana.id, posts: 1, items_open: 1, items_upheld: 0, banned_at: null },
    });
    expect(await readFile(item.photo_files[0])).toEqual(bytes);
    const words = await cli.succeeds(['reports', 'show', post.id], env);
    for (const part of ['Buy my pills', item.photo_files[0], ana.id]) expect(words).toContain(part);
  });

  test('upholding removes an answer, takes its points back and tells its author why', async () => {
    const [ana, ben] = await app.people(2);
    const place = await ana.addPlace();
    const question = await ana.ask(place);
    const answer = await ben.answer(question);
    await ana.tip(answer);
    await reportedBy(['spam', 'abuse'], 'answer', answer);
    const heard = await listen(ana, place);

    const why = ['--reason', 'Second time', '--note', 'No insults', '--by', 'Marta'];
    await cli.succeeds(['reports', 'uphold', answer.id, ...why]);
    await heard({ event: 'post:changed', post_id: question.id });
    expect((await ana.read(question)).answers).toEqual([]);
    expect((await ben.read(question)).answers[0].moderation).toEqual({
      state: 'removed',
      reason: 'abuse',
      note: 'No insults',
    });
    expect(await ben.me()).toMatchObject({ reputation_points: 0, tip_balance: 0 });

    expect(await cli.fails(['reports', 'dismiss', answer.id])).toContain('no open reports');
    expect(await cli.json(['log', answer.id])).toMatchObject([
      { action: 'uphold', moderator: 'Marta', reason: 'Second time' },
    ]);
  });

  test('dismissing brings a post back, and those reports never count again', async () => {
    const [ana, ben] = await app.people(2);
    const place = await ana.addPlace();
    const post = await ana.postPsa(place);
    const gang = await reportedBy(['spam', 'spam', 'spam'], 'post', post);
    const heard = await listen(ben, place);

    await cli.succeeds(['reports', 'dismiss', post.id.toUpperCase()], { USER: 'marta' });
    await heard({ event: 'post:changed', post_id: post.id });
    const again = { target_type: 'post', target_id: post.id, reason: 'abuse' };
    for (const member of gang) {
      expect(await outcome(member.post('/reports', again))).toBe('already_reviewed');
    }
    await reportedBy(['spam', 'spam'], 'post', post);
    expect((await ben.read(post)).status).toBe('active');
    expect(await cli.succeeds(['log', post.id])).toMatch(/\d\d:\d\dZ +marta +dismiss/);
  });

  test("a post that takes an answer's id cannot take the answer down with it", async () => {
    const [ana, ben] = await app.people(2);
    const place = await ana.addPlace();
    const question = await ana.ask(place);
    const answer = await ben.answer(question);
    await reportedBy(['spam'], 'answer', answer);
    await reportedBy(['spam'], 'post', await ana.postPsa(place, { id: answer.id }));

    const uphold = ['reports', 'uphold', answer.id];
    expect(await cli.fails(uphold)).toContain('--type answer or --type post');
    await cli.succeeds([...uphold, '--type', 'post']);
    expect(await outcome(ben.get(`/posts/${answer.id}`))).toBe('not_found');
    expect((await ana.read(question)).answers).toHaveLength(1);
  });
});

test('a ban ends sign-ins and sockets at once, until it is lifted', async () => {
  const ana = await app.signIn();
  const { socket } = await ana.connect();

  await cli.succeeds(['users', 'ban', ana.id, '--reason', 'Threats']);
  await expect.poll(() => socket.connected).toBe(false);
  expect(await outcome(ana.get('/me'))).toBe('signed_out');
  await expect(app.signIn('Ana', ana.number)).rejects.toThrow('banned');
  expect(await cli.json(['users', 'banned'])).toMatchObject([{ id: ana.id }]);

  await cli.succeeds(['users', 'unban', ana.id]);
  expect((await app.signIn('Ana', ana.number)).id).toBe(ana.id);
  expect(await cli.json(['users', 'show', ana.id])).toMatchObject({
    banned_at: null,
    actions: [{ action: 'unban' }, { action: 'ban', reason: 'Threats' }],
  });
});

describe('places', () => {
  test('a renamed place is found by its new name only', async () => {
    const ana = await app.signIn();
    const place = await ana.addPlace({ name: 'Rude words' });
    const heard = await listen(ana, place);

    await cli.succeeds(['places', 'rename', place.id, 'Café Brasilero']);
    await heard({ event: 'resync' });
    expect(await listedIds(ana, '/places?q=brasil')).toEqual([place.id]);
    expect(await listedIds(ana, '/places?q=rude')).toEqual([]);
  });

  test('merging moves posts and followers, and every old id leads to the place kept', async () => {
    const [ana, ben] = await app.people(2);
    const [first, second, kept] = await Promise.all(
      [1000, 2000, 3000].map(metres => ana.addPlace({ name: 'Faro', ...northOf(HOME, metres) })),
    );
    const post = await ana.postPsa(first);
    await Promise.all([follow(ana, first), follow(ben, first), follow(ben, kept)]);
    const heard = await listen(ben, first);

    await cli.succeeds(['places', 'merge', first.id, second.id]);
    await cli.succeeds(['places', 'merge', second.id, kept.id]);
    await heard({ event: 'resync' });
    expect(await cli.json(['places', 'find', 'far', '--near', '-56.2,-34.9'])).toMatchObject([
      { id: kept.id, posts: 1, followers: 2 },
    ]);
    const { pins } = await ok(ben.get(`/map?zoom=15&bbox=${boxAround(kept)}`));
    expect(pins).toMatchObject([{ id: post.id }]);
    expect((await ben.ask(first)).place_id).toBe(kept.id);
    expect(await cli.fails(['places', 'merge', kept.id, first.id])).toContain('was merged into');
  });

  test('a post sent in the middle of a merge ends up at the place kept', async () => {
    const ana = await app.signIn();
    const [duplicate, kept] = [await ana.addPlace(), await ana.addPlace()];
    const earlier = await ana.postPsa(duplicate);
    const waiting = () =>
      app.sql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );

    const [, post] = await withConnection(app.env.DATABASE_URL, async db => {
      await db.query('BEGIN');
      await db.query('SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE', [earlier.id]);
      const merging = cli.succeeds(['places', 'merge', duplicate.id, kept.id]);
      await expect.poll(waiting, { timeout: 45_000 }).toHaveLength(1);
      const posting = ana.postPsa(duplicate);
      await expect.poll(waiting).toHaveLength(2);
      await db.query('COMMIT');
      return Promise.all([merging, posting]);
    });
    expect((await ana.read(post)).place_id).toBe(kept.id);
  });
});

test("users' text can neither steer the terminal nor add lines of its own", async () => {
  const unsafe = /(?!\n)[\p{Cc}\p{Bidi_Control}\u2028]/u;
  const name = 'Trap \u001b[2J\u009b31m\u202egpj\u2066\r\u2028\nforged line';
  const ana = await app.signIn();
  const place = await ana.addPlace({ name: 'Trap' });
  // The API drops most control characters. The console must not depend on that.
  await app.sql('UPDATE places SET name = $1 WHERE id = $2', [name, place.id]);
  await reportedBy(['abuse'], 'place', place);

  const outputs = await Promise.all([
    cli.succeeds(['places', 'find', 'trap', '--json']),
    cli.succeeds(['reports', 'list']),
    cli.succeeds(['reports', 'show', place.id]),
    cli.fails(['users', 'ban', name.replace('\n', '')]),
    cli.fails(['places', 'import', await cli.file('trap.csv', `"${name}",b\n1,2`)]),
  ]);
  outputs.push(await cli.succeeds(['places', 'rename', place.id, 'Safe']));
  for (const output of outputs) {
    expect(output).toMatch(/.forged line/);
    expect(output).not.toMatch(unsafe);
    expect(output).not.toMatch(/^\s*forged/m);
  }
  expect(JSON.parse(outputs[0])[0].name).toBe(name);
});

test('a test text goes through the gateway templates, with no database', async () => {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_ADDRESS } = app.env;
  const env = {
    SMTP_URL,
    MAIL_FROM,
    SMS_GATEWAY_ADDRESS,
    SMS_BODY: '{message}##',
    DATABASE_URL: '',
  };
  await cli.succeeds(['sms', 'test', '44', '07400', '999888'], env);
  expect(app.inbox.messages().at(-1)).toMatchObject({
    to: '447400999888@sms.example.org',
    text: 'This is a test message from AskYonder.##',
  });
  expect(await cli.fails(['sms', 'test', '44', '12'], env)).toContain('not a valid');
});

test('help needs no settings', async () => {
  const help = await cli.succeeds(['--help'], { DATABASE_URL: '' });
  for (const word of ['reports', 'users', 'places', 'log', 'sms', '--json']) {
    expect(help).toContain(word);
  }
});

test.each([
  ['DATABASE_URL: is not set', ['reports', 'list'], { DATABASE_URL: '' }],
  ['An id is a UUID', ['reports', 'uphold', '17']],
  ['There is no account', ['users', 'ban', randomUUID()]],
  ['is not banned', ['users', 'unban', randomUUID()]],
  ['There is no place', ['places', 'rename', randomUUID(), 'Faro']],
  ['A name has 1 to 120 characters', ['places', 'rename', randomUUID(), ' ']],
])('a mistake is explained: %s', async (message, args, env = {}) => {
  expect(await cli.fails(args, env)).toContain(message);
});
