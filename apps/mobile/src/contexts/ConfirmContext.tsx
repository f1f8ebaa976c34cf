import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { ConfirmDialog, type ConfirmOptions } from '../components/ConfirmDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  // options outlives isOpen, so that the text stays while the dialog fades out.
  const [options, setOptions] = useState<ConfirmOptions>();
  const [isOpen, setIsOpen] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);

  const confirm = useCallback<Confirm>((nextOptions) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    setIsOpen(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const handleAnswer = (isConfirmed: boolean) => {
    setIsOpen(false);
    resolveRef.current?.(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} isOpen={isOpen} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens the confirmation dialog and resolves to true only if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirm;
}
