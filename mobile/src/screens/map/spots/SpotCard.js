import { watches } from '@family/rules/location/spots';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { Pane } from '../../../components/layout/Pane';
import { Icon } from '../../../components/content/Icon';
import { IconTile } from '../../../components/content/IconTile';
import { Column, Inline } from '../../../components/layout/Layout';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { Pill } from '../../../components/controls/Pill';
import { Txt } from '../../../components/content/Txt';
import { useNow } from '../../../hooks/useNow';
import { space } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { presenceOf } from '../../../utils/whereabouts';

function alertsKey({ notifyArrive, notifyDepart }) {
  if (notifyArrive) return notifyDepart ? 'both' : 'arrive';
  return notifyDepart ? 'depart' : 'none';
}

export function SpotCard({ spot, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const members = useMembers();
  const present = members.filter((member) => member.spot?.id === spot.id && presenceOf(member, now) === 'live');
  const names = members.filter(({ id }) => watches(spot, id)).map(({ nickname }) => nickname);
  const watched = spot.watchedUserIds ? names.join(', ') || t('spots.nobody') : t('common.everyone');

  return (
    <Pane onPress={onPress}>
      <Inline $gap={space.medium}>
        <IconTile icon={spot.readOnly ? 'lock-closed' : 'flag'} tone={spot.readOnly ? 'neutral' : 'accent'} size={44} />
        <Column $grow $gap={2}>
          <Txt variant="heading">{spot.name}</Txt>
          <Txt variant="caption" tone="soft">
            {t(`spots.alerts.${alertsKey(spot)}`)}
          </Txt>
          <Txt variant="caption" tone="soft" numberOfLines={2}>
            {`${formatDistance(spot.radiusM)} · ${watched}`}
          </Txt>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} tone="soft" />}
      </Inline>
      {(spot.readOnly || present.length > 0) && (
        <Inline $wrap $gap={6}>
          {spot.readOnly && <Pill label={t('spots.readOnly')} tone="caution" />}
          {present.map((member) => (
            <Pill
              key={member.id}
              color={member.color}
              label={t('spots.isHere', { nickname: member.nickname })}
              leading={<MemberAvatar member={member} size={20} style={{ marginLeft: -6 }} />}
            />
          ))}
        </Inline>
      )}
    </Pane>
  );
}
