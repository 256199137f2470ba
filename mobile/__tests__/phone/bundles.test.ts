import { LANGUAGES } from '@askyonder/core';
import { bundle, bytecodeSize } from '@askyonder/dev/phone/releaseBundle';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { read, temporaryFolder } from './project';

const SERVER_URL = 'https://ask.example.org';
const MAX_BYTECODE_BYTES = 7_000_000;

const output = temporaryFolder();

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let file: string;
  let sources: string[];
  const from = (pattern: RegExp) => sources.filter(source => pattern.test(source));

  beforeAll(async () => {
    ({ file, sources } = await bundle(platform, SERVER_URL, output));
  });

  test('compiles to at most 7 MB of Hermes bytecode', async ({ annotate }) => {
    const size = await bytecodeSize(file);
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

test.each(['', 'http://ask.example.org', 'ask.example.org', 'https://', `${SERVER_URL}/api`])(
  'a release refuses the server address "%s"',
  async serverUrl => {
    await expect(bundle('android', serverUrl, output)).rejects.toThrow(
      'Set EXPO_PUBLIC_SERVER_URL',
    );
  },
);
