import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSpots } from '../../api/spots';
import { Banner } from '../../components/feedback/Banner';

/** A family with no spots gets no alerts, which are what they came for. */
export function FirstSpotBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, spots } = useSpots();
  if (!data || spots.length > 0) return null;
  return (
    <Banner
      tone="accent"
      icon="location"
      title={t('status.firstSpot.title')}
      message={t('status.firstSpot.message')}
      actionLabel={t('status.firstSpot.action')}
      onAction={() => navigation.navigate('SpotEditor')}
    />
  );
}
