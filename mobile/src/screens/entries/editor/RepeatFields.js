import { REPEATS, repeats } from '@family/rules/entries/recurrence';
import { addMonths, weekdayOf } from '@family/rules/time/days';
import isEqual from 'lodash/isEqual';
import isMatchWith from 'lodash/isMatchWith';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/controls/Pill';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { SCHOOL_DAYS, describeRepeat, weekdayName, weekdaysInOrder } from '../../../components/entries/repeatWording';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { LabelledInput } from '../../../components/forms/LabelledInput';
import { SelectField } from '../../../components/forms/SelectField';
import { Inline } from '../../../components/layout/Layout';
import { RowGroup } from '../../../components/layout/RowGroup';
import { serverNow } from '../../../sync/clock';
import { space } from '../../../theme';
import { dayOf, localTime } from '../../../utils/time';
import { dayOfDraft } from './draft';
import { useDraft } from './useDraft';

const simply = (repeat, repeatDays = null) => ({ repeat, repeatEvery: 1, repeatDays });

const PRESETS = {
  none: simply('none'),
  daily: simply('daily'),
  weekdays: simply('weekly', SCHOOL_DAYS),
  weekly: simply('weekly'),
  monthly: simply('monthly'),
};
const CUSTOM = 'custom';
const MONTHS_IN_A_TERM = 3;

const presetOf = (draft) =>
  repeats(draft) ? Object.keys(PRESETS).find((name) => isMatchWith(draft, PRESETS[name], isEqual)) : 'none';

/** With only its own weekday chosen, a repeat follows its start to another day. */
function WeekdaysField({ firstDay }) {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  const own = [weekdayOf(firstDay)];
  const chosen = draft.repeatDays ?? own;
  function toggle(weekday) {
    const days = xor(chosen, [weekday]).sort();
    change({ repeatDays: isEqual(days, own) ? null : days });
  }
  return (
    <FieldFrame label={t('entries.editor.weekdays')} error={errors.repeatDays?.message}>
      <Inline $wrap $gap={space.xsmall}>
        {weekdaysInOrder().map((weekday) => (
          <Pill
            key={weekday}
            label={weekdayName(weekday).slice(0, 2)}
            aria-label={weekdayName(weekday)}
            style={{ flexGrow: 1 }}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

function IntervalFields() {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  const count = Number(draft.repeatEvery) || 1;
  return (
    <FieldFrame error={errors.repeatEvery?.message}>
      <Inline style={{ alignItems: 'flex-end' }}>
        <LabelledInput
          label={t('entries.editor.every')}
          inputMode="numeric"
          selectTextOnFocus
          value={String(draft.repeatEvery)}
          onChangeText={(text) => change({ repeatEvery: /^\d+$/.test(text) ? Number(text) : text })}
          style={{ flex: 1 }}
        />
        <SelectField
          label={t('entries.editor.period')}
          options={REPEATS.slice(1).map((value) => ({ value, label: t(`entries.periods.${value}`, { count }) }))}
          value={draft.repeat}
          onChange={(repeat) => change({ repeat, repeatDays: null })}
          style={{ flex: 2 }}
        />
      </Inline>
    </FieldFrame>
  );
}

function LastDateFields({ firstDay }) {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="flag-outline"
          title={t('entries.editor.hasLastDate')}
          value={draft.repeatUntil !== null}
          onValueChange={(ends) => change({ repeatUntil: ends ? addMonths(firstDay, MONTHS_IN_A_TERM) : null })}
        />
      </RowGroup>
      {draft.repeatUntil !== null && (
        <DateTimeField
          dateOnly
          label={t('entries.editor.lastDate')}
          value={localTime(draft.repeatUntil).toMillis()}
          error={errors.repeatUntil?.message}
          onChange={(moment) => change({ repeatUntil: dayOf(moment) })}
        />
      )}
    </>
  );
}

export function RepeatFields() {
  const { t } = useTranslation();
  const { draft, errors, change } = useDraft();
  const [wantsCustom, setWantsCustom] = useState(false);
  const choice = (!wantsCustom && presetOf(draft)) || CUSTOM;
  const firstDay = dayOfDraft(draft) ?? dayOf(serverNow());
  const isSound = !errors.repeatEvery && !errors.repeatDays && !errors.repeatUntil;

  function choose(name) {
    setWantsCustom(name === CUSTOM);
    if (name !== CUSTOM) change(PRESETS[name]);
    else if (!repeats(draft)) change(PRESETS.weekly);
  }

  return (
    <>
      <SelectField
        label={t('entries.editor.repeat')}
        options={[...Object.keys(PRESETS), CUSTOM].map((value) => ({ value, label: t(`entries.repeats.${value}`) }))}
        value={choice}
        onChange={choose}
        error={errors.repeat?.message}
        hint={repeats(draft) && isSound && describeRepeat(draft, firstDay, serverNow())}
      />
      {choice === CUSTOM && <IntervalFields />}
      {choice === CUSTOM && draft.repeat === 'weekly' && <WeekdaysField firstDay={firstDay} />}
      {repeats(draft) && <LastDateFields firstDay={firstDay} />}
    </>
  );
}
