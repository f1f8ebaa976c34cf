import AsyncStorage from '@react-native-async-storage/async-storage';

/** At 3 UTF-8 bytes per UTF-16 code unit, a chunk stays below Android's 2 MB row limit. */
export const MAX_CHUNK_LENGTH = 500_000;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((value.codePointAt(endIndex - 1) ?? 0) > 0xffff) {
      endIndex -= 1;
    }
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

async function listChunkKeys(key: string): Promise<string[]> {
  const chunkCount = Number(await AsyncStorage.getItem(key)) || 0;
  return Array.from({ length: chunkCount }, (_, index) => `${key}.${index}`);
}

/** Stores a string of any length: the chunk count under `key`, and chunks under `key.index`. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = await listChunkKeys(key);
    if (chunkKeys.length === 0) {
      return null;
    }
    const chunks = await AsyncStorage.getMany(chunkKeys);
    return chunkKeys.map((chunkKey) => chunks[chunkKey]).join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const previousChunkKeys = await listChunkKeys(key);
    const chunks = splitIntoChunks(value);
    await AsyncStorage.setMany({
      ...Object.fromEntries(chunks.map((chunk, index) => [`${key}.${index}`, chunk])),
      [key]: String(chunks.length),
    });
    if (previousChunkKeys.length > chunks.length) {
      await AsyncStorage.removeMany(previousChunkKeys.slice(chunks.length));
    }
  },

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.removeMany([key, ...(await listChunkKeys(key))]);
  },
};
