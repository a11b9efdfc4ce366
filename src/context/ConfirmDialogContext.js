import { createContext, use, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import ConfirmDialog from '../components/ConfirmDialog';

const ConfirmDialogContext = createContext(null);

export const ConfirmDialogProvider = ({ children }) => {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((dialogProps) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ dialogProps, resolve }));
  }, []);

  const closeDialog = (result) => {
    setRequest(null);
    request.resolve(result);
  };

  return (
    <ConfirmDialogContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmDialog
          {...request.dialogProps}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
          onDismiss={() => closeDialog(null)}
        />
      )}
    </ConfirmDialogContext>
  );
};

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to true (confirmed), false (cancelled) or null (dismissed).
 */
export const useConfirmDialog = () => use(ConfirmDialogContext);
