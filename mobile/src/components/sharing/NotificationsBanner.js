import { useTranslation } from 'react-i18next';
import { IS_PHONE } from '../../device/locationAccess';
import { useSharingState } from '../../stores/sharing';
import { allowNotifications } from '../../alerts/permission';
import { Banner } from '../feedback/Banner';
import { showFailure } from '../feedback/toast';

/** Shows while the system will not display this app's alerts. */
export function NotificationsBanner() {
  const { t } = useTranslation();
  const permission = useSharingState(({ notifications }) => notifications);
  if (!permission || permission === 'granted') return null;

  const words = `alerts.off.${IS_PHONE ? 'phone' : 'browser'}`;
  const settingsLabel = IS_PHONE ? t('sharing.openSettings') : undefined;
  return (
    <Banner
      tone={IS_PHONE ? 'caution' : 'accent'}
      icon="notifications-off"
      title={t(`${words}.title`)}
      message={t(`${words}.message`)}
      actionLabel={permission === 'askable' ? t('alerts.off.allow') : settingsLabel}
      onAction={() => allowNotifications().catch(showFailure)}
    />
  );
}
