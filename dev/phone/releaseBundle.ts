import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { installed, MOBILE, run, runScript } from './tools';

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Makes the JavaScript of a release as Gradle and Xcode do. Sources start at the repository's root. */
export async function bundle(platform: 'android' | 'ios', serverUrl: string, outDir: string) {
  const file = path.join(outDir, `${platform}.js`);
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': path.join(MOBILE, 'index.js'),
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'max-workers': '2',
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  await runScript('expo/bin/cli', ['export:embed', ...flags], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
  const { sources } = JSON.parse(await readFile(`${file}.map`, 'utf8')) as { sources: string[] };
  return { file, sources };
}

/** Compiles with a release's flags, where a source map takes the place of debug information. */
export async function bytecodeSize(file: string) {
  const hermesc = installed(`hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`);
  await run(hermesc, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    `${file}.hbc`,
    file,
  ]);
  return (await stat(`${file}.hbc`)).size;
}
