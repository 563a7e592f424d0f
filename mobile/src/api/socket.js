import { MINUTE } from '@family/rules/time/durations';
import { io } from 'socket.io-client';
import { expireSession, sessionToken, useSession } from '../stores/session';
import { logFailure } from '../utils/logFailure';
import { createRetryTimer } from '../utils/retryTimer';

/** `onEvent(name, payload)` hears the server. `onLost` is called when the connection drops or cannot be made. */
export function openSocket({ onEvent, onConnect, onLost }) {
  const [, origin, basePath] = /^(\w+:\/\/[^/]+)(.*)$/.exec(useSession.getState().serverUrl);
  let token;

  const socket = io(origin, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    // A phone in a pocket would keep its radio awake for a server that is down.
    reconnectionDelayMax: MINUTE,
    // A locked keychain leaves the handshake unanswered, so the server drops it and it is tried again.
    auth: (answer) => sessionToken().then((read) => answer({ token: (token = read) }), logFailure('read the keychain')),
  });
  const reconnection = createRetryTimer(() => socket.connect());

  // Socket.IO reconnects by itself only after a network failure, not after the server has ended or refused it.
  function recover() {
    onLost();
    if (socket.active) reconnection.cancel();
    else reconnection.schedule();
  }

  socket.onAny(onEvent);
  socket.on('connect', () => {
    reconnection.reset();
    onConnect();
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
      reconnection.cancel();
      socket.offAny();
      socket.off();
      socket.disconnect();
    },
  };
}
