import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Inline } from '../../../components/Layout';
import { Txt } from '../../../components/Txt';
import { localTime } from '../../../utils/time';

/** Turning the page chooses the month's first day, or today in the present month. */
export function MonthSwitcher({ day, today, onChoose }) {
  const { t } = useTranslation();
  const month = localTime(day).startOf('month');
  const turn = (months) => () => {
    const next = month.plus({ months });
    onChoose(next.hasSame(localTime(today), 'month') ? today : next.toISODate());
  };
  return (
    <Inline style={{ paddingHorizontal: 6 }}>
      <IconButton plain icon="chevron-back" label={t('entries.calendar.previousMonth')} onPress={turn(-1)} />
      <Txt variant="heading" role="heading" aria-level={2} aria-live="polite" align="center" style={{ flex: 1 }}>
        {month.toLocaleString({ month: 'long', year: 'numeric' })}
      </Txt>
      <IconButton plain icon="chevron-forward" label={t('entries.calendar.nextMonth')} onPress={turn(1)} />
    </Inline>
  );
}
