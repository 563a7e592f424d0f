import { addDays } from '@family/rules/time/days';
import { LIMITS } from '@family/rules/limits';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Column } from '../../../components/layout/Layout';
import { Txt } from '../../../components/content/Txt';
import { space } from '../../../theme';
import { formatDay } from '../../../utils/time';
import { DayList } from './DayList';
import { rowsOfDay } from './days';
import { useDays } from './useDays';

const STEP_DAYS = 45;

/** The days from `day` onwards that have anything on them. */
export function AgendaView({ day, now, memberIds }) {
  const { t } = useTranslation();
  const [length, setLength] = useState(STEP_DAYS);
  const lastDay = addDays(day, length - 1);
  const byDay = useDays(day, lastDay, memberIds);
  const rows = useMemo(
    () => [...byDay].flatMap(([each, occurrences]) => (occurrences.length > 0 ? rowsOfDay(each, occurrences) : [])),
    [byDay],
  );
  const footer = (
    <Column $gap={0} style={{ alignItems: 'center', padding: space.small }}>
      <Txt variant="caption" tone="soft">
        {t('entries.calendar.shownUntil', { day: formatDay(lastDay, now) })}
      </Txt>
      {length + STEP_DAYS <= LIMITS.calendarDays && (
        <Button kind="link" label={t('common.showMore')} onPress={() => setLength(length + STEP_DAYS)} />
      )}
    </Column>
  );
  return <DayList rows={rows} now={now} isFiltered={memberIds.length > 0} footer={footer} />;
}
