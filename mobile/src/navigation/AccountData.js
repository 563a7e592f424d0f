import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient } from '../api/queryClient';
import { prepareScreens, runWithScreens } from '../app/running';

/** Renders its children once what the phone has saved is loaded. */
export function AccountData({ children }) {
  const [isPrepared, setPrepared] = useState(false);

  useEffect(() => void prepareScreens().then(() => setPrepared(true)), []);
  useEffect(() => (isPrepared ? runWithScreens() : undefined), [isPrepared]);

  return <QueryClientProvider client={queryClient}>{isPrepared ? children : null}</QueryClientProvider>;
}
