import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState === 'active';

/** Calls `listener` each time the app, or its browser tab, comes to the front. */
export function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
