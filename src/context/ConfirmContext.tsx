import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import { useRequiredContext } from './useRequiredContext';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  // A request that is replaced or unmounted counts as declined.
  useEffect(() => () => request?.resolve(false), [request]);

  function closeDialog(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onDismiss={() => closeDialog(false)}
          actions={
            <>
              <Button
                variant="text"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => closeDialog(false)}
              />
              <Button
                variant={request.isDestructive ? 'danger' : 'filled'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </>
          }
        >
          <AppText color="onSurfaceVariant">{request.message}</AppText>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
