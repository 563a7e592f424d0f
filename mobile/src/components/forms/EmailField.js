import { useTranslation } from 'react-i18next';
import { FormField } from './FormField';

/** The `email` of a react-hook-form `control`. */
export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      icon="mail-outline"
      label={t('onboarding.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
