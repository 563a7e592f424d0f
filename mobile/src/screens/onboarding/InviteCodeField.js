import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/forms/FormField';

/** The `inviteCode` of a form that makes an account, for a server that takes new ones only by invite. */
export function InviteCodeField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="inviteCode"
      icon="key-outline"
      label={t('onboarding.join.code')}
      hint={t('onboarding.inviteOnly')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
