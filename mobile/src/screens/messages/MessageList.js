import { MINUTE } from '@family/rules/time/durations';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { useMembers } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { QueryState } from '../../components/feedback/QueryState';
import { Txt } from '../../components/content/Txt';
import { SCROLLS_BY_KEYS } from '../../device/keys';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { dayOf, formatDay, localTime } from '../../utils/time';
import { MessageRow } from './MessageRow';

const RUN_GAP_MS = 5 * MINUTE;
// Wholly on screen, or long enough to fill a fifth of it.
const IN_VIEW = { viewAreaCoveragePercentThreshold: 20 };

const isSameDay = (earlier, later) => Boolean(earlier && later) && dayOf(earlier.sendAt) === dayOf(later.sendAt);

/** Messages sent by one member in quick succession share one name, character and time. */
const isSameRun = (earlier, later) =>
  isSameDay(earlier, later) &&
  earlier.senderId === later.senderId &&
  !earlier.operation === !later.operation &&
  localTime(later.sendAt) - localTime(earlier.sendAt) < RUN_GAP_MS;

/** `messages` run newest first. `empty` shows when the thread has loaded and holds none, and `note` where it begins. */
export function MessageList({ ref, query, messages, namesSenders, empty, note, onInView }) {
  const { t } = useTranslation();
  const members = useMembers();
  const myId = useSession((session) => session.userId);
  const now = useNow();
  // The list refuses a listener that changes.
  const noteInView = useCallback(({ viewableItems }) => onInView(viewableItems.map(({ key }) => key)), [onInView]);
  const loadEarlier = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  const beginning = note ? (
    <Txt variant="caption" tone="soft" align="center" style={{ padding: space.large }}>
      {note}
    </Txt>
  ) : null;

  if (messages.length === 0) {
    return (
      <ScrollView {...SCROLLS_BY_KEYS} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <QueryState query={query}>{empty}</QueryState>
        {beginning}
      </ScrollView>
    );
  }

  const drawMessage = ({ item, index }) => (
    <View>
      {!isSameDay(messages[index + 1], item) && (
        <Txt variant="label" tone="soft" align="center" style={{ marginTop: space.large }}>
          {formatDay(item.sendAt, now)}
        </Txt>
      )}
      <MessageRow
        message={item}
        sender={members.find(({ id }) => id === item.senderId)}
        isMine={item.senderId === myId}
        namesSender={namesSenders}
        opensRun={!isSameRun(messages[index + 1], item)}
        closesRun={!isSameRun(item, messages[index - 1])}
      />
    </View>
  );

  return (
    // Inverted, the newest message stays by the composer as the keyboard moves. FlashList 2.0 cannot be inverted.
    <FlatList
      ref={ref}
      inverted
      {...SCROLLS_BY_KEYS}
      data={messages}
      renderItem={drawMessage}
      initialNumToRender={20}
      // On by default on Android, where it keeps a row's text from being selected.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.large, paddingVertical: space.xsmall }}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={noteInView}
      onEndReached={loadEarlier}
      ListFooterComponent={
        <QueryState query={query}>
          {query.hasNextPage ? (
            <Button kind="link" label={t('messages.earlier')} busy={query.isFetchingNextPage} onPress={loadEarlier} />
          ) : (
            beginning
          )}
        </QueryState>
      }
    />
  );
}
