import { TIERS } from '@family/rules/billing/tiers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSpots } from '../../../api/spots';
import { Banner } from '../../../components/feedback/Banner';

/** The words for a limit. `reason` is "full", "over" (after a downgrade) or "readOnly" (one such spot). */
export function useLimitWords(reason) {
  const { t } = useTranslation();
  const { limit } = useSpots();
  const most = TIERS.regular.spotLimit;
  const canUpgrade = limit < most;
  const key = `spots.limit.${canUpgrade ? reason : 'highest'}`;
  return {
    canUpgrade,
    title: t(`${key}.title`, { limit }),
    message: t(`${key}.message`, { limit, most }),
    upgrade: t('spots.limit.upgrade'),
  };
}

export function LimitBanner({ reason }) {
  const navigation = useNavigation();
  const { canUpgrade, title, message, upgrade } = useLimitWords(reason);
  return (
    <Banner
      tone={reason === 'full' ? 'accent' : 'caution'}
      icon={reason === 'full' ? 'sparkles' : 'lock-closed'}
      title={title}
      message={message}
      actionLabel={canUpgrade && upgrade}
      onAction={() => navigation.navigate('Plan')}
    />
  );
}
