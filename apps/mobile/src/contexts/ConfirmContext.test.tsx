import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import '../locales/i18n';
import { ConfirmProvider, useConfirm } from './ConfirmContext';

function renderConfirm() {
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });

  return function openDialog() {
    let answer: Promise<boolean> | undefined;
    act(() => {
      answer = result.current({ title: 'Remove it?', confirmLabel: 'Remove' });
    });
    return answer;
  };
}

describe('useConfirm', () => {
  it.each([
    ['Remove', true],
    ['Cancel', false],
  ])('resolves a press of %s to %s', async (name, expected) => {
    const openDialog = renderConfirm();
    const answer = openDialog();

    fireEvent.press(screen.getByRole('button', { name }));

    await expect(answer).resolves.toBe(expected);
  });

  it('resolves to false when another dialog replaces it', async () => {
    const openDialog = renderConfirm();
    const firstAnswer = openDialog();

    void openDialog();

    await expect(firstAnswer).resolves.toBe(false);
  });
});
