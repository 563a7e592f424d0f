import { profileSchema } from '@family/rules/accounts/familySchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateMe, useMe } from '../../api/me';
import { refetchStatus, useMembers } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { FormFailure } from '../../components/forms/FormFailure';
import { ProfileFields } from '../../components/members/ProfileFields';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { submitting } from '../../utils/formErrors';

function ProfileForm({ user: { id, nickname, color, character } }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: yupResolver(profileSchema), defaultValues: { nickname, color, character } });
  const { isDirty, isSubmitting } = form.formState;
  const leave = useDiscardGuard(isDirty);
  // In a family of more than 12, one's own colour may be shared.
  const taken = useMembers()
    .filter((member) => member.id !== id && member.color !== color)
    .map((member) => member.color);

  const save = submitting(form, async (profile) => {
    await updateMe(profile);
    refetchStatus();
    leave();
  });

  return (
    <>
      <ProfileFields control={form.control} taken={taken} />
      <FormFailure control={form.control} />
      <Button label={t('common.save')} busy={isSubmitting} onPress={save} />
    </>
  );
}

export function Profile() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen title={t('settings.profile.title')}>
      <QueryState query={me}>{({ user }) => <ProfileForm user={user} />}</QueryState>
    </Screen>
  );
}
