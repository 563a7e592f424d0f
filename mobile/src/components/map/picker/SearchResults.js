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

function NamedPlaces({ text, recent, onPick, onPoint }) {
  const { t } = useTranslation();
  const { here, near } = useFamilyArea();
  const searched = useAfterPause(text);
  const search = usePlaceSearch([...searched].slice(0, LONGEST_SEARCH).join(''), near);

  const nothingFound = (
    <EmptyState
      icon="search"
      title={t('map.picker.nothingFound')}
      message={t('map.picker.nothingFoundHint')}
      actionLabel={t('map.picker.onMap')}
      onAction={() => onPoint(null)}
    />
  );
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
  const places = search.data?.places ?? [];
  if (places.length > 0) return <PlaceRows places={places} here={here} onPick={onPick} note={t('map.picker.credit')} />;
  return searched === text && search.isSuccess && !search.isPlaceholderData ? nothingFound : <Spinner />;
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
