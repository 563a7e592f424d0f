import { metresBetween } from '@family/rules/location/geo';
import { isStay } from '@family/rules/location/route';
import { useTranslation } from 'react-i18next';
import { usePositionName } from '../../../api/places';
import { useSpots } from '../../../api/spots';
import { Tag, TagText } from '../../../components/map/pins/parts';

/**
 * The `name` of a step that is a stay, such as "Near High Street", and `addTo(label)` for screen readers. A stay in a
 * spot has none, as the spot's own name is on the map.
 */
export function useStayName({ lat, lng, errorM, at, until }) {
  const { t } = useTranslation();
  const { spots } = useSpots();
  const needsName = isStay({ at, until }) && !spots.some((spot) => metresBetween(spot, { lat, lng }) <= spot.radiusM);
  const nearby = usePositionName(needsName ? { lat, lng, accuracyM: errorM } : null);
  const name = nearby ? t('map.near', { town: nearby }) : null;
  return { name, addTo: (label) => (name ? t('places.stayLabel', { label, place: name }) : label) };
}

export function StayName({ name }) {
  if (!name) return null;
  return (
    <Tag style={{ marginBottom: 2 }}>
      <TagText>{name}</TagText>
    </Tag>
  );
}
