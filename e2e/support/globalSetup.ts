import { migrate } from '@askyonder/server/migrate';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { createDatabase, dropDatabase, uniqueDatabaseName } from '../../dev/database';
import { loadPlaces } from '../../dev/demo/places';
import { runCommand } from '../../dev/server/runCommand';
import viteConfig from '../../dev/vite.config';

/** Builds the app and a database of places once, for every test to copy. */
export default async function globalSetup() {
  const template = uniqueDatabaseName('e2e');
  const databaseUrl = await runCommand(() => createDatabase(template));
  const outDir = await mkdtemp(join(tmpdir(), 'askyonder-app-'));
  Object.assign(process.env, { E2E_TEMPLATE: template, E2E_APP_DIR: outDir });

  async function tearDown() {
    await dropDatabase(template);
    await rm(outDir, { recursive: true });
  }

  await runCommand(async () => {
    try {
      await migrate(databaseUrl);
      await loadPlaces(databaseUrl);
      await build(
        mergeConfig(viteConfig, {
          configFile: false,
          build: { outDir, emptyOutDir: false, minify: false },
        }),
      );
    } catch (error) {
      await tearDown();
      throw error;
    }
  });
  return tearDown;
}
