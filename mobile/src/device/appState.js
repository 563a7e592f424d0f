import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState === 'active';

const onEntering = (wanted) => (listener) => {
  const subscription = AppState.addEventListener('change', (state) => state === wanted && listener());
  return () => subscription.remove();
};

/** Calls `listener` each time the app, or its browser tab, comes to the front. */
export const onForeground = onEntering('active');

export const onBackground = onEntering('background');
