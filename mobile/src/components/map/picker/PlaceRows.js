import { metresBetween } from '@family/rules/location/geo';
import { useTranslation } from 'react-i18next';
import { useTextScale } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { joinFacts } from '../../../utils/joinFacts';
import { ListRow } from '../../layout/ListRow';
import { RowGroup } from '../../layout/RowGroup';

const ICONS = {
  spot: 'flag',
  recent: 'time',
  town: 'business',
  district: 'business',
  school: 'school',
  college: 'school',
  nursery: 'happy',
  station: 'train',
  stop: 'bus',
  hospital: 'medkit',
  doctor: 'medkit',
  pharmacy: 'medkit',
  park: 'leaf',
  nature: 'leaf',
  pool: 'water',
  sports: 'football',
  library: 'book',
  food: 'restaurant',
  shop: 'bag-handle',
  supermarket: 'cart',
  street: 'trail-sign',
  address: 'home',
};

function PlaceRow({ place, kind = place.kind, here, onPress }) {
  const { t } = useTranslation();
  const kindName = place.kind && t(`places.kinds.${place.kind}`, '');
  const distance = here && formatDistance(metresBetween(here, place));
  // Beside large text, the distance would leave no room for the name.
  const isCramped = useTextScale() > 1;
  return (
    <ListRow
      icon={ICONS[kind] ?? 'location'}
      tone={kind === 'spot' ? 'accent' : 'neutral'}
      title={place.name}
      detail={joinFacts(isCramped && distance, place.otherName, kindName, place.street, place.town ?? place.area)}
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
