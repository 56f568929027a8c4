import { BackHandler } from 'react-native';
import { isDialogOpen } from './isDialogOpen';
import { ListenerStack } from './ListenerStack';

type BackListener = () => boolean | null | undefined;

/** Gives `BackHandler`, which react-native-web leaves unimplemented, the Escape key. */
export function installEscapeAsBack(): void {
  const listeners = new ListenerStack();
  Object.assign(BackHandler, {
    addEventListener: (_eventName: string, listener: BackListener) => ({
      remove: listeners.subscribe(listener),
    }),
  });

  // A modal closes itself on this event, so it must not also see one that opened it.
  addEventListener(
    'keyup',
    event => {
      if (
        event.key === 'Escape' &&
        !isDialogOpen() &&
        listeners.dispatchEvent()
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
