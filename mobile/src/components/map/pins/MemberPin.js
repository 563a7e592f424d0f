import { DAY, HOUR, MINUTE } from '@family/rules/durations';
import { isStale } from '@family/rules/position';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner } from '../../../theme';
import { formatAge, formatSpan, localTime } from '../../../utils/time';
import { moodOf } from '../../../utils/whereabouts';
import { Icon } from '../../Icon';
import { MemberAvatar } from '../../MemberAvatar';
import { MapMarker } from '../engine';
import { LAYER } from '../mapView';
import { useGlide } from '../useGlide';
import { shadowIn, Stack, Stripe, Stripes, Tag, TagText, Tip } from './parts';

const MOST_FACES = 4;

/** A stale member dozes in a broken ring. */
function Face({ member, now, size, style }) {
  const theme = useTheme();
  const ring = isStale(member.location, now) ? { borderStyle: 'dashed', borderWidth: 2 } : { borderWidth: 3 };
  return (
    <View style={[{ borderRadius: corner.full, boxShadow: shadowIn(theme) }, style]}>
      <MemberAvatar member={member} mood={moodOf(member, now)} size={size} style={ring} />
    </View>
  );
}

function Age({ location, now }) {
  const { t } = useTranslation();
  const isOld = isStale(location, now);
  const age = now - localTime(location.recordedAt);
  // A pin has room for only the largest unit.
  const unit = [DAY, HOUR, MINUTE].find((size) => age >= size);
  return (
    <>
      {isOld && <Icon name="time" size={11} tone="caution" />}
      <TagText keepsWhole weight="medium" tone={isOld ? 'caution' : 'soft'}>
        {unit ? formatSpan(age - (age % unit)) : t('map.now')}
      </TagText>
    </>
  );
}

const lookOf = (members, now) =>
  members.map(({ color, character, location }) => [color, character, formatAge(location.recordedAt, now)]).join();

export function MemberPin({ member, now, isChosen, onPress }) {
  const { t } = useTranslation();
  const { location, nickname } = member;
  const shades = useTheme().memberShades(member.color);
  const label = t(isStale(location, now) ? 'map.staleMemberLabel' : 'map.memberLabel', {
    nickname,
    age: formatAge(location.recordedAt, now),
  });
  return (
    <MapMarker
      testID="member-pin"
      place={useGlide(location)}
      label={label}
      look={lookOf([member], now)}
      layer={isChosen ? LAYER.chosen : LAYER.member}
      onPress={onPress}
    >
      <Stack>
        <Tag $edge={shades.edge} style={{ marginBottom: 3 }}>
          <TagText color={shades.ink}>{nickname}</TagText>
          <Age location={location} now={now} />
        </Tag>
        <Face member={member} now={now} size={50} />
        <Tip $color={shades.fill} />
      </Stack>
    </MapMarker>
  );
}

/** Members who stand too close to tell apart: a few faces, a stripe for every one, and the age of the oldest news. */
export function ClusterPin({ place, members, now, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const names = members.map(({ nickname }) => nickname).join(', ');
  const faces = members.length > MOST_FACES ? members.slice(0, MOST_FACES - 1) : members;
  const oldest = members.map(({ location }) => location).reduce((a, b) => (a.recordedAt < b.recordedAt ? a : b));
  const { card, track } = theme.color;
  const plate = {
    gap: 4,
    padding: 5,
    borderRadius: corner.large,
    borderWidth: 1.5,
    borderColor: track,
    backgroundColor: card,
    boxShadow: shadowIn(theme),
  };

  return (
    <MapMarker
      testID="cluster-pin"
      place={useGlide(place)}
      label={t('map.clusterLabel', { names })}
      look={lookOf(members, now)}
      layer={LAYER.member}
      onPress={onPress}
    >
      <Stack>
        <Tag style={{ marginBottom: 3 }}>
          <TagText>{names}</TagText>
          <Age location={oldest} now={now} />
        </Tag>
        <View style={plate}>
          <View style={{ flexDirection: 'row', alignItems: 'center' }}>
            {faces.map((member, index) => (
              <Face key={member.id} member={member} now={now} size={40} style={index > 0 && { marginLeft: -8 }} />
            ))}
            {faces.length < members.length && (
              <View style={{ paddingHorizontal: 6 }}>
                <TagText keepsWhole>{t('map.more', { count: members.length - faces.length })}</TagText>
              </View>
            )}
          </View>
          <Stripes style={{ marginHorizontal: 12 }}>
            {members.map((member) => (
              <Stripe key={member.id} $color={member.color} />
            ))}
          </Stripes>
        </View>
        <Tip $color={track} style={{ marginTop: -1 }} />
      </Stack>
    </MapMarker>
  );
}
