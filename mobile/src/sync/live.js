import { SECOND } from '@family/rules/time/durations';
import throttle from 'lodash/throttle';
import { refreshMe, watchMe } from '../api/me';
import { queryClient, refetchTopics } from '../api/queryClient';
import { onForeground } from '../device/appState';
import { onNetworkChange } from '../device/network';
import { setOffline, useConnection } from '../stores/connection';
import { backoffMs } from '../utils/backoff';
import { flushQueue } from './queue';
import { catchUp, onCatchUp, onRealtime, openSocket } from './socket';

/** Keeps a member's data live and their queue moving while the app is open, until the returned function is called. */
export function stayInSync() {
  let nextCheck;
  let failedChecks = 0;
  let isStopped = false;

  // One call learns why a connection was lost: no network, a failing server, a removal or a sign-out.
  function checkServer() {
    clearTimeout(nextCheck);
    refreshMe().then(() => (failedChecks = 0), checkLater);
  }

  function checkLater() {
    clearTimeout(nextCheck);
    if (!isStopped) nextCheck = setTimeout(checkServer, backoffMs(failedChecks++));
  }

  const socket = openSocket({ onLost: checkServer });

  function resume() {
    socket.hurry();
    catchUp();
  }

  // One route that keeps failing while others answer must not set off catch-ups back to back.
  const recover = throttle(resume, 3 * SECOND);

  const stops = [
    watchMe(),
    onRealtime('changed', ({ topics }) => refetchTopics(topics)),
    onCatchUp(() => Promise.all([flushQueue(), queryClient.invalidateQueries()])),
    onForeground(resume),
    onNetworkChange((isConnected) => (isConnected ? checkServer() : setOffline(true))),
    useConnection.subscribe(({ offline }) => (offline ? checkLater() : recover())),
  ];
  flushQueue();

  return () => {
    isStopped = true;
    clearTimeout(nextCheck);
    recover.cancel();
    socket.close();
    stops.forEach((stop) => stop());
  };
}
