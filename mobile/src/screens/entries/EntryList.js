import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { EntryRow } from '../../components/entries/EntryRow';
import { FAB_CLEARANCE } from '../../components/controls/Fab';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { space } from '../../theme';

const keyOf = ({ key }) => key;
const typeOf = ({ occurrence }) => occurrence?.entry.type ?? 'heading';
// By default the list holds its first visible row still, which pushes new rows above it out of sight.
const FREE_SCROLLING = { disabled: true };

/** A tab's list. `rows` are `{key, occurrence, day?}`, among headings with a `key`, which `renderHeading` draws. */
export function EntryList({ rows, now, renderHeading, ...props }) {
  const list = useRef(null);
  const paddingBottom = useBottomClearance() + FAB_CLEARANCE;
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={FREE_SCROLLING}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => (
        <View style={{ paddingHorizontal: space.large, paddingBottom: space.small }}>
          {item.occurrence ? <EntryRow occurrence={item.occurrence} day={item.day} now={now} /> : renderHeading(item)}
        </View>
      )}
      {...props}
    />
  );
}
