import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { DeleteUnsent } from './UnsentMark';
import { gistOf } from './wording';

/** Queued messages whose thread closed before they could be sent. */
export function StrandedMessages({ operations }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('messages.stranded')}>
      {operations.map(({ id, payload }) => (
        <ListRow
          key={id}
          icon="alert-circle"
          tone="danger"
          title={t('messages.state.notSent')}
          detail={gistOf(payload)}
          trailing={<DeleteUnsent id={id} />}
        />
      ))}
    </RowGroup>
  );
}
