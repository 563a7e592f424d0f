import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { useBackKey } from '../../hooks/useBackKey';
import { SheetPanel } from './SheetPanel';

// The library's own modal stays on screen for good if its owner unmounts before it has begun to rise. Here a sheet
// exists for as long as its owner says, and then only for as long as it takes to slide away.
const useSheets = create(() => ({}));

const put = (id, props) => useSheets.setState({ [id]: props });
const remove = (id) => useSheets.setState(({ [id]: _, ...others }) => others, true);

function OpenSheet(props) {
  const id = useId();
  useBackKey(props.onClose);
  useEffect(() => {
    // A sheet knows only of a keyboard that opens after it, and would rise behind this one.
    Keyboard.dismiss();
    return () => put(id, { ...useSheets.getState()[id], isLeaving: true });
  }, [id]);
  useEffect(() => put(id, props));
  return null;
}

/**
 * A bottom sheet that fits its content, or fills the screen if `tall`, and scrolls what is left over.
 * With `undimmed`, the screen behind stays bright.
 * It is drawn at the app's root, one render after its owner. So its children see no context from the screen, and a
 * text input's state belongs in a child: a value that comes late makes a phone's cursor jump.
 */
export function Sheet({ open, ...props }) {
  const isFocused = useIsFocused();
  return open && isFocused ? <OpenSheet {...props} /> : null;
}

/** Draws the open sheets over its children, which screen readers and the Tab key skip meanwhile. */
export function SheetHost({ children }) {
  const sheets = Object.entries(useSheets());
  const isCovered = sheets.some(([, { isLeaving }]) => !isLeaving);
  return (
    <>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        inert={isCovered}
        style={{ flex: 1 }}
      >
        {children}
      </View>
      {sheets.map(([id, props]) => (
        <SheetPanel key={id} {...props} onGone={() => remove(id)} />
      ))}
    </>
  );
}
