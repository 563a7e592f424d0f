import { Platform } from 'react-native';

/** Cuts off what overflows. With "hidden", a browser still scrolls the view to a field that takes the focus. */
export const CLIPPED = Platform.OS === 'web' ? { overflowX: 'clip', overflowY: 'clip' } : { overflow: 'hidden' };
