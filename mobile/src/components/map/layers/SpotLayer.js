import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { withAlpha } from '../../../theme';
import { Icon } from '../../content/Icon';
import { MapCircle, MapMarker } from '../engine';
import { layOutSpotNames } from '../layout';
import { LAYER, useMapView } from '../mapView';
import { Tag, TagText, Upright } from '../pins/parts';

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

export const SpotCircles = memo(function SpotCircles({ spots, faint }) {
  return spots.map((spot) => <SpotCircle key={spot.id} spot={spot} faint={faint} testID="spot-circle" />);
});

const SpotName = memo(function SpotName({ spot, isAbove, lat, lng, onPress }) {
  const { t } = useTranslation();
  const { accent } = useTheme().tones;
  return (
    <MapMarker
      place={{ lat, lng }}
      anchorY={isAbove ? 1 : 0}
      layer={LAYER.spot}
      label={t('map.spotLabel', { name: spot.name })}
      onPress={onPress && (() => onPress(spot))}
    >
      <Upright style={{ paddingBottom: 3 }}>
        <Tag $ground={accent.wash} $edge={accent.edge}>
          <Icon name="flag" size={11} tone="accent" />
          <TagText tone="accent">{spot.name}</TagText>
        </Tag>
      </Upright>
    </MapMarker>
  );
});

/** Names as `layOutSpotNames` gives them. */
export const SpotNames = ({ names, onPress }) =>
  names.map(({ boxes, ...name }) => <SpotName key={name.spot.id} {...name} onPress={onPress} />);

/** The family's spots as bearings, on a map that is about some other place. */
export function FaintSpots({ spots }) {
  return (
    <>
      <SpotCircles spots={spots} faint />
      <SpotNames names={layOutSpotNames(spots, useMapView().zoom)} />
    </>
  );
}
