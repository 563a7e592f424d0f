import { createFamilySchema } from '@family/rules/accounts/familySchemas';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFamily } from '../../api/family';
import { Button } from '../../components/controls/Button';
import { FormFailure } from '../../components/forms/FormFailure';
import { FormField } from '../../components/forms/FormField';
import { ProfileFields } from '../../components/members/ProfileFields';
import { Screen } from '../../components/layout/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { submitting } from '../../utils/formErrors';
import { deviceTimeZone } from '../../utils/time';

export function CreateFamily() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(createFamilySchema.omit(['timeZone'])),
    defaultValues: { name: '', nickname: '', color: MEMBER_COLORS[0], character: 0 },
  });
  const { isDirty, isSubmitting } = form.formState;
  const submit = submitting(form, (fields) => createFamily({ ...fields, timeZone: deviceTimeZone() }));
  useDiscardGuard(isDirty);

  return (
    <Screen
      title={t('onboarding.choose.create')}
      footer={
        <>
          <FormFailure control={form.control} />
          <Button label={t('onboarding.create.action')} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormField
        control={form.control}
        name="name"
        icon="home-outline"
        label={t('onboarding.create.name')}
        placeholder={t('onboarding.create.nameExample')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('nickname')}
      />
      <ProfileFields control={form.control} />
    </Screen>
  );
}
