import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput, type ScrollView } from 'react-native';

import { ScreenScrollView } from './ScreenScrollView';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 50;

function showKeyboard({ inputTop }: { inputTop: number }): ScrollView {
  const ref = createRef<ScrollView>();
  render(<ScreenScrollView ref={ref} testID="scroll-view" />);
  fireEvent(screen.getByTestId('scroll-view'), 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 200, INPUT_HEIGHT),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return ref.current!;
}

beforeEach(() => jest.clearAllMocks());

it('scrolls an input that the keyboard covers into view, with its hint', () => {
  const scrollView = showKeyboard({ inputTop: 400 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 194 });
});

it('does not scroll an input that is already in view', () => {
  const scrollView = showKeyboard({ inputTop: 100 });

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
