import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { onForeground } from '../device/appState';
import { familyScope, isInFamily, useSession } from '../stores/session';
import { stayInSync } from '../sync/live';
import { restorePhone } from '../sync/restore';
import { logFailure } from '../utils/logFailure';
import { persistQueries, queryClient, restoreQueries } from './queryClient';

const readStorage = () => restorePhone().catch(logFailure("read the phone's storage"));

async function restore() {
  await readStorage();
  await restoreQueries().catch(logFailure('read the saved cache'));
  if (useSession.getState().status === 'starting') useSession.setState({ status: 'signedOut' });
}

/** Renders its children once what the phone has saved is loaded, and keeps a member's data live from then on. */
export function AccountData({ children }) {
  const [isRestored, setRestored] = useState(false);
  const scope = useSession((session) => isInFamily(session) && familyScope(session));

  useEffect(() => void restore().then(() => setRestored(true)), []);
  // iOS can launch the app before the first unlock, when nothing can be read yet.
  useEffect(() => onForeground(readStorage), []);
  useEffect(() => (isRestored ? persistQueries() : undefined), [isRestored]);
  useEffect(() => (isRestored && scope ? stayInSync() : undefined), [isRestored, scope]);

  return <QueryClientProvider client={queryClient}>{isRestored ? children : null}</QueryClientProvider>;
}
