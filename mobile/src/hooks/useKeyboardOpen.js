import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// Android sends only the "did" events.
const EVENTS = { keyboardWillShow: true, keyboardDidShow: true, keyboardWillHide: false, keyboardDidHide: false };

export function useKeyboardOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = Object.entries(EVENTS).map(([event, opens]) => Keyboard.addListener(event, () => setOpen(opens)));
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}
