import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { cellRoomsAt, placeRoom } from '@askyonder/core';
import { beforeAll, expect, test, vi } from 'vitest';
import { ok } from './support/client';
import { dumpDatabase } from './support/dump';
import { fixAt, HOME, photoForm, picture } from './support/person';
import { useTestServer, type Person } from './support/testServer';
import { whereShown } from './support/whereShown';

const app = useTestServer();
const fix = fixAt({ lat: HOME.lat - 0.00031731, lon: HOME.lon - 0.00027342 });
// Their first digits, so that a rounded copy is found too.
const coordinates = [fix.lat, fix.lon].map(degrees => String(degrees).slice(1, 8));

let asker: Person, helper: Person;
const traces = { database: '', logs: '', photos: '', toHelper: '', toOthers: '' };
const holding = (secrets: string[]) =>
  Object.keys(traces).filter(name => secrets.some(secret => traces[name].includes(secret)));

beforeAll(async () => {
  [asker, helper] = await app.people(2);
  const place = await asker.addPlace();
  const [askerSocket, helperSocket] = [await asker.connect(), await helper.connect()];
  await Promise.all([placeRoom(place.id), ...cellRoomsAt(place)].map(askerSocket.join));

  await ok(helper.get(`/places?q=mercado&lat=${fix.lat}&lon=${fix.lon}`));
  await ok(helper.put(`/places/${place.id}/follow`));
  await ok(helper.put('/me/position', fix));
  const question = await asker.ask(place, { live_only: true, quick_question: 'line' });
  const [psa, event] = [await asker.postPsa(place), await asker.postEvent(place)];
  await ok(helper.post(`/posts/${psa.id}/sightings`, { state: 'there', fix }));

  const ImageDescription = `${helper.number} at ${fix.lat},${fix.lon}`;
  const tagged = await picture().withExif({ IFD0: { ImageDescription } }).jpeg().toBuffer();
  expect(tagged.includes(ImageDescription)).toBe(true);
  const { object_key } = await ok(helper.post('/photos', photoForm(tagged, true)));
  const answer = await helper.answer(question, {
    fix,
    quick_answer: 'line_5',
    photos: [object_key],
  });
  await asker.tip(answer);
  await Promise.all([asker.report('answer', answer), asker.report('user', helper)]);
  const heard = name => askerSocket.events.some(sent => sent.event === name);
  await vi.waitUntil(() => heard('tip:new') && heard('notification'), { timeout: 15_000 });

  for (const post of [question, psa, event]) {
    expect(await whereShown(asker, post)).toContain('detail');
    await ok(app.nobody.get(`/share/${post.id}`));
  }
  for (const path of ['/me/notifications', '/me/export']) {
    await Promise.all([ok(asker.get(path)), ok(helper.get(path))]);
  }
  await ok(asker.put('/me/position', fixAt(place)));
  await ok(asker.put(`/users/${helper.id}/block`));
  await ok(asker.get('/me/blocks'));

  const { photoDir } = app.settings;
  const files = (await readdir(photoDir, { recursive: true })).filter(name =>
    name.endsWith('.jpg'),
  );
  expect(files).toHaveLength(2);
  Object.assign(traces, {
    database: await dumpDatabase(app),
    logs: app.logs.join(),
    photos: (await Promise.all(files.map(name => readFile(join(photoDir, name), 'latin1')))).join(),
    toHelper: JSON.stringify([helper.received, helperSocket.events]),
    toOthers: JSON.stringify([asker.received, askerSocket.events, app.nobody.received]),
  });
});

test('after a whole journey, no phone number is anywhere', () => {
  expect(holding([asker.number, helper.number])).toEqual([]);
});

test("someone's coordinates reach only the database and their own export", () => {
  expect(holding(coordinates)).toEqual(['database', 'toHelper']);
});

test('phone hashes never leave the database', async () => {
  const users = await app.sql('SELECT phone_hash FROM users');
  expect(holding(users.map(user => user.phone_hash))).toEqual(['database']);
});

test('tokens and codes are neither stored nor logged', () => {
  const codes = app.inbox.messages().map(({ code }) => new RegExp(`(?<![\\w.])${code}\\b`));
  for (const secret of [asker.token, helper.token, ...codes]) {
    expect(traces.database + traces.logs).not.toMatch(secret);
  }
});
