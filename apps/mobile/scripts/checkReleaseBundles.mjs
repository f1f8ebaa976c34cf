// Builds each platform's release bundle, compiles it to Hermes bytecode and checks its contents.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  createTemporaryDirectory,
  getPackageDirectory,
  PLATFORMS,
  runReactNative,
} from './nativeTools.mjs';

const API_URL = 'https://api.example.com';
const MAX_BYTECODE_BYTES = 5_000_000;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const DEVELOPMENT_SOURCE_PATTERN =
  /apps\/mobile\/(dev|e2e|test)\/|\.test\.tsx?$|node_modules\/(react-dom|react-native-web)\//;

function buildBundle(platform, bundlePath) {
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Native release builds leave minification to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { API_URL },
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const hermescPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

function checkBundleContents(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(
    sources.some((source) => source.endsWith('apps/mobile/src/App.tsx')),
    `the source map of ${bundlePath} does not list src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert(readFileSync(bundlePath, 'utf8').includes(API_URL), `${bundlePath} lacks API_URL`);
}

for (const platform of PLATFORMS) {
  const bundlePath = path.join(createTemporaryDirectory(), `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  checkBundleContents(bundlePath);

  const bytecodeBytes = compileBytecode(bundlePath);
  console.log(`${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert(
    bytecodeBytes < MAX_BYTECODE_BYTES,
    `${platform} bytecode has ${bytecodeBytes} bytes, the limit is ${MAX_BYTECODE_BYTES}`,
  );
}
