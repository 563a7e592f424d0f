import { signInSchema, signUpSchema } from '@family/rules/accounts/accountSchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signIn, signUp } from '../../api/signIn';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { FormFailure } from '../../components/forms/FormFailure';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { usePendingInvite } from '../../stores/pendingInvite';
import { submitting } from '../../utils/formErrors';
import { CredentialFields } from './CredentialFields';
import { InviteCodeField } from './InviteCodeField';
import { ServerChooser } from './ServerChooser';

const WAYS_IN = {
  signUp: {
    schema: signUpSchema,
    send: signUp,
    actionKey: 'onboarding.signUpAction',
    other: { route: 'SignIn', labelKey: 'onboarding.haveAccount' },
  },
  signIn: {
    schema: signInSchema,
    send: signIn,
    actionKey: 'onboarding.signIn',
    other: { route: 'SignUp', labelKey: 'onboarding.needAccount' },
  },
};

function Credentials({ mode, navigation }) {
  const { t } = useTranslation();
  const { schema, send, actionKey, other } = WAYS_IN[mode];
  const invite = usePendingInvite();
  const [isInviteOnly, setInviteOnly] = useState(false);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '', password: '', inviteCode: '' } });
  const isNew = mode === 'signUp';

  const submit = submitting(form, ({ inviteCode, ...credentials }) =>
    send(credentials, inviteCode ? { code: inviteCode } : invite).catch((error) => {
      if (['invite_needed', 'not_found'].includes(error.code)) setInviteOnly(true);
      throw error;
    }),
  );
  const askForLink = (params) => navigation.navigate('SignInLink', { email: form.getValues('email'), ...params });

  return (
    <Screen title={t(`onboarding.${mode}`)}>
      {invite ? (
        <Banner tone="accent" icon="key" message={t('onboarding.inviteWaiting', { code: invite.code })} />
      ) : (
        <Txt tone="soft">{t(`onboarding.${mode}Pitch`)}</Txt>
      )}
      <CredentialFields form={form} isNew={isNew} onSubmit={submit} />
      {isInviteOnly && <InviteCodeField control={form.control} enterKeyHint="go" onSubmitEditing={submit} />}
      <FormFailure control={form.control} />
      <Button label={t(actionKey)} busy={form.formState.isSubmitting} onPress={submit} />
      {!isNew && <Button kind="link" label={t('onboarding.forgot')} onPress={() => askForLink({ reset: 'yes' })} />}
      <Button kind="quiet" icon="link-outline" label={t('onboarding.useLink')} onPress={() => askForLink()} />
      <Column $gap={0} style={{ flexGrow: 1, justifyContent: 'space-between' }}>
        <Button kind="link" label={t(other.labelKey)} onPress={() => navigation.replace(other.route)} />
        <ServerChooser />
      </Column>
    </Screen>
  );
}

export const SignUp = ({ navigation }) => <Credentials mode="signUp" navigation={navigation} />;
export const SignIn = ({ navigation }) => <Credentials mode="signIn" navigation={navigation} />;
