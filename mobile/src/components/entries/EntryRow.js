import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useMembers } from '../../api/status';
import { t } from '../../i18n';
import { corner, space } from '../../theme';
import { joinFacts } from '../../utils/joinFacts';
import { Pane } from '../layout/Pane';
import { IconLine } from '../content/IconLine';
import { Column, Inline } from '../layout/Layout';
import { Tappable } from '../controls/Tappable';
import { Txt } from '../content/Txt';
import { assigneesOf } from './assignees';
import { AssigneeTags } from './AssigneeTags';
import { ColorBar } from './ColorBar';
import { describeInterval } from './repeatWording';
import { RetryChip } from './RetryChip';
import { StateTags } from './StateTags';
import { Thumbnail } from './Thumbnail';
import { TickBox } from './TickBox';
import { toggleTodo } from './toggleTodo';
import { UploadState } from './UploadState';
import { describeTick, describeTimeOn, describeWhen } from './wording';

const BODY = { gap: 6, padding: space.medium };

function factsOf(occurrence, { day, now, members }) {
  const { entry, status } = occurrence;
  if (status === 'done') return describeTick(occurrence, members, now);
  return joinFacts(
    day ? describeTimeOn(day, occurrence) : describeWhen(occurrence, now),
    entry.type === 'todo' && entry.points > 0 && t('entries.points', { count: entry.points }),
    describeInterval(entry),
  );
}

const MoreBadge = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 1px 5px;
  border-top-left-radius: ${corner.small}px;
  background-color: ${({ theme }) => theme.color.pane};
`;

/** The first photo, or the one that is being sent, with its progress. */
function Cover({ images }) {
  const sending = images.find(({ status }) => status === 'sending');
  return (
    <Thumbnail image={sending ?? images[0]} style={{ width: 52, height: 52 }}>
      {sending && <UploadState image={sending} />}
      {!sending && images.length > 1 && (
        <MoreBadge>
          <Txt variant="tiny" maxFontSizeMultiplier={1.3}>
            {t('entries.photos.more', { count: images.length - 1 })}
          </Txt>
        </MoreBadge>
      )}
    </Thumbnail>
  );
}

/** One occurrence in a list. Under the heading of a `day`, it gives only the time. */
export const EntryRow = memo(function EntryRow({ occurrence, day, now, style }) {
  const navigation = useNavigation();
  const members = useMembers();
  const { entry, entryId, date } = occurrence;
  const assignees = assigneesOf(entry, members);
  const hasBox = entry.type === 'todo' && occurrence.status !== 'skipped';
  const isDone = occurrence.status === 'done';
  const isSkipped = occurrence.status === 'skipped';

  return (
    <Pane padded={false} role="group" aria-label={entry.title} style={[{ flexDirection: 'row' }, style]}>
      <ColorBar members={assignees} style={{ width: 6, opacity: isSkipped ? 0.35 : 1 }} />
      {hasBox && (
        <TickBox
          label={entry.title}
          color={assignees[0]?.color}
          checked={isDone}
          isDimmed={!isDone && occurrence.isTooEarly}
          onPress={() => toggleTodo(occurrence, { members, offersUndo: true })}
          style={{ width: 50 }}
        />
      )}
      <View style={{ flex: 1 }}>
        <Tappable
          onPress={() => navigation.navigate('EntryDetail', { entryId, date })}
          style={[BODY, hasBox && { paddingLeft: 0 }]}
        >
          <Inline $gap={space.medium} style={{ alignItems: 'flex-start' }}>
            <Column $grow $gap={2}>
              <Txt
                variant="strong"
                numberOfLines={2}
                tone={isDone || isSkipped ? 'soft' : undefined}
                style={(isDone || isSkipped) && { textDecorationLine: 'line-through' }}
              >
                {entry.title}
              </Txt>
              <Txt variant="caption" tone="soft">
                {factsOf(occurrence, { day, now, members })}
              </Txt>
              {entry.place && <IconLine icon="location-outline">{entry.place.name}</IconLine>}
            </Column>
            {entry.images.length > 0 && <Cover images={entry.images} />}
          </Inline>
          <Inline $wrap $gap={space.xsmall}>
            <AssigneeTags occurrence={occurrence} assignees={assignees} now={now} />
            <StateTags occurrence={occurrence} now={now} />
          </Inline>
        </Tappable>
        <RetryChip
          entry={entry}
          style={{ marginTop: -space.small, marginBottom: space.xsmall, marginLeft: hasBox ? 0 : space.medium }}
        />
      </View>
    </Pane>
  );
});
