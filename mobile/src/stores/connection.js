import { create } from 'zustand';

/** `offline` is true from a call that found no server, or a failing one, until the next answer. `isLive` is true while the socket is connected. */
export const useConnection = create(() => ({ offline: false, isLive: false }));

export function setOffline(offline) {
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}
