import { isStale, USABLE_ACCURACY_M } from '@family/rules/location/position';
import { useTheme } from 'styled-components/native';
import { withAlpha } from '../../../theme';
import { MapCircle } from '../engine';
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

/** Pins as `layOutMembers` gives them. `onPress` gets the member, or all those in a cluster, as a list. */
export function MemberLayer({ pins, now, chosenId, onPress }) {
  return (
    <>
      {pins.flatMap(({ items }) => items.map((member) => <AccuracyCircle key={member.id} member={member} now={now} />))}
      {pins.map(({ items, lat, lng, caption }) => {
        const [{ id }] = items;
        const shared = { caption, now, onPress: () => onPress(items) };
        return items.length === 1 ? (
          <MemberPin key={id} member={items[0]} isChosen={id === chosenId} {...shared} />
        ) : (
          <ClusterPin key={id} place={{ lat, lng }} members={items} {...shared} />
        );
      })}
    </>
  );
}
