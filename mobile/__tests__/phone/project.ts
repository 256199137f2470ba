import { installed, MOBILE, runScript } from '@askyonder/dev/phone/tools';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';

export { installed, MOBILE, runScript };

export const read = (file: string) => readFileSync(path.resolve(MOBILE, file), 'utf8');

export const filesIn = (folder: string) =>
  readdirSync(path.resolve(MOBILE, folder), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

export const deviceSource = filesIn('src/device').map(read).join('\n');

/** The distinct values of a pattern's first group, sorted. */
export const captures = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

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
