import { metresBetween } from '@family/rules/geo';
import { formatDistance } from '../../../utils/distance';
import { ListRow } from '../../ListRow';
import { RowGroup } from '../../RowGroup';

const ICONS = {
  spot: 'flag',
  recent: 'time',
  town: 'business',
  school: 'school',
  station: 'train',
  hospital: 'medkit',
  park: 'leaf',
};

/** Places to choose from, each with its distance from `here` if that is known. */
export function PlaceRows({ places, kind, here, onPick, ...group }) {
  if (places.length === 0) return null;
  return (
    <RowGroup {...group}>
      {places.map((place, index) => (
        <ListRow
          key={`${index} ${place.name}`}
          icon={ICONS[kind ?? place.kind] ?? 'location'}
          tone={(kind ?? place.kind) === 'spot' ? 'accent' : 'neutral'}
          title={place.name}
          detail={place.area}
          value={here && formatDistance(metresBetween(here, place))}
          trailing={null}
          onPress={() => onPick(place)}
        />
      ))}
    </RowGroup>
  );
}
