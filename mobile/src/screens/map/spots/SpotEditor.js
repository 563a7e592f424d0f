import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSpots } from '../../../api/spots';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FormFailure } from '../../../components/forms/FormFailure';
import { IconButton } from '../../../components/controls/IconButton';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { useKeyboardOpen } from '../../../hooks/useKeyboardOpen';
import { space } from '../../../theme';
import { MyAlerts } from '../../alerts/ChoicesRow';
import { LimitBanner } from './LimitBanner';
import { SpotCard } from './SpotCard';
import { SpotFields } from './SpotFields';
import { SpotMap } from './SpotMap';
import { useSpotForm } from './useSpotForm';

function SpotForm({ spot, isGone, params }) {
  const { t } = useTranslation();
  const { spots, limit } = useSpots();
  const isTyping = useKeyboardOpen();
  const { control, values, placeError, isSaving, isDeleting, setPlace, save, remove } = useSpotForm(spot, params);
  const readOnly = Boolean(spot?.readOnly);
  const hint = t(values.lat === undefined ? 'map.tapToPlace' : 'map.tapToMove');

  return (
    <Screen
      title={t(spot ? (readOnly ? 'spots.viewTitle' : 'spots.editTitle') : 'spots.newTitle')}
      subtitle={readOnly ? undefined : hint}
      scroll={false}
      actions={spot && <IconButton icon="trash-outline" tone="danger" label={t('spots.delete')} onPress={remove} />}
      footer={
        !readOnly && (
          <>
            <FormFailure control={control} />
            <Button label={t('spots.save')} busy={isSaving} disabled={isGone} onPress={save} />
          </>
        )
      }
    >
      {/* The map gives its room to the keyboard. It stays mounted, as its search may be what is being typed in. */}
      <View style={isTyping ? { height: 0, overflow: 'hidden' } : { flex: 1 }}>
        <SpotMap spot={readOnly ? spot : values} error={placeError} readOnly={readOnly} onPlace={setPlace} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{
          gap: space.large,
          padding: space.large,
          paddingTop: readOnly ? space.large : space.xsmall,
        }}
      >
        {isGone && !isDeleting && <Banner title={t('spots.gone.title')} message={t('spots.gone.message')} />}
        {!spot && !isSaving && spots.length >= limit && <LimitBanner reason="full" />}
        {readOnly && <LimitBanner reason="readOnly" />}
        {readOnly ? <SpotCard spot={spot} /> : <SpotFields control={control} />}
        {spot && !isGone && <MyAlerts spotId={spot.id} />}
      </ScrollView>
    </Screen>
  );
}

export function SpotEditor({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const query = useSpots();
  // From iOS 26 a swipe anywhere goes back, which would take drags from the map and the slider.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  const spot = query.spots.find(({ id }) => id === params.spotId);
  // A spot that is deleted while it is open stays on screen, with a warning.
  const [lastSeen, setLastSeen] = useState(spot);
  if (spot && spot !== lastSeen) setLastSeen(spot);

  if (!params.spotId || lastSeen)
    return <SpotForm spot={lastSeen} isGone={Boolean(lastSeen && !spot)} params={params} />;
  return (
    <Screen title={t('spots.viewTitle')}>
      <QueryState query={query}>
        <EmptyState icon="flag" title={t('spots.gone.title')} message={t('spots.gone.message')} />
      </QueryState>
    </Screen>
  );
}
