import { SECOND } from '@family/rules/time/durations';
import throttle from 'lodash/throttle';
import { refreshMe } from '../api/me';
import { openSocket } from '../api/socket';
import { onForeground } from '../device/appState';
import { onNetworkChange } from '../device/network';
import { setOffline, useConnection } from '../stores/connection';
import { flushQueue } from '../sync/queue';
import { stopAll } from '../utils/listeners';
import { createRetryTimer } from '../utils/retryTimer';
import { catchUp, handleEvent } from './socketEvents';

/** Keeps a member's data live and their queue moving, until the returned function is called. */
export function stayInSync() {
  let isStopped = false;
  const nextCheck = createRetryTimer(checkServer);
  const checkLater = () => isStopped || nextCheck.schedule();

  // One call learns why a connection was lost: no network, a failing server, a removal or a sign-out.
  function checkServer() {
    nextCheck.cancel();
    refreshMe().then(nextCheck.reset, checkLater);
  }

  const socket = openSocket({
    onEvent: handleEvent,
    onConnect() {
      useConnection.setState({ isLive: true });
      catchUp();
    },
    onLost() {
      useConnection.setState({ isLive: false });
      if (!nextCheck.isWaiting()) checkServer();
    },
  });

  function resume() {
    socket.hurry();
    catchUp();
  }

  // One route that keeps failing while others answer must not set off catch-ups back to back.
  const recover = throttle(resume, 3 * SECOND);
  flushQueue();

  return stopAll([
    () => useConnection.setState({ isLive: false }),
    socket.close,
    recover.cancel,
    nextCheck.cancel,
    onForeground(resume),
    onNetworkChange((isConnected) => (isConnected ? checkServer() : setOffline(true))),
    useConnection.subscribe(
      ({ offline }, before) => offline !== before.offline && (offline ? checkLater() : recover()),
    ),
    () => (isStopped = true),
  ]);
}
