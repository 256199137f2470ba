import { LANGUAGES } from '@askyonder/core';
import { statSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { installed, MOBILE, read, ROOT, run, runScript, temporaryFolder } from './project';

const SERVER_URL = 'https://ask.example.org';
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMES_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];

const output = temporaryFolder();

async function bundle(platform: string, serverUrl: string, entry = path.join(MOBILE, 'index.js')) {
  const project = path.dirname(entry);
  const file = path.join(output, `${path.basename(project)}.${platform}.js`);
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': entry,
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'max-workers': '2',
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  await runScript('expo/bin/cli', ['export:embed', project, ...flags], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
  return { file, sources: JSON.parse(read(`${file}.map`)).sources as string[] };
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let file: string;
  let sources: string[];
  const from = (pattern: RegExp) => sources.filter(source => pattern.test(source));

  beforeAll(async () => {
    ({ file, sources } = await bundle(platform, SERVER_URL));
  });

  test('compiles to at most 7 MB of Hermes bytecode', async ({ annotate }) => {
    const hermesc = installed(`hermes-compiler/hermesc/${HERMES_FOLDER}/hermesc`);
    // The flags of a release build, where a source map takes the place of debug information.
    const flags = ['-w', '-O', '-output-source-map', '-emit-binary'];
    await run(hermesc, [...flags, '-out', `${file}.hbc`, file]);
    const { size } = statSync(`${file}.hbc`);
    await annotate(`${size} bytes`);
    expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });

  test('holds the app and the real device', () => {
    expect(sources).toContain('/mobile/src/App.tsx');
    expect(sources).toContain('/mobile/src/device/phoneDevice.ts');
  });

  test('holds nothing from dev/, the server, the tests or the browser', () => {
    expect(from(/^\/(dev|server|e2e|bench|(mobile|core)\/__tests__)\//)).toEqual([]);
    expect(from(/node_modules\/(react-native-web|react-dom|maplibre-gl)\//)).toEqual([]);
  });

  test('speaks to the server that the build names', () => {
    expect(read(file).includes(`"${SERVER_URL}"`)).toBe(true);
  });

  test('has every language', () => {
    const bundled = from(/^\/mobile\/src\/.*\.json$/).map(source => path.parse(source).name);
    expect(bundled).toEqual(expect.arrayContaining(LANGUAGES));
  });

  test('loads plural rules before i18next', () => {
    const position = (name: string) =>
      sources.findIndex(source => source.includes(`node_modules/${name}/`));
    expect(position('intl-pluralrules')).toBeGreaterThan(-1);
    expect(position('intl-pluralrules')).toBeLessThan(position('i18next'));
  });
});

test.each(['', 'http://ask.example.org', 'ask.example.org', 'https://'])(
  'a release refuses the server address "%s"',
  async serverUrl => {
    await expect(bundle('android', serverUrl)).rejects.toThrow('Set EXPO_PUBLIC_SERVER_URL');
  },
);

test('the dev entry bundles the same app and device', async () => {
  const { sources } = await bundle('android', SERVER_URL, path.join(ROOT, 'dev/phone/index.ts'));
  expect(sources).toContainEqual(expect.stringContaining('/mobile/src/device/phoneDevice.ts'));
});
