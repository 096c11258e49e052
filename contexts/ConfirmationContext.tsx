import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationDialog, type ConfirmationOptions } from '@/components/ui/ConfirmationDialog';
import { ModalBackground } from '@/components/ui/ModalBackground';

import { useRequiredContext } from './useRequiredContext';

/** Shows a dialog, and resolves with whether the user confirmed. */
type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [[current], setQueue] = useState<PendingConfirmation[]>([]);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQueue((queue) => [...queue, { options, resolve }]));
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    current?.resolve(isConfirmed);
    setQueue((queue) => queue.filter((confirmation) => confirmation !== current));
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <ModalBackground isCovered={current !== undefined}>{children}</ModalBackground>
      {current && <ConfirmationDialog {...current.options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
