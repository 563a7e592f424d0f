import { SECOND } from '@family/rules/time/durations';
import memoize from 'lodash/memoize';
import { io } from 'socket.io-client';
import { expireSession, sessionToken, useSession } from '../stores/session';
import { backoffMs } from '../utils/backoff';
import { createListeners } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';

const listenersOf = memoize((event) => createListeners(`"${event}"`));
const catchUps = createListeners('catching up');

/** Listens to one of the server's events, across reconnections, until the returned function is called. */
export const onRealtime = (event, handler) => listenersOf(event).add(handler);

/** Called whenever events may have been missed: on connecting, on reconnecting and on coming to the front. */
export const onCatchUp = catchUps.add;
export const catchUp = catchUps.notify;

/** `onLost` is called when the connection drops or cannot be made. */
export function openSocket({ onLost }) {
  const [, origin, basePath] = /^(\w+:\/\/[^/]+)(.*)$/.exec(useSession.getState().serverUrl);
  let token;
  let retry;
  let refusals = 0;

  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 15 * SECOND,
    // A locked keychain leaves the handshake unanswered, so the server drops it and it is tried again.
    auth: (answer) => sessionToken().then((read) => answer({ token: (token = read) }), logFailure('read the keychain')),
  });

  // Socket.IO reconnects by itself only after a network failure, not after the server has ended or refused it.
  function recover() {
    onLost();
    clearTimeout(retry);
    if (!socket.active) retry = setTimeout(() => socket.connect(), backoffMs(refusals++));
  }

  socket.onAny((event, payload) => listenersOf(event).notify(payload));
  socket.on('connect', () => {
    refusals = 0;
    catchUp();
  });
  socket.on('disconnect', recover);
  socket.on('connect_error', ({ message }) =>
    message === 'signed_out' ? expireSession(token).catch(logFailure('sign out')) : recover(),
  );

  return {
    /** Skips the wait before the next attempt. */
    hurry() {
      if (!socket.connected) socket.disconnect().connect();
    },
    close() {
      clearTimeout(retry);
      socket.offAny();
      socket.off();
      socket.disconnect();
    },
  };
}
