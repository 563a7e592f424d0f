import { useTranslation } from 'react-i18next';
import { confirmThen } from '../../components/feedback/confirm';
import { IconLine } from '../../components/content/IconLine';
import { Inline } from '../../components/layout/Layout';
import { showFailure } from '../../components/feedback/toast';
import { Pill } from '../../components/controls/Pill';
import { useConnection } from '../../stores/connection';
import { discardOperation, retryOperation } from '../../sync/queue';

export function DeleteUnsent({ id }) {
  const { t } = useTranslation();
  const question = {
    title: t('messages.remove.title'),
    confirmLabel: t('common.delete'),
    sentences: [t('messages.remove.message')],
  };
  const askToDelete = () => confirmThen(question, () => discardOperation(id));
  return <Pill icon="trash-outline" label={t('common.delete')} onPress={askToDelete} />;
}

/** Says that a queued message is on its way or, if the server refused it, why, with what can be done. */
export function UnsentMark({ operation: { id, status, error } }) {
  const { t } = useTranslation();
  const isOffline = useConnection((connection) => connection.offline);
  if (status !== 'failed') {
    return <IconLine icon="time-outline">{t(`messages.state.${isOffline ? 'waiting' : 'sending'}`)}</IconLine>;
  }

  return (
    <>
      <IconLine icon="alert-circle" tone="danger">
        {t('messages.state.failed', { reason: error.message })}
      </IconLine>
      <Inline $wrap>
        <Pill icon="refresh" label={t('common.retry')} onPress={() => retryOperation(id).catch(showFailure)} />
        <DeleteUnsent id={id} />
      </Inline>
    </>
  );
}
