import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 5_000 });

// TanStack Query, Animated and FlashList update components from timers, outside any test's act scope.
notifyManager.setNotifyFunction((notify) => act(notify));
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => act(() => void callback(time)));

beforeEach(async () => {
  await AsyncStorage.clear();
});
