import { isStay } from '@family/rules/location/route';
import maxBy from 'lodash/maxBy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { MapMarker } from '../../../components/map/engine';
import { LAYER } from '../../../components/map/mapView';
import { Tag, TagText, Tip, Upright } from '../../../components/map/pins/parts';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { formatClock } from '../../../utils/time';
import { StayName, useStayName } from './StayName';

const MOST_FACES = 4;
const FACE_SIZE = 38;

const Dot = styled.View(({ theme, $color }) => ({
  width: 12,
  height: 12,
  marginTop: 2,
  borderRadius: 6,
  borderWidth: 3,
  borderColor: $color,
  backgroundColor: theme.color.pane,
}));

const timeOf = ({ at, until }, t) =>
  isStay({ at, until }) ? t('route.span', { from: formatClock(at), to: formatClock(until) }) : formatClock(at);

/** A time on a member's line, or the hours of a stay. */
export const Stamp = memo(function Stamp({ lat, lng, errorM, at, until, member }) {
  const { t } = useTranslation();
  const shades = useTheme().memberShades(member.color);
  const time = timeOf({ at, until }, t);
  const stay = useStayName({ lat, lng, errorM, at, until });
  return (
    <MapMarker
      testID="route-stamp"
      place={{ lat, lng }}
      label={stay.addTo(t('route.stampLabel', { names: member.nickname, time }))}
      look={`${member.color} ${stay.name}`}
      // The middle of the dot, not its foot, is on the line.
      anchorY={stay.name ? 0.9 : 0.85}
      layer={LAYER.stamp}
    >
      <Upright>
        <StayName name={stay.name} />
        <Tag $ground={shades.wash} $edge={shades.edge}>
          <TagText color={shades.ink}>{time}</TagText>
        </Tag>
        <Dot $color={shades.fill} />
      </Upright>
    </MapMarker>
  );
});

const Head = memo(function Head({ member }) {
  return <MemberAvatar member={member} size={FACE_SIZE} />;
});

/** A member's face on the moving end of their line. */
export function RouteHead({ place, member }) {
  return (
    <MapMarker testID="route-head" place={place} label={member.nickname} anchorY={0.5} layer={LAYER.member}>
      <Head member={member} />
    </MapMarker>
  );
}

/** Where routes stand at the end of the span. Most days end at home, so one pin may hold several members. */
export function RouteEnd({ place, steps, membersById }) {
  const { t } = useTranslation();
  const members = steps.map(({ memberId }) => membersById[memberId]);
  const isAlone = members.length === 1;
  const shades = useTheme().memberShades(isAlone ? members[0].color : null);
  const time = isAlone ? timeOf(steps[0], t) : formatClock(maxBy(steps, 'until').until);
  const stay = useStayName(isAlone ? steps[0] : {});
  return (
    <MapMarker
      testID="route-end"
      place={place}
      label={stay.addTo(t('route.stampLabel', { names: members.map(({ nickname }) => nickname).join(', '), time }))}
      look={`${members.map(({ color, character }) => [color, character])} ${stay.name}`}
      layer={LAYER.member}
    >
      <Upright>
        <StayName name={stay.name} />
        <Tag $ground={shades.wash} $edge={shades.edge} style={{ marginBottom: 3 }}>
          <TagText color={shades.ink}>{time}</TagText>
          {members.length > MOST_FACES && <TagText>{t('map.more', { count: members.length - MOST_FACES })}</TagText>}
        </Tag>
        <View style={{ flexDirection: 'row' }}>
          {members.slice(0, MOST_FACES).map((member, index) => (
            <MemberAvatar key={member.id} member={member} size={FACE_SIZE} style={index > 0 && { marginLeft: -14 }} />
          ))}
        </View>
        <Tip $color={shades.fill} />
      </Upright>
    </MapMarker>
  );
}
