import { useTranslation } from 'react-i18next';
import { useSpots } from '../../../api/spots';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Fab } from '../../../components/controls/Fab';
import { Pill } from '../../../components/controls/Pill';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { LimitBanner } from './LimitBanner';
import { SpotCard } from './SpotCard';

export function Spots({ navigation }) {
  const { t } = useTranslation();
  const query = useSpots();
  const { spots, limit } = query;
  const add = () => navigation.navigate('SpotEditor');
  const counts = { used: spots.length, limit };

  const count = query.data && (
    <Pill label={t('spots.count', counts)} tone={spots.length >= limit ? 'caution' : 'accent'} />
  );

  return (
    <Screen
      title={t('spots.title')}
      actions={count}
      onRefresh={query.refetch}
      fab={spots.length > 0 && <Fab label={t('spots.add')} onPress={add} />}
    >
      <QueryState query={query}>
        {spots.length === 0 && (
          <EmptyState
            icon="flag"
            title={t('spots.empty.title')}
            message={t('spots.empty.message')}
            actionLabel={t('spots.add')}
            onAction={add}
          />
        )}
        {spots.length >= limit && <LimitBanner reason={spots.length > limit ? 'over' : 'full'} />}
        {spots.map((spot) => (
          <SpotCard key={spot.id} spot={spot} onPress={() => navigation.navigate('SpotEditor', { spotId: spot.id })} />
        ))}
      </QueryState>
    </Screen>
  );
}
