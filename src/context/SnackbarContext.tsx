import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Snackbar from '../components/Snackbar';
import { useRequiredContext } from './useRequiredContext';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 60;

type ShowMessage = (message: string) => void;

const SnackbarContext = createContext<ShowMessage | null>(null);

/** Returns a function that shows a short message and announces it. */
export function useSnackbar(): ShowMessage {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  // An object, so that repeating a message restarts its timer.
  const [current, setCurrent] = useState<{ message: string } | null>(null);
  const showMessage = useCallback<ShowMessage>(
    message => setCurrent({ message }),
    [],
  );

  useEffect(() => {
    if (!current) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(current.message);
    const durationMs =
      BASE_DURATION_MS + current.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setCurrent(null), durationMs);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <SnackbarContext value={showMessage}>
      {children}
      {current && <Snackbar message={current.message} />}
    </SnackbarContext>
  );
}
