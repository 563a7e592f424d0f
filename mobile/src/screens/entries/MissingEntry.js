import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { useEntriesQuery } from '../../hooks/useEntries';

/** Stands in for an entry that is still loading, or that a link or an alert has outlived. */
export function MissingEntry() {
  const { t } = useTranslation();
  return (
    <Screen title={t('entries.detail.header')}>
      <QueryState query={useEntriesQuery()}>
        <EmptyState
          icon="calendar-outline"
          title={t('entries.detail.goneTitle')}
          message={t('entries.detail.goneMessage')}
        />
      </QueryState>
    </Screen>
  );
}
