import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { logFailure } from '../../utils/logFailure';

// The sheet's own input throws in a browser.
export { TextInput as BottomSheetTextInput } from 'react-native';

export const useReducedMotion = () => window.matchMedia('(prefers-reduced-motion: reduce)').matches;

// Not React.lazy: that waits 300 ms before its first showing, and never tries again after a failed download.
const useSurfaces = create(() => ({}));

function loadSurfaces() {
  import('./surfaces').then((loaded) => useSurfaces.setState({ ...loaded }), logFailure('load the sheets'));
}

/** Fetches the surfaces once the first screen is drawn, so that they are there when wanted, and offline. */
export function GestureRoot(props) {
  useEffect(loadSurfaces, []);
  return <View {...props} />;
}

const whenLoaded = (name) =>
  function Surface(props) {
    useEffect(loadSurfaces, []);
    const Loaded = useSurfaces((surfaces) => surfaces[name]);
    return Loaded ? <Loaded {...props} /> : null;
  };

export const BottomSheet = whenLoaded('BottomSheet');
export const BottomSheetBackdrop = whenLoaded('BottomSheetBackdrop');
export const BottomSheetScrollView = whenLoaded('BottomSheetScrollView');
export const Gallery = whenLoaded('Gallery');
