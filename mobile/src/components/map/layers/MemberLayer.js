import { isStale, USABLE_ACCURACY_M } from '@family/rules/position';
import { useTheme } from 'styled-components/native';
import { useNow } from '../../../hooks/useNow';
import { withAlpha } from '../../../theme';
import { clusterAt } from '../clusters';
import { MapCircle } from '../engine';
import { useMapView } from '../mapView';
import { ClusterPin, MemberPin } from '../pins/MemberPin';
import { useGlide } from '../useGlide';

/** Where the member may be. Unknown accuracy is drawn as the vaguest that is still of use. */
function AccuracyCircle({ member: { color, location }, now }) {
  const { fill } = useTheme().memberShades(color);
  const strength = isStale(location, now) ? 0.4 : 1;
  return (
    <MapCircle
      testID="accuracy-circle"
      place={useGlide(location)}
      radiusM={location.accuracyM ?? USABLE_ACCURACY_M}
      fill={withAlpha(fill, 0.16 * strength)}
      outline={withAlpha(fill, 0.6 * strength)}
    />
  );
}

/** Members who have a `location`. `onPress` gets the member, or all those in a cluster, as a list. */
export function MemberLayer({ members, chosenId, onPress }) {
  const now = useNow();
  const clusters = clusterAt(members, useMapView().zoom, ({ location }) => location);
  return (
    <>
      {members.map((member) => (
        <AccuracyCircle key={member.id} member={member} now={now} />
      ))}
      {clusters.map(({ items, ...place }) => {
        const [{ id }] = items;
        const press = () => onPress(items);
        return items.length === 1 ? (
          <MemberPin key={id} member={items[0]} now={now} isChosen={id === chosenId} onPress={press} />
        ) : (
          <ClusterPin key={id} place={place} members={items} now={now} onPress={press} />
        );
      })}
    </>
  );
}
