import { hasAttendance } from '@family/rules/entries/attendance';
import { deadlineOf } from '@family/rules/entries/occurrenceStatus';
import { repeats } from '@family/rules/entries/recurrence';
import { ON_TIME_BONUS } from '@family/rules/entries/scoring';
import lowerFirst from 'lodash/lowerFirst';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { Pane } from '../../../components/layout/Pane';
import { ColorBar } from '../../../components/entries/ColorBar';
import { describeRepeat } from '../../../components/entries/repeatWording';
import { StateTags } from '../../../components/entries/StateTags';
import { describeGrace, describeReminder, describeTick, describeWhen } from '../../../components/entries/wording';
import { IconLine } from '../../../components/content/IconLine';
import { Column, Inline } from '../../../components/layout/Layout';
import { Txt } from '../../../components/content/Txt';
import { space } from '../../../theme';
import { joinFacts } from '../../../utils/joinFacts';
import { formatDay } from '../../../utils/time';

export function Summary({ occurrence, assignees, now }) {
  const { t } = useTranslation();
  const members = useMembers();
  const { entry, status } = occurrence;
  const isUndated = occurrence.startsAt === null;
  const author = members.find(({ id }) => id === entry.createdBy);
  const points = t('entries.points', { count: entry.points });
  const canBeOnTime = status === 'open' && now <= (deadlineOf(occurrence) ?? -Infinity);
  const facts = Object.entries({
    repeat: repeats(entry) && describeRepeat(entry, occurrence.date, now),
    'time-outline':
      occurrence.day !== occurrence.date && t('entries.detail.movedFrom', { day: formatDay(occurrence.date, now) }),
    'alarm-outline': entry.alertMinutes !== null && !isUndated && describeReminder(entry),
    'star-outline':
      entry.type === 'todo' && (canBeOnTime ? t('entries.detail.bonus', { points, bonus: ON_TIME_BONUS }) : points),
    'megaphone-outline':
      entry.lateAlert &&
      hasAttendance(entry) &&
      t('entries.detail.watch', { when: lowerFirst(describeGrace(entry.lateGraceMinutes)) }),
    'person-outline': author && t('entries.detail.addedBy', { name: author.nickname }),
  }).filter(([, text]) => text);

  return (
    <Pane padded={false} color={assignees.length === 1 ? assignees[0].color : undefined}>
      <ColorBar members={assignees} style={{ height: 6, flexDirection: 'row' }} />
      <Column $gap={space.small} style={{ padding: space.large }}>
        <Txt variant="subtitle" role="heading" aria-level={2} selectable>
          {entry.title}
        </Txt>
        <Inline $wrap>
          <Txt variant="strong" style={{ flexShrink: 1 }}>
            {joinFacts(describeWhen(occurrence, now), entry.allDay && !isUndated && t('entries.when.allDay'))}
          </Txt>
          <StateTags occurrence={occurrence} now={now} />
        </Inline>
        {status === 'done' && (
          <IconLine icon="checkmark-circle" tone="good">
            {describeTick(occurrence, members, now)}
          </IconLine>
        )}
        {entry.note ? <Txt selectable>{entry.note}</Txt> : null}
        <Column $gap={space.xsmall}>
          {facts.map(([icon, text]) => (
            <IconLine key={icon} icon={icon}>
              {text}
            </IconLine>
          ))}
        </Column>
      </Column>
    </Pane>
  );
}
