import { AppState, type AppStateStatus } from 'react-native';

type Unsubscribe = () => void;

function onState(wanted: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export function onForeground(listener: () => void): Unsubscribe {
  return onState('active', listener);
}

export function onBackground(listener: () => void): Unsubscribe {
  return onState('background', listener);
}

/** A Shortcut or widget can start the process long before anyone opens it. */
export function whenInForeground(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const stop = onForeground(() => {
      stop();
      resolve();
    });
  });
}
