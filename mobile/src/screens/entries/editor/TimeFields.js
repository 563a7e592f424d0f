import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { serverNow } from '../../../sync/clock';
import { dayOf, localTime } from '../../../utils/time';
import { toTime, usualTimes, withAllDay, withStart } from './draft';
import { useDraft } from './useDraft';

/** One date of a repeat `staysDated`. */
export function TimeFields({ staysDated }) {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  const lastTimed = useRef();
  const isPlan = draft.type === 'plan';
  const isDated = isPlan || draft.due !== null;

  function switchAllDay(allDay) {
    if (allDay) lastTimed.current = draft;
    change(withAllDay(draft, allDay, lastTimed.current));
  }

  function switchDue(hasDue) {
    const now = serverNow();
    change(hasDue ? usualTimes(draft, dayOf(now), now) : { start: null, end: null, due: null, allDay: false });
  }

  const field = (name, changesFor = (moment) => ({ [name]: toTime(moment, draft) })) => (
    <DateTimeField
      label={t(`entries.editor.${name}`)}
      value={localTime(draft[name] ?? draft.start ?? serverNow()).toMillis()}
      dateOnly={draft.allDay}
      error={errors[name]?.message}
      onChange={(moment) => change(changesFor(moment))}
    />
  );

  return (
    <>
      <RowGroup>
        {!isPlan && !(staysDated && isDated) && (
          <SwitchRow icon="flag-outline" title={t('entries.editor.hasDue')} value={isDated} onValueChange={switchDue} />
        )}
        {isDated && (
          <SwitchRow
            icon="sunny-outline"
            title={t('entries.editor.allDay')}
            value={draft.allDay}
            onValueChange={switchAllDay}
          />
        )}
      </RowGroup>
      {isPlan && field('start', (moment) => withStart(draft, moment))}
      {isDated && field(isPlan ? 'end' : 'due')}
    </>
  );
}
