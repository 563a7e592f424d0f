import { formatCoordinates } from '@family/rules/location/coordinates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePositionName } from '../../../api/places';
import { useSpots } from '../../../api/spots';
import { space } from '../../../theme';
import { Button } from '../../controls/Button';
import { LabelledInput } from '../../forms/LabelledInput';
import { Screen } from '../../layout/Screen';
import { FaintSpots } from '../layers/SpotLayer';
import { MapCanvas } from '../MapCanvas';
import { PlacePin } from '../pins/PlacePin';
import { useFamilyArea } from '../useFamilyArea';

const LONGEST_NAME = 80;

/** Puts a pin on the map and names it. It starts at `start`, if that is given. */
export function PointPicker({ start, onPick, onBack }) {
  const { t } = useTranslation();
  const { spots } = useSpots();
  const area = useFamilyArea();
  const [opening] = useState(start ? [start] : area.places);
  const [point, setPoint] = useState(start);
  const [name, setName] = useState('');
  const nearby = usePositionName(point && { ...point, accuracyM: 0 });
  const defaultName =
    point && (nearby ? t('map.near', { town: nearby }).slice(0, LONGEST_NAME) : formatCoordinates(point));
  const pick = () => point && onPick({ ...point, name: name.trim() || defaultName });

  const footer = (
    <>
      <LabelledInput
        label={t('map.picker.name')}
        placeholder={defaultName ?? ''}
        value={name}
        maxLength={LONGEST_NAME}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={pick}
      />
      <Button label={t('map.picker.usePlace')} disabled={!point} style={{ marginTop: space.small }} onPress={pick} />
    </>
  );
  const subtitle = t(point ? 'map.tapToMove' : 'map.tapToPlace');

  return (
    <Screen title={t('map.picker.onMap')} subtitle={subtitle} onBack={onBack} scroll={false} footer={footer}>
      <MapCanvas label={subtitle} places={opening} maxZoom={16} onPress={setPoint} style={{ flex: 1 }}>
        <FaintSpots spots={spots} />
        {point && <PlacePin place={point} icon="location" label={formatCoordinates(point)} />}
      </MapCanvas>
    </Screen>
  );
}
