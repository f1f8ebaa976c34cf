import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 5_000 });

// TanStack Query notifies components from a timer, which is outside the act scope of any test.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  await AsyncStorage.clear();
});
