import { mkdir, readdir, rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { placeRoom } from '@askyonder/core';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from './support/client';
import { createInstallation, type Installation } from './support/installation';
import { actions } from './support/person';
import { useProductionBuild } from './support/productionBuild';
import { startSteadyWrites } from './support/steadyWrites';

vi.setConfig({ testTimeout: 120_000 });

const build = useProductionBuild();
let site: Installation;
let servers: Awaited<ReturnType<Installation['launch']>>[];

/** Swaps what PHOTO_DIR leads to in one step. Permissions would not stop a server run as root. */
async function pointPhotoDirAt(name: string) {
  const link = join(site.folder, 'next');
  await symlink(name, link);
  await rename(link, site.env.PHOTO_DIR);
}

beforeAll(async () => {
  site = await createInstallation(build.path('dist/index.js'));
  await mkdir(join(site.folder, 'volume'));
  await pointPhotoDirAt('volume');
  servers = await Promise.all([site.launch(), site.launch()]);
});
afterAll(() => site.close());

const health = () =>
  Promise.all(servers.map(async ({ url }) => (await apiClient(() => url).get('/health')).status));

async function openApp(url: string, token: string, place) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.close());
  const heard: string[] = [];
  socket.onAny((event, ids) => heard.push(ids ? `${event} ${ids.post_id}` : event));
  await socket.emitWithAck('join', placeRoom(place.id));
  return heard;
}

test('two servers that start together on an empty database apply each migration once', async () => {
  const applied = servers.flatMap(({ logs }) => logs).filter(({ migration }) => migration);
  expect(applied.map(({ migration }) => `${migration}.sql`)).toEqual(
    (await readdir(build.path('migrations'))).sort(),
  );
  expect(await health()).toEqual([200, 200]);
});

test('a server is killed with writes under way', async () => {
  const writes = await startSteadyWrites(site);
  await writes.midWrite(() => servers[0].stop('SIGKILL'));
  onTestFinished(async () => void (servers[0] = await site.launch()));

  await writes.moreRounds();
  servers[0].leaveRotation();
  await writes.finish();
  expect(writes.failures()).toEqual(['no reply']);
});

test('a server that is told to stop finishes its writes first', async () => {
  const writes = await startSteadyWrites(site);
  const { stop, logs, leaveRotation } = servers[1];
  onTestFinished(async () => void (servers[1] = await site.launch()));
  const { exitCode } = await writes.midWrite(async () => {
    const stopping = stop('SIGTERM');
    await expect.poll(() => logs.some(({ msg }) => msg?.startsWith('Finishing'))).toBe(true);
    return { exitCode: stopping };
  });

  expect(await exitCode).toBe(0);
  await writes.moreRounds();
  leaveRotation();
  await writes.finish();
  expect(writes.failures()).toEqual(['no reply']);
});

test('the database connections are cut, and then events cross servers again', async () => {
  const writes = await startSteadyWrites(site);
  const { follower, place } = writes;
  const apps = await Promise.all(servers.map(({ url }) => openApp(url, follower.token, place)));

  const reopen = await writes.midWrite(site.cutDatabase);
  onTestFinished(async () => void (await reopen()));
  expect(await health()).toEqual([503, 503]);
  await reopen();

  await writes.finish();
  expect(writes.failures()).toEqual(['503 unavailable']);
  expect(await health()).toEqual([200, 200]);
  for (const heard of apps) await expect.poll(() => heard).toContain('resync');
  const { token } = await site.signIn();
  for (const { url } of servers) {
    const { id } = await actions(
      apiClient(() => url, token),
      Date,
    ).postPsa(place);
    for (const heard of apps) {
      await expect
        .poll(() => heard.filter(event => event.endsWith(id)).sort())
        .toEqual([`notification ${id}`, `post:new ${id}`]);
    }
  }
});

test('the mail relay stops, which fails only new sign-ins and uses up no tries', async () => {
  const writes = await startSteadyWrites(site);
  const restart = await site.stopMail();
  const phone = site.newPhone();
  const outcomes = [];
  while (outcomes.length < 6) {
    outcomes.push((await site.nobody.post('/auth/request-code', phone)).outcome);
  }
  await writes.moreRounds();
  await restart();

  expect(new Set(outcomes)).toEqual(new Set(['sms_unavailable']));
  await site.signIn(phone);
  await writes.finish();
  expect(writes.failures()).toEqual([]);
});

test('the photo folder cannot be written, which fails only uploads', async () => {
  const writes = await startSteadyWrites(site);
  await writeFile(join(site.folder, 'not a folder'), '');
  await pointPhotoDirAt('not a folder');
  await expect.poll(writes.failures).not.toEqual([]);
  await writes.follower.postPsa(await writes.follower.addPlace());
  await pointPhotoDirAt('volume');

  await writes.finish();
  expect(writes.failures()).toEqual(['503 storage_unavailable']);
});
