import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const MOBILE = path.resolve(import.meta.dirname, '../..');
export const ROOT = path.dirname(MOBILE);

export const installed = (file: string) => path.join(ROOT, 'node_modules', file);
export const read = (file: string) => readFileSync(path.resolve(MOBILE, file), 'utf8');

export const filesIn = (folder: string) =>
  readdirSync(path.resolve(MOBILE, folder), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

export const deviceSource = filesIn('src/device').map(read).join('\n');

/** The distinct values of a pattern's first group, sorted. */
export const captures = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

export const run = (command: string, args: string[], env = {}) =>
  promisify(execFile)(command, args, {
    cwd: MOBILE,
    maxBuffer: 2 ** 26,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...env,
    },
  });

export const runScript = (script: string, args: string[], env = {}) =>
  run(process.execPath, [installed(script), ...args], env);

export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'askyonder-phone-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The packages whose native code Gradle or CocoaPods will build into the app. */
export async function linkedPackages(platform: string): Promise<string[]> {
  const [reactNative, expo] = await Promise.all(
    ['react-native-config', 'resolve'].map(async command => {
      const args = [command, '--json', '--platform', platform];
      return JSON.parse((await runScript('expo/bin/autolinking', args)).stdout);
    }),
  );
  return [
    ...Object.keys(reactNative.dependencies),
    ...expo.modules.map(module => module.packageName),
  ];
}
