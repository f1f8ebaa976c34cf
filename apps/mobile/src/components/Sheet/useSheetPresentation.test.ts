import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useSheetPresentation } from './useSheetPresentation';

function renderOpenSheet() {
  const onClose = jest.fn();
  const view = renderHook((isOpen: boolean) => useSheetPresentation(isOpen, onClose), {
    initialProps: true,
  });
  return { ...view, onClose };
}

describe('useSheetPresentation', () => {
  afterEach(() => jest.restoreAllMocks());

  it('reports a dismissal by the user', () => {
    const { result, onClose } = renderOpenSheet();

    result.current.handleDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not report a dismissal that isOpen requested', () => {
    const { result, rerender, onClose } = renderOpenSheet();
    rerender(false);

    result.current.handleDismiss();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('consumes Android Back and closes', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { onClose } = renderOpenSheet();
    const handleBack = addEventListener.mock.lastCall?.[1];

    const isConsumed = handleBack?.({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
