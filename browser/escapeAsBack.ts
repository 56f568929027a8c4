import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** Gives `BackHandler`, which react-native-web leaves unimplemented, the Escape key. */
export function installEscapeAsBack(): void {
  // Newest first, as on Android.
  let listeners: BackListener[] = [];

  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    },
  });

  // A modal closes itself on this event, so it must not also see one that opened it.
  addEventListener(
    'keyup',
    event => {
      const isModalOpen =
        document.querySelector('[role="alertdialog"]') !== null;
      if (
        event.key === 'Escape' &&
        !isModalOpen &&
        listeners.some(listener => listener())
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
