import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/** State persisted under storageKey. The value is undefined until read, and defaultOption if missing or invalid. */
export function useStoredOption<Option extends string>(
  storageKey: string,
  options: readonly Option[],
  defaultOption: Option,
): [Option | undefined, (option: Option) => void] {
  const [option, setOption] = useState<Option>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (storedValue) =>
        setOption(options.find((candidate) => candidate === storedValue) ?? defaultOption),
      () => setOption(defaultOption),
    );
  }, [storageKey, options, defaultOption]);

  const saveOption = useCallback(
    (nextOption: Option) => {
      setOption(nextOption);
      AsyncStorage.setItem(storageKey, nextOption).catch((error: unknown) =>
        console.warn(`Failed to write ${storageKey}`, error),
      );
    },
    [storageKey],
  );

  return [option, saveOption];
}
