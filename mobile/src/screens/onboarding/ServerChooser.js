import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { switchServer } from '../../api/signIn';
import { Button } from '../../components/controls/Button';
import { FormFailure } from '../../components/forms/FormFailure';
import { FormField } from '../../components/forms/FormField';
import { Sheet } from '../../components/layout/Sheet';
import { useSession } from '../../stores/session';
import { submitting } from '../../utils/formErrors';
import { serverAddressSchema } from '../../utils/serverAddress';

const resolver = yupResolver(object({ address: serverAddressSchema }));

function ServerForm({ current, onDone }) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { address: current ?? '' } });
  const submit = submitting(form, ({ address }) => switchServer(address).then(onDone));
  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t('onboarding.server.label')}
        placeholder={t('onboarding.server.example')}
        hint={t('onboarding.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormFailure control={form.control} />
      <Button label={t('onboarding.server.use')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

/** Shows which server the account will be on, and changes it. */
export function ServerChooser() {
  const { t } = useTranslation();
  const serverUrl = useSession((session) => session.serverUrl);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const label = serverUrl
    ? t('onboarding.server.current', { address: serverUrl.replace(/^https?:\/\//, '') })
    : t('onboarding.server.none');

  return (
    <>
      <Button compact kind="link" icon="server-outline" label={label} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} onClose={close} title={t('onboarding.server.title')}>
        <ServerForm current={serverUrl} onDone={close} />
      </Sheet>
    </>
  );
}
