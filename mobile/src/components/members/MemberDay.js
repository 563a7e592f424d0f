import { MINUTE } from '@family/rules/time/durations';
import { useTranslation } from 'react-i18next';
import { useOccurrences } from '../../hooks/useEntries';
import { useNow } from '../../hooks/useNow';
import { joinFacts } from '../../utils/joinFacts';
import { dayOf } from '../../utils/time';
import { IconLine } from '../content/IconLine';
import { assignedTo } from '../entries/assignees';
import { describeTimeOn } from '../entries/wording';

const LINES = 3;

const isAhead = ({ entry, status, startsAt, endsAt }, now) =>
  entry.type === 'todo' ? status === 'open' : status !== 'skipped' && (entry.allDay || (endsAt ?? startsAt) >= now);

/** What is left of a member's day, for one who has no position to show. */
export function MemberDay({ member }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const today = dayOf(now);
  const ahead = assignedTo([member.id], useOccurrences(today, today)).filter((occurrence) => isAhead(occurrence, now));
  if (ahead.length === 0) return <IconLine icon="sunny-outline">{t('household.day.free')}</IconLine>;
  return (
    <>
      {ahead.slice(0, LINES).map((occurrence) => (
        <IconLine
          key={`${occurrence.entry.id} ${occurrence.date}`}
          icon={occurrence.entry.type === 'todo' ? 'square-outline' : 'calendar-outline'}
          numberOfLines={2}
        >
          {joinFacts(occurrence.entry.title, describeTimeOn(today, occurrence))}
        </IconLine>
      ))}
      {ahead.length > LINES && (
        <IconLine icon="ellipsis-horizontal">{t('household.day.more', { count: ahead.length - LINES })}</IconLine>
      )}
    </>
  );
}
