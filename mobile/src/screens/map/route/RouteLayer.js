import { isStay } from '@family/rules/route';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { isWithin } from '../../../components/map/camera';
import { declutter } from '../../../components/map/declutter';
import { MapLine, MapMarker } from '../../../components/map/engine';
import { LAYER, useMapView } from '../../../components/map/mapView';
import { Stack, Tag, TagText, Tip } from '../../../components/map/pins/parts';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { formatClock } from '../../../utils/time';

const MOST_STAMPS = 24;
const LINE_WIDTH = 4;

const Dot = styled.View(({ theme, $color }) => ({
  width: 12,
  height: 12,
  marginTop: 2,
  borderRadius: 6,
  borderWidth: 3,
  borderColor: $color,
  backgroundColor: theme.color.card,
}));

/** A time on the line, or the length of a stay. The last one of each member has their character. */
const Stamp = memo(function Stamp({ lat, lng, at, until, member, isLast }) {
  const { t } = useTranslation();
  const shades = useTheme().memberShades(member.color);
  const clocks = { from: formatClock(at), to: formatClock(until) };
  const time = isStay({ at, until }) ? t('route.span', clocks) : clocks.from;
  return (
    <MapMarker
      testID="route-stamp"
      place={{ lat, lng }}
      label={t('route.stampLabel', { nickname: member.nickname, time })}
      look={`${member.color} ${member.character}`}
      // The middle of the dot, not its foot, is on the line.
      anchorY={isLast ? 1 : 0.85}
      layer={isLast ? LAYER.member : LAYER.stamp}
    >
      <Stack>
        <Tag $ground={shades.wash} $edge={shades.edge} style={isLast && { marginBottom: 3 }}>
          <TagText color={shades.ink}>{time}</TagText>
        </Tag>
        {isLast && <MemberAvatar member={member} size={38} />}
        {isLast ? <Tip $color={shades.fill} /> : <Dot $color={shades.fill} />}
      </Stack>
    </MapMarker>
  );
});

const roomFor = (stamp) => ({ width: isStay(stamp) ? 130 : 84, height: stamp.isLast ? 100 : 56 });

/** Routes as `drawRoutes` gives them, in their members' colours, with as many timestamps as fit. */
export function RouteLayer({ drawing: { lines, last, stamps }, membersById }) {
  const { memberShades, isDark } = useTheme();
  const { zoom, bounds } = useMapView();
  const ends = last.map((step) => ({ ...step, isLast: true }));
  const inView = stamps.filter((stamp) => isWithin(bounds, stamp));
  const fitting = declutter([...ends, ...inView], zoom, roomFor, MOST_STAMPS).filter(({ isLast }) => !isLast);
  // The palest colours would vanish as a thin line on the light map.
  const lineColor = (memberId) => memberShades(membersById[memberId].color)[isDark ? 'fill' : 'ink'];

  return (
    <>
      {lines.map(({ key, memberId, points }) => (
        <MapLine key={key} testID="route-line" points={points} color={lineColor(memberId)} width={LINE_WIDTH} />
      ))}
      {[...ends, ...fitting].map(({ memberId, rank, ...stamp }) => (
        <Stamp key={`${memberId} ${stamp.isLast ? 'last' : stamp.until}`} member={membersById[memberId]} {...stamp} />
      ))}
    </>
  );
}
