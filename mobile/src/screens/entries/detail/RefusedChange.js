import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { askToConfirm } from '../../../components/feedback/confirm';
import { Column } from '../../../components/layout/Layout';
import { showFailure } from '../../../components/feedback/toast';
import { discardEntryChanges, retryEntry } from '../../../sync/entries/actions';
import { DELETE, TICK } from '../../../sync/entries/kinds';

const TITLES = { [TICK]: 'entries.sync.tickFailed', [DELETE]: 'entries.sync.deleteFailed' };

/** Why the server refused a change, with the choice to send it again or give it up. */
export function RefusedChange({ entry }) {
  const { t } = useTranslation();

  async function discard() {
    const isSure = await askToConfirm({
      title: t('entries.sync.discardTitle'),
      message: t('entries.sync.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      danger: true,
    });
    if (isSure) await discardEntryChanges(entry.id).catch(showFailure);
  }

  return (
    <Column $gap={0}>
      <Banner
        tone="danger"
        title={t(TITLES[entry.refusal.kind] ?? 'entries.sync.failedTitle')}
        message={entry.refusal.message}
        actionLabel={t('common.retry')}
        onAction={() => retryEntry(entry.id).catch(showFailure)}
      />
      <Button kind="link" label={t('entries.sync.discard')} onPress={discard} />
    </Column>
  );
}
