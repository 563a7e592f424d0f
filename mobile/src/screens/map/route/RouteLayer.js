import { isStay } from '@family/rules/location/route';
import identity from 'lodash/identity';
import { useTheme } from 'styled-components/native';
import { isWithin } from '../../../components/map/camera';
import { clusterAt } from '../../../components/map/clusters';
import { boxAt, declutter } from '../../../components/map/declutter';
import { MapLine } from '../../../components/map/engine';
import { SpotCircles, SpotNames } from '../../../components/map/layers/SpotLayer';
import { layOutSpotNames } from '../../../components/map/layout';
import { useMapView } from '../../../components/map/mapView';
import { linesDuring, stampsDuring } from './routeDrawing';
import { RouteEnd, RouteHead, Stamp } from './RoutePins';

const MOST_STAMPS = 20;
const LINE_WIDTH = 4;

const END_SIZE = { width: 110, height: 76, top: -76 };
const stampSize = (stamp) =>
  isStay(stamp) ? { width: 140, height: 70, top: -62 } : { width: 80, height: 48, top: -42 };

function Lines({ lines, membersById }) {
  const { memberShades, isDark } = useTheme();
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
    </>
  );
}

function Times({ stamps, groups, spotNames, membersById }) {
  const { zoom, bounds } = useMapView();
  const fitting = declutter(
    stamps.filter((stamp) => isWithin(bounds, stamp)),
    (stamp) => boxAt(stamp, zoom, stampSize(stamp)),
    { avoiding: [...groups, ...spotNames].flatMap(({ boxes }) => boxes), most: MOST_STAMPS },
  );
  return (
    <>
      {fitting.map(({ memberId, rank, ...stamp }) => (
        <Stamp key={`${memberId} ${stamp.until}`} member={membersById[memberId]} {...stamp} />
      ))}
      {groups.map(({ items, ...place }) => (
        <RouteEnd key={items[0].memberId} place={place} steps={items} membersById={membersById} />
      ))}
    </>
  );
}

/**
 * Prepared routes during a span, in their members' colours, with as many timestamps as fit. While the span
 * `isChanging` only a face follows each line, since a marker is cheap to move and slow to make or repaint.
 */
export function RouteLayer({ routes, span, ends, spots, isChanging, membersById }) {
  const { zoom } = useMapView();
  const withBox = (group) => ({ ...group, boxes: [boxAt(group, zoom, END_SIZE)] });
  const groups = isChanging ? [] : clusterAt(ends, zoom, identity).map(withBox);
  const spotNames = layOutSpotNames(spots, zoom, groups);
  return (
    <>
      <SpotCircles spots={spots} faint />
      <Lines lines={linesDuring(routes, span)} membersById={membersById} />
      <SpotNames names={spotNames} />
      {isChanging ? (
        ends.map((end) => <RouteHead key={end.memberId} place={end} member={membersById[end.memberId]} />)
      ) : (
        <Times stamps={stampsDuring(routes, span)} {...{ groups, spotNames, membersById }} />
      )}
    </>
  );
}
