import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE = path.resolve(import.meta.dirname, '../../mobile');

export const installed = (file: string) => path.join(MOBILE, '../node_modules', file);

/** Runs a build tool in mobile/, offline and without the developer's own .env. */
export function run(command: string, args: string[], settings: Record<string, string> = {}) {
  const env: NodeJS.ProcessEnv = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  return promisify(execFile)(command, args, { cwd: MOBILE, maxBuffer: 2 ** 26, env });
}

export const runScript = (script: string, args: string[], settings?: Record<string, string>) =>
  run(process.execPath, [installed(script), ...args], settings);
