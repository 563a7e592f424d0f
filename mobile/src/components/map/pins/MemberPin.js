import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { isStale } from '@family/rules/location/position';
import { LOW_BATTERY_PCT } from '@family/rules/warnings/battery';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner, space } from '../../../theme';
import { formatAge, formatSpan, localTime } from '../../../utils/time';
import { moodOf } from '../../../utils/whereabouts';
import { Icon } from '../../content/Icon';
import { Inline } from '../../layout/Layout';
import { MemberAvatar } from '../../members/MemberAvatar';
import { MapMarker } from '../engine';
import { TAG_WIDTH } from '../layout';
import { LAYER } from '../mapView';
import { useGlide } from '../useGlide';
import { shadowIn, Stripe, Stripes, Tag, TagText, Tip, Upright } from './parts';

const MOST_FACES = 3;
const FACE_SIZE = 50;
// Room for the battery on one side, and as much on the other to keep the tip on the place.
const FACE_ROW_WIDTH = 120;

/** A stale member dozes in a broken ring. A rim of the card's colour lifts the face off the map. */
function Face({ member, now, size, style }) {
  const theme = useTheme();
  const ring = isStale(member.location, now) ? { borderStyle: 'dashed', borderWidth: 2 } : { borderWidth: 3 };
  const rim = { padding: 2, borderRadius: corner.round, backgroundColor: theme.color.pane };
  return (
    <View style={[rim, style]}>
      <MemberAvatar member={member} mood={moodOf(member, now)} size={size} style={ring} />
    </View>
  );
}

function BatteryBadge({ percent }) {
  const { t } = useTranslation();
  const isLow = percent <= LOW_BATTERY_PCT;
  return (
    <Tag style={{ position: 'absolute', right: 0, bottom: 0, gap: 2, paddingVertical: 0, paddingHorizontal: 4 }}>
      <Icon name={isLow ? 'battery-dead' : 'battery-half'} size={12} tone={isLow ? 'danger' : 'good'} />
      <TagText keepsWhole weight="medium" tone={isLow ? 'danger' : 'soft'}>
        {t('status.battery', { percent: Math.round(percent) })}
      </TagText>
    </Tag>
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

/** Who it is and how old the news is, over the `caption` if there is one. */
function Bubble({ name, ink, edge, location, caption, now }) {
  const theme = useTheme();
  const shape = {
    flexDirection: 'column',
    gap: 0,
    marginBottom: 2,
    borderRadius: corner.control,
    boxShadow: shadowIn(theme),
  };
  return (
    <Tag $edge={edge} style={shape}>
      <Inline $gap={space.xsmall} style={{ maxWidth: TAG_WIDTH.short - 2 * space.small }}>
        <TagText color={ink}>{name}</TagText>
        <Age location={location} now={now} />
      </Inline>
      {caption ? <TagText weight="medium">{caption}</TagText> : null}
    </Tag>
  );
}

const lookOf = (members, caption, now) =>
  members
    .map(({ color, character, location }) => [
      color,
      character,
      location.batteryPct,
      formatAge(location.recordedAt, now),
    ])
    .concat(caption)
    .join();

export function MemberPin({ member, caption, now, isChosen, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { location, nickname } = member;
  const shades = theme.memberShades(member.color);
  const label = t(isStale(location, now) ? 'map.staleMemberLabel' : 'map.memberLabel', {
    nickname,
    age: formatAge(location.recordedAt, now),
  });
  return (
    <MapMarker
      testID="member-pin"
      place={useGlide(location)}
      label={label}
      look={lookOf([member], caption, now)}
      layer={isChosen ? LAYER.chosen : LAYER.member}
      onPress={onPress}
    >
      <Upright>
        <Bubble name={nickname} ink={shades.ink} edge={shades.edge} {...{ location, caption, now }} />
        <View style={{ width: FACE_ROW_WIDTH, alignItems: 'center' }}>
          <Face member={member} now={now} size={FACE_SIZE} style={{ boxShadow: shadowIn(theme) }} />
          {Number.isFinite(location.batteryPct) && <BatteryBadge percent={location.batteryPct} />}
        </View>
        <Tip $color={shades.fill} style={{ marginTop: -3 }} />
      </Upright>
    </MapMarker>
  );
}

/** Members who stand too close to tell apart: a few faces, a stripe for every one, and the age of the oldest news. */
export function ClusterPin({ place, members, caption, now, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const names = members.map(({ nickname }) => nickname).join(', ');
  const faces = members.length > MOST_FACES ? members.slice(0, MOST_FACES - 1) : members;
  const oldest = members.map(({ location }) => location).reduce((a, b) => (a.recordedAt < b.recordedAt ? a : b));
  const { pane, track } = theme.color;
  const plate = {
    gap: 2,
    padding: 3,
    borderRadius: corner.large,
    borderWidth: 1.5,
    borderColor: track,
    backgroundColor: pane,
    boxShadow: shadowIn(theme),
  };

  return (
    <MapMarker
      testID="cluster-pin"
      place={useGlide(place)}
      label={t('map.clusterLabel', { names })}
      look={lookOf(members, caption, now)}
      layer={LAYER.member}
      onPress={onPress}
    >
      <Upright>
        <Bubble name={names} location={oldest} {...{ caption, now }} />
        <View style={plate}>
          <View style={{ flexDirection: 'row', alignItems: 'center' }}>
            {faces.map((member, index) => (
              <Face key={member.id} member={member} now={now} size={36} style={index > 0 && { marginLeft: -12 }} />
            ))}
            {faces.length < members.length && (
              <View style={{ paddingLeft: 2, paddingRight: 6 }}>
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
      </Upright>
    </MapMarker>
  );
}
