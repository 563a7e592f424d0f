import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readLastCheck } from '../../alerts/lastCheck';
import { useAlertChoices } from '../../api/alertChoices';
import { useTestAlert } from '../../api/notifications';
import { showFailure } from '../../components/feedback/toast';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { DEVICE_KIND } from '../../device/locationAccess';
import { useNow } from '../../hooks/useNow';
import { useConnection } from '../../stores/connection';
import { formatMomentInSentence } from '../../utils/time';

function LastCheckRow() {
  const { t } = useTranslation();
  const now = useNow();
  const isLive = useConnection((connection) => connection.isLive && !connection.offline);
  const { data: at } = useQuery({ queryKey: ['lastAlertCheck'], queryFn: readLastCheck, staleTime: 0 });
  return (
    <ListRow
      icon="pulse"
      tone={isLive ? 'good' : 'caution'}
      title={t(isLive ? 'alerts.check.live' : 'alerts.check.cutOff')}
      detail={at ? t('alerts.check.last', { time: formatMomentInSentence(at, now) }) : t('alerts.check.never')}
    />
  );
}

/** How alerts reach this device, and a way to try it. */
export function DeliveryRows() {
  const { t } = useTranslation();
  const test = useTestAlert();
  const mail = useAlertChoices().data?.mail ?? 'none';
  return (
    <RowGroup title={t('alerts.check.heading')}>
      <ListRow
        icon="paper-plane"
        title={t('alerts.check.test')}
        trailing={null}
        disabled={test.isPending}
        onPress={() => test.mutate(undefined, { onError: showFailure })}
      />
      <LastCheckRow />
      <ListRow
        icon="time"
        tone="neutral"
        title={t('alerts.delay.title', { context: DEVICE_KIND })}
        detail={t('alerts.delay.detail', { context: DEVICE_KIND })}
      />
      {mail !== 'none' && (
        <ListRow
          icon="mail"
          tone="neutral"
          title={t(`alerts.mail.${mail}.title`)}
          detail={t(`alerts.mail.${mail}.detail`)}
        />
      )}
    </RowGroup>
  );
}
