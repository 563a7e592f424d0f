import { useEffect } from 'react';

/** In a browser, Escape does what Android's back button does. */
export function useBackKey(onBack) {
  useEffect(() => {
    const listener = ({ key }) => key === 'Escape' && onBack();
    document.addEventListener('keyup', listener);
    return () => document.removeEventListener('keyup', listener);
  }, [onBack]);
}
