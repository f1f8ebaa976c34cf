import AsyncStorage from '@react-native-async-storage/async-storage';

/** One JSON value in AsyncStorage, stored as `{version, data}`. */
export interface StoredValue<Data> {
  /** Resolves to null when the value is absent, malformed or of another version. */
  read(): Promise<Data | null>;
  write(data: Data): Promise<void>;
  remove(): Promise<void>;
}

export function createStoredValue<Data>(key: string, version: number): StoredValue<Data> {
  return {
    async read() {
      const json = await AsyncStorage.getItem(key);
      if (json === null) {
        return null;
      }
      try {
        const envelope = JSON.parse(json) as { version: number; data: Data };
        return envelope.version === version ? envelope.data : null;
      } catch (error) {
        console.warn(`Ignoring malformed JSON under storage key ${key}`, error);
        return null;
      }
    },
    write: (data) => AsyncStorage.setItem(key, JSON.stringify({ version, data })),
    remove: () => AsyncStorage.removeItem(key),
  };
}

/** A rejection handler for storage operations whose failure must not interrupt the user. */
export function logStorageFailure(error: unknown): null {
  console.warn('AsyncStorage operation failed', error);
  return null;
}
