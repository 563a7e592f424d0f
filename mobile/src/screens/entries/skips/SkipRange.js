import { dayRangeSchema } from '@family/rules/entries/entrySchemas';
import { addDays, daysBetween } from '@family/rules/time/days';
import { yupResolver } from '@hookform/resolvers/yup';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../../api/status';
import { Txt } from '../../../components/content/Txt';
import { Button } from '../../../components/controls/Button';
import { Pill } from '../../../components/controls/Pill';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { assigneesOf } from '../../../components/entries/assignees';
import { showToast } from '../../../components/feedback/toast';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormFailure } from '../../../components/forms/FormFailure';
import { Inline } from '../../../components/layout/Layout';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Screen } from '../../../components/layout/Screen';
import { useCalendar, useEntriesById } from '../../../hooks/useEntries';
import { serverNow } from '../../../sync/clock';
import { skipRange } from '../../../sync/entries/actions';
import { submitting } from '../../../utils/formErrors';
import { dayOf, localTime } from '../../../utils/time';
import { dayOrToday } from '../editor/draft';
import { affectedBy } from './affected';

const resolver = yupResolver(dayRangeSchema);

const Choices = ({ label, options, value, onChange }) => (
  <Inline $wrap role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Pill
        key={option.label}
        role="radio"
        label={option.label}
        color={option.color}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Inline>
);

/** Skips or restores a holiday, in one entry or in all of a member's. */
export function SkipRange({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const [members, entries] = [useMembers(), useEntriesById()];
  const entry = entries.get(params.entryId);
  const firstDay = dayOrToday(params.date, serverNow());
  const form = useForm({ resolver, defaultValues: { from: firstDay, to: addDays(firstDay, 6) } });
  const { from, to } = useWatch({ control: form.control });
  const [isSkipped, setSkipped] = useState(true);
  const [memberId, setMemberId] = useState(params.memberId);
  const [choices, setChoices] = useState({});

  const isSound = dayRangeSchema.isValidSync({ from, to });
  const occurrences = useCalendar(from, isSound ? to : from);
  const range = { from, to, isSkipped, memberId };
  const wanted = occurrences.filter(({ entryId }) => isSound && (memberId || entryId === params.entryId));
  const affected = affectedBy(range, wanted, entries);
  const chosen = affected.filter((it) => choices[it.entry.id] ?? it.isUsual);
  const [verb, count] = [isSkipped ? 'skip' : 'restore', sumBy(chosen, 'count')];

  const submit = submitting(form, async () => {
    for (const it of chosen) await skipRange(it.entry.id, range);
    showToast({ tone: 'good', title: t(`entries.skips.${verb}.done`, { count }) });
    navigation.goBack();
  });

  function setDay(name, day) {
    // Moving the first day keeps the holiday's length.
    if (name === 'from' && isSound) form.setValue('to', addDays(day, daysBetween(from, to)));
    form.setValue(name, day);
    form.trigger();
  }

  const whose = (entry ? assigneesOf(entry, members) : members).map(({ id, nickname, color }) => ({
    value: id,
    color,
    label: t('entries.skips.allOf', { name: nickname }),
  }));
  const footer = (
    <>
      <FormFailure control={form.control} />
      <Button
        label={t(`entries.skips.${verb}.action`, { count })}
        disabled={count === 0}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={t('entries.skips.title')} footer={footer}>
      <Choices
        label={t('entries.skips.what')}
        options={entry ? [{ value: undefined, label: entry.title }, ...whose] : whose}
        value={memberId}
        onChange={setMemberId}
      />
      {Object.entries({ from, to }).map(([name, day]) => (
        <DateTimeField
          key={name}
          dateOnly
          label={t(`entries.skips.${name}`)}
          value={localTime(day).toMillis()}
          error={form.formState.errors[name]?.message}
          onChange={(moment) => setDay(name, dayOf(moment))}
        />
      ))}
      <Choices
        label={t('entries.skips.how')}
        options={[true, false].map((value) => ({
          value,
          label: t(`entries.skips.${value ? 'skip' : 'restore'}.name`),
        }))}
        value={isSkipped}
        onChange={setSkipped}
      />
      {affected.length === 0 ? (
        <Txt tone="soft">{t(`entries.skips.${verb}.nothing`)}</Txt>
      ) : (
        <RowGroup note={memberId && isSkipped && t('entries.skips.shared')}>
          {affected.map((it) => (
            <SwitchRow
              key={it.entry.id}
              icon={it.entry.type === 'todo' ? 'checkbox-outline' : 'calendar-outline'}
              color={members.find(({ id }) => id === (memberId ?? it.entry.assigneeIds[0]))?.color}
              title={it.entry.title}
              detail={t('entries.skips.dates', { count: it.count })}
              value={chosen.includes(it)}
              onValueChange={(isChosen) => setChoices({ ...choices, [it.entry.id]: isChosen })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
