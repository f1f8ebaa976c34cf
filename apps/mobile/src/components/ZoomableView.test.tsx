import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ZoomableView } from './ZoomableView';

const onDismiss = jest.fn();

async function fireGesture(testId: string, events: object[] = []): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(1_000);
  });
}

function dragDown(distance: number): Promise<void> {
  return fireGesture(
    'zoom-pan',
    [0, 0, distance, distance].map((translationY) => ({ translationY, numberOfPointers: 1 })),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onDismiss.mockClear();
  render(<ZoomableView onDismiss={onDismiss} />, { wrapper: GestureHandlerRootView });
});

afterEach(() => jest.useRealTimers());

it('dismisses after a long drag', async () => {
  await dragDown(200);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('stays open after a short drag', async () => {
  await dragDown(40);

  expect(onDismiss).not.toHaveBeenCalled();
});

it('stays open after a long drag while zoomed', async () => {
  await fireGesture('zoom-double-tap');

  await dragDown(200);

  expect(onDismiss).not.toHaveBeenCalled();
});
