import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const PLATFORMS = ['android', 'ios'];

export function getPackageDirectory(packageName) {
  return path.dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`));
}

/** Returns the standard output of the React Native CLI. Throws when the command fails. */
export function runReactNative(args, environment = {}) {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'matjjang-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
