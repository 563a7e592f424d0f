import { newCredentialsSchema } from '@family/rules/accounts/accountSchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addAddress } from '../../api/me';
import { Txt } from '../../components/content/Txt';
import { Button } from '../../components/controls/Button';
import { showToast } from '../../components/feedback/toast';
import { FormFailure } from '../../components/forms/FormFailure';
import { Screen } from '../../components/layout/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { submitting } from '../../utils/formErrors';
import { CredentialFields } from '../onboarding/CredentialFields';

export function AddAddress() {
  const { t } = useTranslation();
  const form = useForm({ resolver: yupResolver(newCredentialsSchema), defaultValues: { email: '', password: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const save = submitting(form, async (credentials) => {
    await addAddress(credentials);
    showToast({ tone: 'good', title: t('settings.address.added') });
    leave();
  });
  return (
    <Screen title={t('settings.address.title')}>
      <Txt tone="soft">{t('settings.address.pitch')}</Txt>
      <CredentialFields isNew form={form} onSubmit={save} />
      <FormFailure control={form.control} />
      <Button label={t('common.save')} busy={isSubmitting} onPress={save} />
    </Screen>
  );
}
