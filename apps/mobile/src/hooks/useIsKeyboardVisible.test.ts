import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

it('follows the show and hide events of the keyboard', () => {
  const { result } = renderHook(useIsKeyboardVisible);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(result.current).toBe(true);

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(result.current).toBe(false);
});
