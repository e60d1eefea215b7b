import {Button} from '@components/atoms/Button';
import {createContext, type PropsWithChildren, useCallback, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from './Dialog';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error('useConfirmation requires a ConfirmationProvider')),
);

export function ConfirmationProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => {
        setRequest({...confirmation, resolve});
        setIsVisible(true);
      }),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          isVisible={isVisible}
          onClose={() => closeDialog(false)}
          title={request.title}
          message={request.message}>
          <Button
            variant={request.isDestructive ? 'destructive' : 'primary'}
            label={request.confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button
            variant="muted"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that asks in a dialog and resolves to true when the user confirms. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}
