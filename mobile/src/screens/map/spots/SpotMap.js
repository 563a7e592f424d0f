import { formatCoordinates } from '@family/rules/location/coordinates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpots } from '../../../api/spots';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Inline } from '../../../components/layout/Layout';
import { FaintSpots, SpotCircle } from '../../../components/map/layers/SpotLayer';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { PlacePicker } from '../../../components/map/PlacePicker';
import { PlacePin } from '../../../components/map/pins/PlacePin';
import { useFamilyArea } from '../../../components/map/useFamilyArea';
import { useWhereAmI } from '../../../components/map/useWhereAmI';
import { Txt } from '../../../components/content/Txt';
import { space, useTextScale } from '../../../theme';

const LARGEST_LABEL_SCALE = 1.3;

/** With large text, labels would take the map's room. */
function PlaceAction({ busy, ...action }) {
  if (useTextScale() > LARGEST_LABEL_SCALE) return <IconButton {...action} disabled={busy} style={{ flex: 1 }} />;
  return <Button compact kind="quiet" busy={busy} style={{ flex: 1 }} {...action} />;
}

/** A spot's place and circle, with the three ways to set it: tap, search, or "where I am". */
export function SpotMap({ spot, error, readOnly, onPlace }) {
  const { t } = useTranslation();
  const { spots } = useSpots();
  const area = useFamilyArea();
  const [isSearching, setSearching] = useState(false);
  const [jumps, setJumps] = useState(0);
  const isPlaced = spot.lat !== undefined;

  function jumpTo(place) {
    onPlace(place);
    setJumps((count) => count + 1);
  }
  const whereAmI = useWhereAmI(jumpTo);
  function tap(point) {
    whereAmI.dismissFailure();
    onPlace(point);
  }
  const hint = t(isPlaced ? 'map.tapToMove' : 'map.tapToPlace');
  const trouble = whereAmI.failure ?? error;

  return (
    <>
      <MapCanvas
        label={readOnly ? t('map.previewOf', { name: spot.name }) : hint}
        places={isPlaced ? [spot] : area.places}
        focusKey={`${isPlaced} ${jumps}`}
        onPress={readOnly ? undefined : tap}
        style={{ flex: 1 }}
      >
        <FaintSpots spots={spots.filter(({ id }) => id !== spot.id)} />
        {isPlaced && <SpotCircle spot={spot} testID="edited-circle" />}
        {isPlaced && <PlacePin place={spot} label={formatCoordinates(spot)} />}
      </MapCanvas>
      {!readOnly && (
        <View style={{ gap: 6, paddingHorizontal: space.large, paddingVertical: space.small }}>
          <Inline>
            <PlaceAction icon="search" label={t('spots.search')} onPress={() => setSearching(true)} />
            <PlaceAction icon="navigate" label={t('map.whereAmI')} busy={whereAmI.isFinding} onPress={whereAmI.find} />
          </Inline>
          {trouble ? (
            <Txt variant="caption" tone="danger" role="alert">
              {trouble}
            </Txt>
          ) : null}
        </View>
      )}
      <PlacePicker searchOnly visible={isSearching} onPick={jumpTo} onClose={() => setSearching(false)} />
    </>
  );
}
