import { metresBetween } from '@family/rules/location/geo';
import { isStale, isUsable } from '@family/rules/location/position';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api/status';
import { Button } from '../../../components/controls/Button';
import { PlacePreview } from '../../../components/map/PlacePreview';
import { showFailure } from '../../../components/feedback/toast';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { findMyPosition } from '../../../device/whereAmI';
import { useSession } from '../../../stores/session';
import { formatDistance } from '../../../utils/distance';

/** The distance comes from the position that the member shares, or else from one taken on request and not shared. */
export function Place({ place, color, now }) {
  const { t } = useTranslation();
  const shared = useMember(useSession((session) => session.userId))?.location;
  const fix = useMutation({ mutationFn: findMyPosition, onError: showFailure, networkMode: 'always' });
  const position = shared && isUsable(shared) && !isStale(shared, now) ? shared : fix.data;

  return (
    <RowGroup title={t('entries.detail.place')}>
      <PlacePreview place={place} color={color} style={{ borderRadius: 0, borderWidth: 0 }} />
      <ListRow
        icon="location"
        color={color}
        title={place.name}
        detail={position && t('entries.detail.distance', { distance: formatDistance(metresBetween(position, place)) })}
      />
      {!position && (
        <Button kind="link" label={t('entries.detail.measure')} busy={fix.isPending} onPress={() => fix.mutate()} />
      )}
    </RowGroup>
  );
}
