import { DAY } from '@family/rules/time/durations';
import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useSpotEvents } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { Pane } from '../../components/layout/Pane';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Layout';
import { showFailure } from '../../components/feedback/toast';
import { QueryState } from '../../components/feedback/QueryState';
import { RowGroup } from '../../components/layout/RowGroup';
import { Txt } from '../../components/content/Txt';
import { useNow } from '../../hooks/useNow';
import { dayOf, formatDay } from '../../utils/time';
import { EventRow, UnconfirmedRows } from './EventRows';
import { logRows } from './logRows';

// Few at first, so that the member's plans and badges are not far below.
const FIRST_ROWS = 8;
const MORE_ROWS = 40;

function Days({ log, member }) {
  const { t } = useTranslation();
  const now = useNow();
  const count = useMe().family?.plan.retentionDays;
  const [shown, setShown] = useState(FIRST_ROWS);
  const loaded = useMemo(() => logRows(log.data), [log.data]);
  // A log that was saved for use offline can outlast the plan's history.
  const oldestDay = count ? dayOf(now - count * DAY) : '';
  const rows = loaded.filter(({ day }) => day >= oldestDay);

  function showEarlier() {
    const wanted = Math.min(shown, rows.length) + MORE_ROWS;
    setShown(wanted);
    if (log.hasNextPage && wanted >= rows.length) log.fetchNextPage({ throwOnError: true }).catch(showFailure);
  }

  if (rows.length === 0) {
    const message = t(member.shareLocation ? 'status.log.emptyDetail' : 'status.log.hiddenDetail', {
      nickname: member.nickname,
    });
    return (
      <Pane padded={false}>
        <EmptyState icon="footsteps-outline" title={t('status.log.empty', { count })} message={message} />
      </Pane>
    );
  }

  return (
    <>
      {Object.entries(groupBy(rows.slice(0, shown), 'day')).map(([day, rowsOfDay]) => (
        <RowGroup key={day} title={formatDay(day, now)}>
          {rowsOfDay.map(({ id, event, unconfirmed }) =>
            event ? (
              <EventRow key={id} event={event} member={member} now={now} />
            ) : (
              <UnconfirmedRows key={id} events={unconfirmed} now={now} />
            ),
          )}
        </RowGroup>
      ))}
      {rows.length > shown || log.hasNextPage ? (
        <Button
          compact
          kind="quiet"
          label={t('status.log.earlier')}
          busy={log.isFetchingNextPage}
          onPress={showEarlier}
        />
      ) : (
        <Txt variant="caption" tone="soft" align="center">
          {t('status.log.kept', { count })}
        </Txt>
      )}
    </>
  );
}

export function EventLog({ member }) {
  const { t } = useTranslation();
  const log = useSpotEvents(member.id);
  return (
    <Column>
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('status.log.title')}
      </Txt>
      <QueryState query={log}>
        <Days log={log} member={member} />
      </QueryState>
    </Column>
  );
}
