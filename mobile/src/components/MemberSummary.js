import { isUsable } from '@family/rules/position';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useNow } from '../hooks/useNow';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { NARROW_WINDOW, space } from '../theme';
import { formatDistance } from '../utils/distance';
import { formatAge, formatMoment } from '../utils/time';
import {
  describeEvent,
  describePlace,
  describeTrouble,
  LOW_BATTERY_PCT,
  moodOf,
  presenceOf,
} from '../utils/whereabouts';
import { Character } from './Character';
import { usePlanWhereabouts } from './entries/useToday';
import { IconLine } from './IconLine';
import { Column, Inline } from './Layout';
import { Pill } from './Pill';
import { Txt } from './Txt';

export const EVENT_ICONS = { arrive: 'enter-outline', depart: 'exit-outline' };

// Distances are shown to the nearest ten, and no position is good to "±0 m".
const FINEST_M = 10;

function Battery({ percent }) {
  const { t } = useTranslation();
  const isLow = percent <= LOW_BATTERY_PCT;
  const icon = isLow ? 'battery-dead' : `battery-${percent > 70 ? 'full' : 'half'}`;
  return (
    <IconLine icon={icon} tone={isLow ? 'danger' : 'soft'}>
      {t('status.battery', { percent: Math.round(percent) })}
    </IconLine>
  );
}

/** How far a position can be trusted: its age, its accuracy, and the battery behind it. */
function PositionFacts({ location, isLive, now }) {
  const { t } = useTranslation();
  const { recordedAt, accuracyM, batteryPct } = location;
  return (
    <Inline $wrap $gap={space.snug} style={{ rowGap: 2 }}>
      <IconLine icon={isLive ? 'radio-outline' : 'time-outline'} tone={isLive ? 'good' : 'caution'}>
        {formatAge(recordedAt, now)}
      </IconLine>
      <IconLine icon="locate-outline" tone={isUsable(location) ? 'soft' : 'caution'}>
        {accuracyM
          ? t('status.accuracy', { distance: formatDistance(Math.max(accuracyM, FINEST_M)) })
          : t('status.accuracyUnknown')}
      </IconLine>
      {Number.isFinite(batteryPct) && <Battery percent={batteryPct} />}
    </Inline>
  );
}

/** Who a member is, where they are and how sure that is. */
export function MemberSummary({ member }) {
  const { t } = useTranslation();
  const now = useNow();
  const size = useWindowDimensions().width < NARROW_WINDOW ? 52 : 68;
  const shades = useTheme().memberShades(member.color);
  const isMe = useSession((session) => session.userId === member.id);
  const isOffline = useConnection((connection) => connection.offline);
  const presence = presenceOf(member, now);
  const isLive = presence === 'live';
  const trouble = describeTrouble(member, now, { isOffline });
  const plan = usePlanWhereabouts(member);
  const event = member.lastSpotEvent;

  return (
    <Inline $gap={space.snug} style={{ alignItems: 'flex-start' }}>
      <Character character={member.character} color={member.color} mood={moodOf(member, now)} size={size} />
      <Column $grow $gap={space.hair}>
        <Inline>
          <Txt variant="heading" color={shades.ink} style={{ flexShrink: 1 }}>
            {member.nickname}
          </Txt>
          {isMe && <Pill label={t('common.you')} color={member.color} style={{ flexShrink: 0 }} />}
        </Inline>
        <Txt variant="strong" tone={isLive ? undefined : 'soft'}>
          {plan ?? describePlace(member, now)}
        </Txt>
        {(isLive || presence === 'stale') && <PositionFacts location={member.location} isLive={isLive} now={now} />}
        {trouble && (
          <IconLine icon="warning-outline" tone="caution">
            {trouble}
          </IconLine>
        )}
        {event && (
          <IconLine icon={EVENT_ICONS[event.type]}>{`${describeEvent(event)} ${formatMoment(event.at, now)}`}</IconLine>
        )}
      </Column>
    </Inline>
  );
}
