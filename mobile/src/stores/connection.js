import { create } from 'zustand';

/** `offline` is true from a call that found no server, or a failing one, until the next answer. */
export const useConnection = create(() => ({ offline: false }));

export function setOffline(offline) {
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}
