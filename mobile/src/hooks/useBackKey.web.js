import { useEffect, useEffectEvent } from 'react';

/** In a browser, Escape does what Android's back button does. A Modal on top takes it, as it does there. */
export function useBackKey(onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    // A Modal listens on the document, and stops the event there.
    const listener = ({ key }) => key === 'Escape' && goBack();
    window.addEventListener('keyup', listener);
    return () => window.removeEventListener('keyup', listener);
  }, []);
}
