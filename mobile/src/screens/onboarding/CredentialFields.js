import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/forms/EmailField';
import { FormField } from '../../components/forms/FormField';

/** The `email` and `password` of a react-hook-form `form`. With `isNew`, the password is being chosen. */
export function CredentialFields({ form, isNew, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        secret
        control={form.control}
        name="password"
        icon="lock-closed-outline"
        label={t('onboarding.password')}
        hint={isNew && t('onboarding.passwordHint')}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
