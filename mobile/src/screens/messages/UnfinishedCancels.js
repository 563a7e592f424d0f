import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { showFailure } from '../../components/feedback/toast';
import { useNow } from '../../hooks/useNow';
import { useConnection } from '../../stores/connection';
import { discardOperation } from '../../sync/queue';
import { formatMomentInSentence } from '../../utils/time';

/** The server may hold a message whose reply was lost, so until it has heard the cancel, the sender is told. */
export function UnfinishedCancels({ operations }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useConnection((connection) => connection.offline);

  return operations.map(({ id, status, error, payload: { sendAt } }) => {
    if (status === 'failed') {
      return (
        <Banner
          key={id}
          tone="danger"
          title={t('messages.schedule.notCancelled')}
          message={error.message}
          actionLabel={t('common.dismiss')}
          onAction={() => discardOperation(id).catch(showFailure)}
        />
      );
    }
    if (!isOffline || !sendAt) return null;
    const message = t('messages.schedule.cancelling.message', { moment: formatMomentInSentence(sendAt, now) });
    return <Banner key={id} title={t('messages.schedule.cancelling.title')} message={message} />;
  });
}
