import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';
import { FlatList } from 'react-native';

/**
 * A covered screen has no size in a browser. FlashList then measures its rows as empty and can leave them out for good.
 * FlatList measures again, and is held still meanwhile so that it keeps its place.
 */
export function LongList({ getItemType: _, ...props }) {
  return (
    <Freeze freeze={!useIsFocused()}>
      <FlatList windowSize={3} {...props} />
    </Freeze>
  );
}
