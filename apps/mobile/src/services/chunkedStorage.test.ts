import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunkedStorage, MAX_CHUNK_LENGTH } from './chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const LARGE_VALUE = '국'.repeat(3 * MAX_CHUNK_LENGTH + 1);

async function listStoredValues(): Promise<(string | null)[]> {
  return Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

it('returns a value that spans several chunks', async () => {
  await chunkedStorage.setItem('key', LARGE_VALUE);

  expect(await chunkedStorage.getItem('key')).toBe(LARGE_VALUE);
});

it("keeps each row below Android's limit", async () => {
  await chunkedStorage.setItem('key', LARGE_VALUE);

  const rowSizes = (await listStoredValues()).map((value) => Buffer.byteLength(value ?? ''));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it('does not split a surrogate pair', async () => {
  await chunkedStorage.setItem('key', `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🍜`);

  expect(await AsyncStorage.getItem('key.1')).toBe('🍜');
});

it('removes surplus chunks when the value shrinks', async () => {
  await chunkedStorage.setItem('key', LARGE_VALUE);

  await chunkedStorage.setItem('key', 'small');

  expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['key', 'key.0']);
});

it('removes every chunk with the value', async () => {
  await chunkedStorage.setItem('key', LARGE_VALUE);

  await chunkedStorage.removeItem('key');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
