import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { space } from '../../../theme';
import { formatDay } from '../../../utils/time';
import { EntryList } from '../EntryList';

/** Rows under the headings of their days. */
export function DayList({ rows, now, isFiltered, header, footer }) {
  const { t } = useTranslation();
  const isEmpty = !rows.some(({ occurrence }) => occurrence);
  return (
    <EntryList
      rows={rows}
      now={now}
      renderHeading={({ day }) => (
        <SectionLabel style={{ paddingTop: space.medium }}>{formatDay(day, now)}</SectionLabel>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          {isEmpty && (
            <EmptyState
              icon={header ? undefined : 'calendar-outline'}
              title={t('entries.calendar.emptyTitle')}
              message={t(isFiltered ? 'entries.calendar.emptyFiltered' : 'entries.calendar.emptyMessage')}
              style={header && { paddingVertical: space.large }}
            />
          )}
          {footer}
        </>
      }
    />
  );
}
