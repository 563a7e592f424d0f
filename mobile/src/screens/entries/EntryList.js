import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { EntryRow } from '../../components/entries/EntryRow';
import { FAB_CLEARANCE } from '../../components/Fab';
import { LongList } from '../../components/LongList';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { space } from '../../theme';

const keyOf = ({ key }) => key;
const typeOf = ({ occurrence }) => occurrence?.entry.type ?? 'heading';

/** A tab's list. `rows` are `{key, occurrence, day?}`, among headings with a `key`, which `renderHeading` draws. */
export function EntryList({ rows, now, renderHeading, ...props }) {
  const list = useRef(null);
  const paddingBottom = useBottomClearance() + FAB_CLEARANCE;
  useScrollToTop(list);
  return (
    <LongList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => (
        <View style={{ paddingHorizontal: space.base, paddingBottom: space.tight }}>
          {item.occurrence ? <EntryRow occurrence={item.occurrence} day={item.day} now={now} /> : renderHeading(item)}
        </View>
      )}
      {...props}
    />
  );
}
