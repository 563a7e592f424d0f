import { create } from 'zustand';

export const useConnection = create(() => ({
  // From a call that found no server, or a failing one, until the next answer.
  offline: false,
  // While the socket is connected.
  isLive: false,
  // While the server gives a time that cannot be right.
  isServerClockBehind: false,
}));

let hasTried = false;

/** Code that has just been loaded is not `offline`, yet has had no answer either. */
export const isServerAnswering = () => hasTried && !useConnection.getState().offline;

export function setOffline(offline) {
  hasTried = true;
  if (offline !== useConnection.getState().offline) useConnection.setState({ offline });
}
