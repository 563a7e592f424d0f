import { entryFormSchema } from '@family/rules/entries/entrySchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useMembers } from '../../../api/status';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { askToConfirm } from '../../../components/feedback/confirm';
import { assigneesOf } from '../../../components/entries/assignees';
import { FormFailure } from '../../../components/forms/FormFailure';
import { FormField } from '../../../components/forms/FormField';
import { showFailure, showToast } from '../../../components/feedback/toast';
import { Screen } from '../../../components/layout/Screen';
import { Txt } from '../../../components/content/Txt';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { t } from '../../../i18n';
import { serverNow } from '../../../sync/clock';
import { removeEntry } from '../../../sync/entries/actions';
import { submitting } from '../../../utils/formErrors';
import { formatDay } from '../../../utils/time';
import { AssigneesField, PointsField, RepeatAndAlertFields, TypeField } from './ChoiceFields';
import { createSaver } from './createSaver';
import { dayOfDraft } from './draft';
import { PhotosField } from './PhotosField';
import { PlaceField } from './PlaceField';
import { TimeFields } from './TimeFields';

const resolver = yupResolver(entryFormSchema);

/** A new entry for another day is not on the page that the member goes back to. */
function tellIfElsewhere(saved, opened) {
  const day = dayOfDraft(saved);
  if (!day || day === dayOfDraft(opened)) return;
  const title = t('entries.editor.addedFor', { day: formatDay(day, serverNow()) });
  showToast({ tone: 'good', title });
}

/** Edits the `opened` draft of an `entry`, or with no entry, makes one. */
export function EntryForm({ opened, entry, wasDeleted }) {
  const navigation = useNavigation();
  const form = useForm({ resolver, defaultValues: opened });
  const { control, formState } = form;
  const draft = useWatch({ control });
  const members = useMembers();
  const [isDeleting, setDeleting] = useState(false);
  const [picking, setPicking] = useState(null);
  const leave = useDiscardGuard(Boolean(picking) || !isEqual(draft, opened));
  const entryId = entry?.id;
  const save = useMemo(() => createSaver(entryId, opened), [entryId, opened]);

  const submit = submitting(form, async (values) => {
    // The form cannot show an assignee who has left, so a refusal on their account could not be put right by hand.
    const wasRefused = entry?.sync?.status === 'failed';
    await save(wasRefused ? { ...values, assigneeIds: assigneesOf(values, members).map(({ id }) => id) } : values);
    if (!entry) tellIfElsewhere(values, opened);
    leave(wasDeleted ? leaveDetailToo : undefined);
  });

  /** The entry's own screen, if it is beneath, would have nothing left to show. */
  const leaveDetailToo = () => navigation.pop(navigation.getState().routes.at(-2)?.name === 'EntryDetail' ? 2 : 1);

  async function remove() {
    const isSure = await askToConfirm({
      title: t('entries.editor.deleteTitle', { title: entry.title }),
      message: t(entry.repeat === 'none' ? 'entries.editor.deleteMessage' : 'entries.editor.deleteSeriesMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isSure) return;
    setDeleting(true);
    try {
      await removeEntry(entry.id);
      leave(leaveDetailToo);
    } catch (error) {
      setDeleting(false);
      showFailure(error);
    }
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

  return (
    <FormProvider {...form}>
      <Screen title={t(`entries.editor.${entry || wasDeleted ? 'edit' : 'new'}.${draft.type}`)} footer={footer}>
        {wasDeleted && !isDeleting && <Banner message={t('entries.editor.deletedMeanwhile')} />}
        <TypeField />
        <FormField
          control={control}
          name="title"
          label={t('entries.editor.title')}
          placeholder={t(`entries.editor.example.${draft.type}`)}
          returnKeyType="done"
        />
        <AssigneesField />
        <TimeFields />
        <PlaceField />
        <PhotosField entry={entry} picking={picking} onPicking={setPicking} />
        <FormField control={control} name="note" label={t('entries.editor.note')} multiline />
        <RepeatAndAlertFields isSeries={Boolean(entry) && opened.repeat !== 'none'} />
        {draft.type === 'todo' && <PointsField />}
        {entry && <Button kind="danger" icon="trash-outline" label={t('common.delete')} onPress={remove} />}
      </Screen>
    </FormProvider>
  );
}
