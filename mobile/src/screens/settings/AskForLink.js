import { LINK_MINUTES, linkRequestSchema } from '@family/rules/accounts/signInLinkSchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestLink } from '../../api/signIn';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { EmailField } from '../../components/forms/EmailField';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FormFailure } from '../../components/forms/FormFailure';
import { Txt } from '../../components/content/Txt';
import { usePendingInvite } from '../../stores/pendingInvite';
import { useSession } from '../../stores/session';
import { submitting } from '../../utils/formErrors';

export function AskForLink({ typedEmail = '', isReset }) {
  const { t } = useTranslation();
  const hasServer = useSession((session) => Boolean(session.serverUrl));
  const invite = usePendingInvite();
  const [sent, setSent] = useState(null);
  const form = useForm({ resolver: yupResolver(linkRequestSchema), defaultValues: { email: typedEmail } });
  const ask = submitting(form, async ({ email }) =>
    setSent({ email, delivery: await requestLink({ email, resetsPassword: isReset }, invite) }),
  );

  if (!hasServer) return <Banner message={t('settings.link.noServer')} />;
  if (sent) {
    return (
      <EmptyState
        icon={sent.delivery === 'mail' ? 'mail-unread' : 'person-circle'}
        title={t(`settings.link.${sent.delivery}.title`)}
        message={t(`settings.link.${sent.delivery}.detail`, { email: sent.email, minutes: LINK_MINUTES })}
        actionLabel={t('settings.link.askAgain')}
        onAction={() => setSent(null)}
      />
    );
  }
  return (
    <>
      <Txt tone="soft">{t(isReset ? 'settings.reset.pitch' : 'settings.link.pitch')}</Txt>
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={ask} />
      <FormFailure control={form.control} />
      <Button label={t('settings.link.send')} busy={form.formState.isSubmitting} onPress={ask} />
    </>
  );
}
