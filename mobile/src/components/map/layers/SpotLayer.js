import { offsetBy } from '@family/rules/geo';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { withAlpha } from '../../../theme';
import { Icon } from '../../Icon';
import { declutter, tagSize } from '../declutter';
import { MapCircle, MapMarker } from '../engine';
import { LAYER, useMapView } from '../mapView';
import { Stack, Tag, TagText } from '../pins/parts';

/** A spot's reach. A `faint` one is only there for bearings. */
export function SpotCircle({ spot, faint, testID }) {
  const { accent } = useTheme().tones;
  return (
    <MapCircle
      testID={testID}
      place={spot}
      radiusM={spot.radiusM}
      fill={withAlpha(accent.fill, faint ? 0.07 : 0.17)}
      outline={withAlpha(accent.ink, faint ? 0.35 : 0.85)}
      outlineWidth={1.5}
    />
  );
}

/**
 * Spots as circles. Each name hangs from the foot of its circle, clear of whoever is inside, and gives way to
 * labels at the places in `avoiding`.
 */
export function SpotLayer({ spots, avoiding = [], faint, onPress }) {
  const { t } = useTranslation();
  const { accent } = useTheme().tones;
  const { zoom } = useMapView();
  const feet = spots.map((spot) => ({ ...offsetBy(spot, spot.radiusM, 180), spot }));
  const named = declutter([...avoiding, ...feet], zoom, (label) =>
    tagSize((label.spot ?? label).name, { padding: 40 }),
  ).filter(({ spot }) => spot);

  return (
    <>
      {spots.map((spot) => (
        <SpotCircle key={spot.id} spot={spot} faint={faint} testID="spot-circle" />
      ))}
      {named.map(({ spot, ...foot }) => (
        <MapMarker
          key={spot.id}
          place={foot}
          anchorY={0}
          layer={LAYER.spot}
          label={t('map.spotLabel', { name: spot.name })}
          onPress={onPress && (() => onPress(spot))}
        >
          <Stack>
            <Tag $ground={accent.wash} $edge={accent.edge}>
              <Icon name="flag" size={11} tone="accent" />
              <TagText tone="accent">{spot.name}</TagText>
            </Tag>
          </Stack>
        </MapMarker>
      ))}
    </>
  );
}
