// Checks what can be checked in android/ and ios/ without the platform SDKs.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  createTemporaryDirectory,
  getPackageDirectory,
  PLATFORMS,
  runReactNative,
} from './nativeTools.mjs';

const XCODE_PROJECT_PATH = 'ios/Matjjang.xcodeproj/project.pbxproj';

function readAppFile(relativePath) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

/** Asserts that each path that `pattern` captures in the file exists under `baseDirectory`. */
function checkReferencedPaths(relativePath, pattern, baseDirectory = path.dirname(relativePath)) {
  const references = listMatches(readAppFile(relativePath), pattern);
  assert(references.length > 0, `${relativePath} has no match for ${pattern}`);
  for (const reference of references) {
    const isPresent = existsSync(path.join(APP_DIRECTORY, baseDirectory, reference));
    assert(isPresent, `${relativePath} refers to the missing path ${reference}`);
  }
  console.log(`${relativePath}: ${references.length} paths exist`);
}

function checkXcodeIdentity() {
  const { applicationId, version } = JSON.parse(readAppFile('app.json'));
  const project = readAppFile(XCODE_PROJECT_PATH);
  const identifiers = listMatches(project, /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g);
  const versions = listMatches(project, /MARKETING_VERSION = (.*);/g);
  assert.deepEqual(new Set(identifiers), new Set([applicationId]));
  assert.deepEqual(new Set(versions), new Set([version]));
}

function hasPodspec(packageName) {
  const directory = path.join(getPackageDirectory('react-native'), '..', packageName);
  return readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'));
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(readAppFile('package.json'));
  const nativePackages = Object.keys(dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasPodspec(packageName),
  );
  const config = JSON.parse(runReactNative(['config']));
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `the CLI finds no ${platform} project`);
    const unlinkedPackages = nativePackages.filter(
      (packageName) => !config.dependencies[packageName]?.platforms[platform],
    );
    assert.deepEqual(unlinkedPackages, []);
    console.log(`${platform}: ${nativePackages.length} native packages are autolinked`);
  }
}

function checkCodegen() {
  for (const platform of PLATFORMS) {
    const outputDirectory = createTemporaryDirectory();
    runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);
    const headerCount = readdirSync(outputDirectory, { recursive: true }).filter((fileName) =>
      fileName.endsWith('.h'),
    ).length;
    assert(headerCount > 0, `codegen wrote no header for ${platform}`);
    console.log(`${platform}: codegen wrote ${headerCount} headers`);
  }
}

checkReferencedPaths('android/settings.gradle', /"(\.\.\/[^"]+)"/g);
checkReferencedPaths('android/app/build.gradle', /"(\.\.\/[^"]+)"/g);
checkReferencedPaths(XCODE_PROJECT_PATH, /path = "?(Matjjang\/[^";]+)/g, 'ios');
checkXcodeIdentity();
checkAutolinking();
checkCodegen();
