import { isUsable } from '@family/rules/location/position';
import { LOW_BATTERY_PCT } from '@family/rules/warnings/battery';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useConnection } from '../../stores/connection';
import { space } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { formatAge } from '../../utils/time';
import {
  describeLastEvent,
  describePlace,
  describeTrouble,
  EVENT_ICONS,
  placeTellsLastEvent,
  presenceOf,
} from '../../utils/whereabouts';
import { usePlanWhereabouts } from '../entries/useToday';
import { IconLine } from '../content/IconLine';
import { Column, Inline } from '../layout/Layout';
import { Txt } from '../content/Txt';
import { MemberDay } from './MemberDay';

// Distances are shown in tens. An error is rounded up, so that no position looks sharper than it is.
const roundedUp = (metres) => Math.ceil(metres / 10) * 10;

function Battery({ percent }) {
  const { t } = useTranslation();
  const isLow = percent <= LOW_BATTERY_PCT;
  const icon = isLow ? 'battery-dead' : `battery-${percent > 70 ? 'full' : 'half'}`;
  return (
    <IconLine icon={icon} tone={isLow ? 'danger' : 'soft'} aria-label={t('status.batteryLabel', { percent })}>
      {t('status.battery', { percent })}
    </IconLine>
  );
}

/** How far a position can be trusted: its age, its accuracy, and the battery behind it. */
function PositionFacts({ location, isLive, now, centred }) {
  const { t } = useTranslation();
  const { recordedAt, accuracyM, batteryPct } = location;
  return (
    <Inline $wrap $gap={space.medium} style={{ rowGap: 2, justifyContent: centred ? 'center' : 'flex-start' }}>
      <IconLine icon={isLive ? 'radio-outline' : 'time-outline'} tone={isLive ? 'good' : 'caution'}>
        {formatAge(recordedAt, now)}
      </IconLine>
      <IconLine icon="locate-outline" tone={isUsable(location) ? 'soft' : 'caution'}>
        {accuracyM
          ? t('status.accuracy', { distance: formatDistance(roundedUp(accuracyM)) })
          : t('status.accuracyUnknown')}
      </IconLine>
      {Number.isFinite(batteryPct) && <Battery percent={Math.round(batteryPct)} />}
    </Inline>
  );
}

/** Where a member is, how sure that is, and their last arrival or departure. `centred` suits the head of a screen. */
export function Whereabouts({ member, centred }) {
  const now = useNow();
  const isOffline = useConnection((connection) => connection.offline);
  const presence = presenceOf(member, now);
  const isLive = presence === 'live';
  const trouble = describeTrouble(member, now, { isOffline });
  const plan = usePlanWhereabouts(member);
  const event = plan || !placeTellsLastEvent(member, now) ? member.lastSpotEvent : null;

  return (
    <Column $gap={space.xsmall} style={centred && { alignItems: 'center' }}>
      <Txt
        variant={centred ? 'heading' : 'strong'}
        align={centred ? 'center' : undefined}
        tone={isLive ? undefined : 'soft'}
      >
        {plan ?? describePlace(member, now)}
      </Txt>
      {(isLive || presence === 'stale') && (
        <PositionFacts location={member.location} isLive={isLive} now={now} centred={centred} />
      )}
      {presence === 'noPhone' && !centred && <MemberDay member={member} />}
      {trouble && (
        <IconLine icon="warning-outline" tone="caution">
          {trouble}
        </IconLine>
      )}
      {event && <IconLine icon={EVENT_ICONS[event.type]}>{describeLastEvent(event, now)}</IconLine>}
    </Column>
  );
}
