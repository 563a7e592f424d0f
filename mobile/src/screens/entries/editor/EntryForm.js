import { entryFormSchema } from '@family/rules/entries/entrySchemas';
import { isSeries } from '@family/rules/entries/series';
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useMembers } from '../../../api/status';
import { Txt } from '../../../components/content/Txt';
import { Button } from '../../../components/controls/Button';
import { assigneesOf } from '../../../components/entries/assignees';
import { Banner } from '../../../components/feedback/Banner';
import { showToast } from '../../../components/feedback/toast';
import { FormFailure } from '../../../components/forms/FormFailure';
import { FormField } from '../../../components/forms/FormField';
import { Screen } from '../../../components/layout/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { t } from '../../../i18n';
import { serverNow } from '../../../sync/clock';
import { submitting } from '../../../utils/formErrors';
import { formatDay } from '../../../utils/time';
import { DeleteButton } from '../DeleteButton';
import { AssigneesField, PointsField, ReminderField, TypeField } from './ChoiceFields';
import { createSaver } from './createSaver';
import { dayOfDraft } from './draft';
import { PhotosField } from './PhotosField';
import { PlaceField } from './PlaceField';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';
import { discardUnsaved, forgetUnsaved, keepUnsaved } from './unsaved';
import { WatchField } from './WatchField';

const resolver = yupResolver(entryFormSchema);

/** A new entry for another day is not on the page that the member goes back to. */
function tellIfElsewhere(saved, opened) {
  const day = dayOfDraft(saved);
  if (!day || day === dayOfDraft(opened)) return;
  const title = t('entries.editor.addedFor', { day: formatDay(day, serverNow()) });
  showToast({ tone: 'good', title });
}

/** Edits the `opened` draft of an `entry` for the dates in its `scope`, or with no entry, makes one. */
export function EntryForm({ params, scope, opened, resumed, entry, wasDeleted }) {
  const navigation = useNavigation();
  const form = useForm({ resolver, defaultValues: resumed ?? opened });
  const { control, formState } = form;
  const draft = useWatch({ control });
  const members = useMembers();
  const [isLeaving, setLeaving] = useState(false);
  const [picking, setPicking] = useState(null);
  const hasUnsavedWork = Boolean(picking) || !isEqual(draft, opened);
  const [entryId, { date }] = [entry?.id, params];
  const save = useMemo(() => createSaver({ entryId, scope, date, opened }), [entryId, scope, date, opened]);
  const isOneDate = scope === 'date';

  function discard() {
    setLeaving(true);
    discardUnsaved(params);
  }
  const leave = useDiscardGuard(hasUnsavedWork, discard);

  useEffect(() => {
    if (isLeaving) return;
    if (hasUnsavedWork) keepUnsaved(params, { opened, values: draft, pickingSince: picking?.since });
    else forgetUnsaved(params);
  }, [isLeaving, hasUnsavedWork, params, opened, draft, picking]);

  const submit = submitting(form, async (values) => {
    // The form cannot show an assignee who has left, so a refusal on their account could not be put right by hand.
    const assigneeIds = entry?.refusal ? assigneesOf(values, members).map(({ id }) => id) : values.assigneeIds;
    await save({ ...values, assigneeIds }, entry);
    setLeaving(true);
    forgetUnsaved(params);
    if (!entry) tellIfElsewhere(values, opened);
    leave(wasDeleted ? leaveDetailToo : undefined);
  });

  /** The entry's own screen, if it is beneath, would have nothing left to show. */
  const leaveDetailToo = () => navigation.pop(navigation.getState().routes.at(-2)?.name === 'EntryDetail' ? 2 : 1);

  function leaveDeleted() {
    discard();
    leave(leaveDetailToo);
  }

  const hasFieldErrors = formState.isSubmitted && Object.keys(formState.errors).some((name) => name !== 'root');
  const footer = (
    <>
      <FormFailure control={control} />
      {hasFieldErrors && (
        <Txt variant="caption" tone="danger" align="center">
          {t('entries.editor.fixErrors')}
        </Txt>
      )}
      <Button label={t('common.save')} busy={formState.isSubmitting} disabled={Boolean(picking)} onPress={submit} />
    </>
  );
  const dates =
    entry && isSeries(entry) && t(`entries.editor.scope.${scope}`, { day: date && formatDay(date, serverNow()) });

  return (
    <FormProvider {...form}>
      <Screen
        title={t(`entries.editor.${params.entryId ? 'edit' : 'new'}.${draft.type}`)}
        subtitle={dates}
        footer={footer}
      >
        {wasDeleted && !isLeaving && <Banner message={t('entries.editor.deletedMeanwhile')} />}
        {resumed && <Banner tone="accent" message={t('entries.editor.resumed')} />}
        {entry?.refusal && (
          <Banner tone="danger" title={t('entries.sync.failedTitle')} message={entry.refusal.message} />
        )}
        {!isOneDate && <TypeField />}
        <FormField
          control={control}
          name="title"
          label={t('entries.editor.title')}
          placeholder={t(`entries.editor.example.${draft.type}`)}
          returnKeyType="done"
        />
        <AssigneesField />
        <TimeFields staysDated={isOneDate} />
        {!isOneDate && <RepeatFields />}
        <PlaceField />
        <WatchField />
        {!isOneDate && (
          <PhotosField entry={entry} isResumed={Boolean(resumed)} picking={picking} onPicking={setPicking} />
        )}
        <FormField control={control} name="note" label={t('entries.editor.note')} multiline />
        <ReminderField />
        {draft.type === 'todo' && <PointsField />}
        {entry && (
          <DeleteButton entry={entry} date={date} onRemoving={() => setLeaving(true)} onDeleted={leaveDeleted} />
        )}
      </Screen>
    </FormProvider>
  );
}
