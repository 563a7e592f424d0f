import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSpots } from '../../../api/spots';
import { Banner } from '../../feedback/Banner';
import { ListRow } from '../../layout/ListRow';
import { RowGroup } from '../../layout/RowGroup';
import { useFamilyArea } from '../useFamilyArea';
import { useWhereAmI } from '../useWhereAmI';
import { PlaceRows } from './PlaceRows';

const isSame = (a, b) => a.name === b.name && a.lat === b.lat && a.lng === b.lng;

/** What the picker offers before anything is typed. None of it needs the network. */
export function PlaceChoices({ recent, onPick, onPoint }) {
  const { t } = useTranslation();
  const { spots } = useSpots();
  const { here } = useFamilyArea();
  const whereAmI = useWhereAmI(onPoint);
  const otherRecent = recent.filter((place) => !spots.some((spot) => isSame(spot, place)));

  return (
    <>
      {whereAmI.failure && <Banner tone="danger" message={whereAmI.failure} />}
      <RowGroup>
        <ListRow
          icon="navigate"
          title={t('map.whereAmI')}
          trailing={whereAmI.isFinding ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
          onPress={whereAmI.find}
        />
        <ListRow icon="map" title={t('map.picker.onMap')} onPress={() => onPoint(null)} />
      </RowGroup>
      <PlaceRows title={t('map.picker.spots')} kind="spot" places={spots} here={here} onPick={onPick} />
      <PlaceRows title={t('map.picker.recent')} kind="recent" places={otherRecent} here={here} onPick={onPick} />
    </>
  );
}
