import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../../package.json';
import { LIBRARY_CREDITS } from './credits';

const MODULES_DIRECTORY = join(__dirname, '../../../../../node_modules');

function readLicence(packageName: string): string {
  const manifest = readFileSync(join(MODULES_DIRECTORY, packageName, 'package.json'), 'utf8');
  return JSON.parse(manifest).license;
}

it('credits each dependency of the app with the licence that it declares', () => {
  const expected = Object.keys(dependencies).map((name) => ({ name, licence: readLicence(name) }));

  const actual = LIBRARY_CREDITS.map(({ name, licence }) => ({ name, licence }));

  expect(actual).toEqual(expected);
});
