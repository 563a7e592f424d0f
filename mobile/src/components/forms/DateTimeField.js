import { useTranslation } from 'react-i18next';
import { useTextScale } from '../../theme';
import { localTime } from '../../utils/time';
import { DateTimePart } from './DateTimePart';
import { FieldFrame } from './FieldFrame';
import { Inline } from '../layout/Layout';

/** A day and, unless `dateOnly`, a time of day, in the phone's zone. `value` and `min` are epoch milliseconds. */
export function DateTimeField({ label, value, onChange, dateOnly, min, error, hint, style }) {
  const { t } = useTranslation();
  const scale = useTextScale();
  const moment = localTime(value);
  const change = (parts) => onChange(moment.set(parts).startOf('minute').toMillis());
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Inline $wrap>
        <DateTimePart
          mode="date"
          label={t('entries.dateOf', { label })}
          value={moment}
          min={min === undefined ? undefined : localTime(min).startOf('day')}
          invalid={Boolean(error)}
          onPick={({ year, month, day }) => change({ year, month, day })}
          style={{ flexGrow: 4, flexShrink: 1, flexBasis: 150 * scale }}
        />
        {!dateOnly && (
          <DateTimePart
            mode="time"
            label={t('entries.timeOf', { label })}
            value={moment}
            invalid={Boolean(error)}
            onPick={({ hour, minute }) => change({ hour, minute })}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: 126 * scale }}
          />
        )}
      </Inline>
    </FieldFrame>
  );
}
