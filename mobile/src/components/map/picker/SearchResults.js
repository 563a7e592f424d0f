import { formatCoordinates, parseCoordinates } from '@family/rules/location/coordinates';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '../../../api/places';
import { Banner } from '../../feedback/Banner';
import { EmptyState } from '../../feedback/EmptyState';
import { Spinner } from '../../feedback/QueryState';
import { ListRow } from '../../layout/ListRow';
import { RowGroup } from '../../layout/RowGroup';
import { useFamilyArea } from '../useFamilyArea';
import { NothingFound } from './NothingFound';
import { PlaceChoices } from './PlaceChoices';
import { PlaceRows } from './PlaceRows';

const TYPING_PAUSE_MS = 150;
const LONGEST_SEARCH = 200;

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function Results({ places, hasStreets, onPick }) {
  const { t } = useTranslation();
  const { here, near } = useFamilyArea();
  // For a member who shares no position, `near` may be a spot.
  const spot = !here && near?.name ? near : null;
  const credit = t(hasStreets ? 'places.credit.searchWithStreets' : 'places.credit.search');
  const note = spot ? `${t('places.distancesFrom', { spot: spot.name })}\n${credit}` : credit;
  return <PlaceRows places={places} here={here ?? spot} onPick={onPick} note={note} />;
}

function NamedPlaces({ text, recent, onPick, onPoint }) {
  const { t } = useTranslation();
  const { near } = useFamilyArea();
  const searched = useAfterPause(text);
  const search = usePlaceSearch([...searched].slice(0, LONGEST_SEARCH).join(''), near);

  if (search.isError) {
    return (
      <>
        <Banner
          title={t('map.picker.unreachable')}
          message={search.error.message}
          actionLabel={t('common.retry')}
          onAction={() => search.refetch()}
        />
        <PlaceChoices recent={recent} onPick={onPick} onPoint={onPoint} />
      </>
    );
  }
  const { places = [], hasStreets } = search.data ?? {};
  if (places.length > 0) return <Results {...{ places, hasStreets, onPick }} />;
  const isFinal = searched === text && search.isSuccess && !search.isPlaceholderData;
  return isFinal ? <NothingFound hasStreets={hasStreets} onPickOnMap={() => onPoint(null)} /> : <Spinner />;
}

/** What typed or pasted text leads to. A named place goes to `onPick`, and bare coordinates to `onPoint`. */
export function SearchResults({ text, recent, onPick, onPoint }) {
  const { t } = useTranslation();
  const point = parseCoordinates(text);
  if (point) {
    return (
      <RowGroup>
        <ListRow
          icon="locate"
          title={t('map.picker.useCoordinates')}
          detail={formatCoordinates(point)}
          onPress={() => onPoint(point)}
        />
      </RowGroup>
    );
  }
  if (/https?:\/\//i.test(text)) {
    return <EmptyState icon="link" title={t('map.picker.bareLink')} message={t('map.picker.bareLinkHint')} />;
  }
  return <NamedPlaces text={text} recent={recent} onPick={onPick} onPoint={onPoint} />;
}
