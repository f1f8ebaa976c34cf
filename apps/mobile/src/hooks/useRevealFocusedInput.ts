import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Room for the hint or error under a field. */
const MARGIN_BELOW_INPUT = 44;

interface RevealProps {
  innerViewRef: RefObject<View>;
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Scrolls the focused input into view once the keyboard has shrunk the scroll view, which iOS does
 * not do by itself. Returns the props that the scroll view needs.
 */
export function useRevealFocusedInput(scrollViewRef: RefObject<ScrollView | null>): RevealProps {
  const innerViewRef = useRef<View>(null!);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealRange(top: number, bottom: number): void {
      const offset = Math.min(top, bottom + MARGIN_BELOW_INPUT - viewport.current.height);
      if (offset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    }

    // measureLayout reports nothing for an input outside this scroll view.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_left, top, _width, height) => revealRange(top, top + height),
      ),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);

  return {
    innerViewRef,
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }) => {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
