import { useEffect } from 'react';

export function useUnloadWarning(isOn) {
  useEffect(() => {
    if (!isOn) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isOn]);
}
