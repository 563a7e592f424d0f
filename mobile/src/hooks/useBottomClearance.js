import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';

/** How much of the screen's foot the floating tab bar covers. Null outside the tabs. */
export const TabBarCover = createContext(null);

/** The bottom padding that keeps content clear of the tab bar or the home bar. */
export function useBottomClearance() {
  const insets = useSafeAreaInsets();
  return (useContext(TabBarCover) ?? insets.bottom) + space.large;
}
