// All that rests on the gesture and animation libraries. They are a quarter of the script, so a browser loads them later.
export { BottomSheetTextInput } from '@gorhom/bottom-sheet';
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { useReducedMotion } from 'react-native-reanimated';
export { BottomSheet, BottomSheetBackdrop, BottomSheetScrollView, Gallery } from './surfaces';
