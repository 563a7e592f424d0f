import { isOnGlobe } from '@family/rules/location/geo';
import { spotSchema } from '@family/rules/location/spotSchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteSpot, useSaveSpot } from '../../../api/spots';
import { useMembers } from '../../../api/status';
import { askToConfirm } from '../../../components/feedback/confirm';
import { showFailure, showToast } from '../../../components/feedback/toast';
import { newId } from '../../../device/ids';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { submitting } from '../../../utils/formErrors';
import { useLimitWords } from './LimitBanner';

const FIELDS = Object.keys(spotSchema.fields);

/** Someone may leave the family while the form is open. */
export const stillMembers = (ids, members) => ids.filter((id) => members.some((member) => member.id === id));

function startingValues(spot, { lat, lng, name = '' }) {
  if (spot) return pick(spot, FIELDS);
  const place = { lat: parseFloat(lat), lng: parseFloat(lng) };
  return { ...spotSchema.getDefault(), name, ...(isOnGlobe(place) && place) };
}

/** The form for `spot`, or for a new one at the `{lat, lng}` in `params`, with all that can be done to it. */
export function useSpotForm(spot, params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [opened] = useState(spot);
  const [id] = useState(() => spot?.id ?? newId());
  const members = useMembers();
  const form = useForm({ resolver: yupResolver(spotSchema), defaultValues: startingValues(opened, params) });
  const values = useWatch({ control: form.control });
  const leave = useDiscardGuard(form.formState.isDirty);
  const saving = useSaveSpot();
  const deleting = useDeleteSpot();
  const limit = useLimitWords('full');

  async function offerUpgrade() {
    const { title, message, upgrade, canUpgrade } = limit;
    if (!canUpgrade) return showToast({ tone: 'caution', title, message });
    const isWanted = await askToConfirm({
      title,
      message,
      confirmLabel: upgrade,
      cancelLabel: t('spots.limit.notNow'),
    });
    if (isWanted) navigation.navigate('Plan');
  }

  // The member may have gone back while the server was slow.
  const leaveIfOpen = () => navigation.isFocused() && leave();

  const save = submitting(form, async (fields) => {
    // Only what was changed is sent, so that another member's edit of the rest stands.
    const changes = pickBy(fields, (value, name) => !isEqual(value, opened?.[name]));
    changes.watchedUserIds &&= stillMembers(changes.watchedUserIds, members);
    try {
      await saving.mutateAsync({ id, isNew: !opened, ...changes });
      leaveIfOpen();
    } catch (error) {
      if (error.code !== 'spot_limit') throw error;
      await offerUpgrade();
    }
  });

  async function remove() {
    const question = { title: t('spots.deleteTitle', { name: opened.name }), message: t('spots.deleteMessage') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    deleting.mutate(opened.id, { onSuccess: leaveIfOpen, onError: showFailure });
  }

  function setPlace({ name, lat, lng, radiusM }) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('lat', lat, options);
    form.setValue('lng', lng, options);
    if (radiusM) form.setValue('radiusM', radiusM, options);
    if (name && !values.name.trim()) form.setValue('name', name, options);
  }

  return {
    control: form.control,
    values: { id: opened?.id, ...values },
    placeError: form.formState.errors.lat?.message,
    isSaving: saving.isPending || saving.isSuccess,
    isDeleting: deleting.isPending || deleting.isSuccess,
    setPlace,
    save,
    remove,
  };
}
