import { isStay } from '@family/rules/route';
import identity from 'lodash/identity';
import { useTheme } from 'styled-components/native';
import { isWithin } from '../../../components/map/camera';
import { clusterAt } from '../../../components/map/clusters';
import { declutter } from '../../../components/map/declutter';
import { MapLine } from '../../../components/map/engine';
import { useMapView } from '../../../components/map/mapView';
import { RouteEnd, Stamp } from './RoutePins';

const MOST_PINS = 24;
const LINE_WIDTH = 4;

const roomFor = (pin) => (pin.items ? { width: 110, height: 90 } : { width: isStay(pin) ? 120 : 72, height: 52 });

/** Routes as `drawRoutes` gives them, in their members' colours, with as many timestamps as fit. */
export function RouteLayer({ drawing: { lines, last, stamps }, membersById }) {
  const { memberShades, isDark } = useTheme();
  const { zoom, bounds } = useMapView();
  const ends = clusterAt(last, zoom, identity);
  const inView = stamps.filter((stamp) => isWithin(bounds, stamp));
  const fitting = declutter([...ends, ...inView], zoom, roomFor, MOST_PINS).filter((pin) => !ends.includes(pin));
  const shadesOf = (memberId) => memberShades(membersById[memberId].color);

  return (
    <>
      {/* Without an outline the palest colours would vanish on the light map. */}
      {!isDark &&
        lines.map(({ key, memberId, points }) => (
          <MapLine key={key} isBeneath points={points} color={shadesOf(memberId).ink} width={LINE_WIDTH + 2} />
        ))}
      {lines.map(({ key, memberId, points }) => (
        <MapLine key={key} testID="route-line" points={points} color={shadesOf(memberId).fill} width={LINE_WIDTH} />
      ))}
      {fitting.map(({ memberId, rank, ...stamp }) => (
        <Stamp key={`${memberId} ${stamp.until}`} member={membersById[memberId]} {...stamp} />
      ))}
      {ends.map(({ items, ...place }) => (
        <RouteEnd key={items[0].memberId} place={place} steps={items} membersById={membersById} />
      ))}
    </>
  );
}
