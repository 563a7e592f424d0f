import { timeCrossing } from '@family/rules/alerts/wording';
import { MINUTE } from '@family/rules/time/durations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/content/Icon';
import { IconLine } from '../../components/content/IconLine';
import { Column, Inline } from '../../components/layout/Layout';
import { ListRow } from '../../components/layout/ListRow';
import { Tappable } from '../../components/controls/Tappable';
import { Txt } from '../../components/content/Txt';
import { space, TARGET } from '../../theme';
import { joinFacts } from '../../utils/joinFacts';
import { dayOf, formatClock, formatMomentInSentence, formatSpan } from '../../utils/time';
import { beganStay, describeEvent, EVENT_ICONS, presenceOf } from '../../utils/whereabouts';

/** A row stands under the heading of its day, so only a span that opens on an earlier one names a day. */
const timeInLog = (event, now) =>
  timeCrossing(event, (moment) =>
    dayOf(moment) === dayOf(event.at) ? formatClock(moment) : formatMomentInSentence(moment, now),
  );

/** The stay that is still going on lasts until the newest position, not until now. */
function describeStay(event, member, now, t) {
  const isThere = beganStay(event, member) && presenceOf(member, now) === 'live';
  const stay = isThere
    ? { ms: Date.parse(member.location.recordedAt) - Date.parse(event.at), unheardMs: member.spot.unheardMs }
    : event.stayed;
  if (!stay || stay.ms < MINUTE) return null;
  const words = isThere ? 'staying' : stay.isAtLeast ? 'stayedAtLeast' : 'stayed';
  return joinFacts(
    t(`status.log.${words}`, { span: formatSpan(stay.ms) }),
    stay.unheardMs > 0 && t('status.log.unheard', { span: formatSpan(stay.unheardMs) }),
  );
}

function DimmedEvent({ event, now, icon = EVENT_ICONS[event.type], title = describeEvent(event), style }) {
  return (
    <Inline style={[{ justifyContent: 'space-between' }, style]}>
      <IconLine icon={icon}>{title}</IconLine>
      <Txt variant="caption" tone="soft" align="right" style={{ flexShrink: 1 }}>
        {timeInLog(event, now)}
      </Txt>
    </Inline>
  );
}

export function EventRow({ event, member, now }) {
  const { t } = useTranslation();
  if (event.passed) {
    const title = t('status.log.passed', { spot: event.spotName });
    const style = { minHeight: TARGET, paddingHorizontal: space.large };
    return <DimmedEvent event={event} now={now} icon="play-forward-outline" title={title} style={style} />;
  }
  // "Between 12:00 and 18:40" is too long for the column of times.
  const [name, time] = [describeEvent(event), timeInLog(event, now)];
  const isSpan = event.type === 'depart' && Boolean(event.notBefore);
  return (
    <ListRow
      icon={EVENT_ICONS[event.type]}
      color={member.color}
      title={isSpan ? `${name} ${time}` : name}
      detail={describeStay(event, member, now, t)}
      value={isSpan ? undefined : time}
    />
  );
}

/** A run of events that raised no alert, dimmed and folded into one line. */
export function UnconfirmedRows({ events, now }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Column $gap={0} style={{ paddingHorizontal: space.large }}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Inline style={{ minHeight: TARGET, justifyContent: 'space-between' }}>
          <IconLine icon="help-circle-outline">{t('status.log.unconfirmed', { count: events.length })}</IconLine>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="soft" />
        </Inline>
      </Tappable>
      {isOpen && (
        <Column $gap={space.small} style={{ paddingBottom: space.medium }}>
          {events.map((event) => (
            <DimmedEvent key={event.id} event={event} now={now} />
          ))}
          <Txt variant="caption" tone="soft">
            {t('status.log.unconfirmedDetail')}
          </Txt>
        </Column>
      )}
    </Column>
  );
}
