import { metresBetween } from '@family/rules/location/geo';
import { useTextScale } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { joinFacts } from '../../../utils/joinFacts';
import { ListRow } from '../../layout/ListRow';
import { RowGroup } from '../../layout/RowGroup';

const ICONS = {
  spot: 'flag',
  recent: 'time',
  town: 'business',
  school: 'school',
  station: 'train',
  hospital: 'medkit',
  park: 'leaf',
};

function PlaceRow({ place, kind = place.kind, here, onPress }) {
  const distance = here && formatDistance(metresBetween(here, place));
  // Beside large text, the distance would leave no room for the name.
  const isCramped = useTextScale() > 1;
  return (
    <ListRow
      icon={ICONS[kind] ?? 'location'}
      tone={kind === 'spot' ? 'accent' : 'neutral'}
      title={place.name}
      detail={joinFacts(isCramped && distance, place.otherName, place.area)}
      value={isCramped ? undefined : distance}
      trailing={null}
      onPress={onPress}
    />
  );
}

/** Places to choose from, each with its distance from `here` if that is known. */
export function PlaceRows({ places, kind, here, onPick, ...group }) {
  if (places.length === 0) return null;
  return (
    <RowGroup {...group}>
      {places.map((place, index) => (
        <PlaceRow key={`${index} ${place.name}`} place={place} kind={kind} here={here} onPress={() => onPick(place)} />
      ))}
    </RowGroup>
  );
}
