import LibrarySheet from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { Easing } from 'react-native-reanimated';

export { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
export { default as Gallery } from 'react-native-awesome-gallery';

export function BottomSheet({ slideMs, ...props }) {
  const slide = useMemo(() => ({ duration: slideMs, easing: Easing.out(Easing.cubic) }), [slideMs]);
  return <LibrarySheet animationConfigs={slide} {...props} />;
}
