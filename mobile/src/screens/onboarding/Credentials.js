import { signInSchema, signUpSchema } from '@family/rules/accounts/accountSchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signIn, signUp } from '../../api/signIn';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { EmailField } from '../../components/forms/EmailField';
import { FormFailure } from '../../components/forms/FormFailure';
import { FormField } from '../../components/forms/FormField';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { usePendingCode } from '../../stores/pendingInvite';
import { submitting } from '../../utils/formErrors';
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
  const code = usePendingCode();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '', password: '' } });
  const submit = submitting(form, send);
  const isNew = mode === 'signUp';

  return (
    <Screen title={t(`onboarding.${mode}`)}>
      {code ? (
        <Banner tone="accent" icon="key" message={t('onboarding.inviteWaiting', { code })} />
      ) : (
        <Txt tone="soft">{t(`onboarding.${mode}Pitch`)}</Txt>
      )}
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
        onSubmitEditing={submit}
      />
      <FormFailure control={form.control} />
      <Button label={t(actionKey)} busy={form.formState.isSubmitting} onPress={submit} />
      <Button
        kind="quiet"
        icon="link-outline"
        label={t('onboarding.useLink')}
        onPress={() => navigation.navigate('SignInLink')}
      />
      <Column $gap={0} style={{ flexGrow: 1, justifyContent: 'space-between' }}>
        <Button kind="link" label={t(other.labelKey)} onPress={() => navigation.replace(other.route)} />
        <ServerChooser />
      </Column>
    </Screen>
  );
}

export const SignUp = ({ navigation }) => <Credentials mode="signUp" navigation={navigation} />;
export const SignIn = ({ navigation }) => <Credentials mode="signIn" navigation={navigation} />;
