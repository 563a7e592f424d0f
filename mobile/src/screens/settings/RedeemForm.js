import { linkPasswordsSchema } from '@family/rules/accounts/signInLinkSchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { redeemLink } from '../../api/account';
import { Button } from '../../components/controls/Button';
import { askToConfirm } from '../../components/feedback/confirm';
import { FormFailure } from '../../components/forms/FormFailure';
import { FormField } from '../../components/forms/FormField';
import { submitting } from '../../utils/formErrors';

const AS_TYPED = { secret: true, autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go' };

export function RedeemForm({ link, asksPassword, onRedeemed, onExpired }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(linkPasswordsSchema),
    defaultValues: { password: '', newPassword: '' },
  });

  const redeem = (fields) =>
    redeemLink(link, fields).then(onRedeemed, (error) => {
      if (error.code !== 'link_expired') throw error;
      onExpired();
    });

  const signIn = submitting(form, redeem);
  const signInWithout = submitting(form, async ({ newPassword }) => {
    const isSure = await askToConfirm({
      title: t('settings.link.endPassword.question'),
      message: t('settings.link.endPassword.detail'),
      confirmLabel: t('settings.link.endPassword.confirm'),
      danger: true,
    });
    if (isSure) await redeem({ newPassword, endPassword: true });
  });

  return (
    <>
      {asksPassword && (
        <FormField
          {...AS_TYPED}
          control={form.control}
          name="password"
          label={t('settings.link.password')}
          hint={t('settings.link.passwordHint')}
          autoComplete="current-password"
          onSubmitEditing={signIn}
        />
      )}
      <FormField
        {...AS_TYPED}
        control={form.control}
        name="newPassword"
        label={t('settings.link.newPassword')}
        hint={t('settings.link.newPasswordHint')}
        autoComplete="new-password"
        onSubmitEditing={signIn}
      />
      <FormFailure control={form.control} />
      <Button label={t('settings.link.signIn')} busy={form.formState.isSubmitting} onPress={signIn} />
      {asksPassword && <Button kind="link" label={t('settings.link.endPassword.action')} onPress={signInWithout} />}
    </>
  );
}
