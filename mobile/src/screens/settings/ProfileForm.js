import { profileSchema } from '@family/rules/accounts/familySchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import pick from 'lodash/pick';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { refetchStatus, useMembers } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { FormFailure } from '../../components/forms/FormFailure';
import { FormField } from '../../components/forms/FormField';
import { ProfileFields } from '../../components/members/ProfileFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { submitting } from '../../utils/formErrors';

/** Gives `onSave` only the fields that were touched. The others follow changes made on another device. */
export function ProfileForm({ member: { id, nickname, color, character, phoneNumber }, onSave }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    values: { nickname, color, character, phoneNumber: phoneNumber ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const touched = Object.keys(dirtyFields).filter((name) => dirtyFields[name]);
  const leave = useDiscardGuard(touched.length > 0);
  // In a family of more than 12, one's own colour may be shared.
  const taken = useMembers()
    .filter((member) => member.id !== id && member.color !== color)
    .map((member) => member.color);

  const save = submitting(form, async (profile) => {
    if (touched.length > 0) await onSave(pick(profile, touched));
    refetchStatus();
    leave();
  });

  return (
    <>
      <ProfileFields control={form.control} taken={taken} />
      <FormField
        control={form.control}
        name="phoneNumber"
        icon="call-outline"
        label={t('settings.profile.phoneNumber')}
        hint={t('settings.profile.phoneNumberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormFailure control={form.control} />
      <Button label={t('common.save')} busy={isSubmitting} onPress={save} />
    </>
  );
}
