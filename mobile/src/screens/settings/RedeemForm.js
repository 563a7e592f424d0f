import { newPassword as newPasswordRule } from '@family/rules/accounts/accountSchemas';
import { linkFormSchema } from '@family/rules/accounts/signInLinkSchemas';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { redeemLink } from '../../api/signIn';
import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { showToast } from '../../components/feedback/toast';
import { FormFailure } from '../../components/forms/FormFailure';
import { FormField } from '../../components/forms/FormField';
import { RowGroup } from '../../components/layout/RowGroup';
import { askToConfirm } from '../../stores/question';
import { submitting } from '../../utils/formErrors';
import { InviteCodeField } from '../onboarding/InviteCodeField';

const AS_TYPED = { secret: true, autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go' };
const resetSchema = linkFormSchema.shape({ newPassword: newPasswordRule });

/** With `isReset` the password is forgotten, so the form asks only for a new one. */
export function RedeemForm({ link, invite, preview, isReset, onRedeemed, onExpired }) {
  const { t } = useTranslation();
  const [keepAsker, setKeepAsker] = useState(true);
  const form = useForm({
    resolver: yupResolver(isReset ? resetSchema : linkFormSchema),
    defaultValues: { password: '', newPassword: '', inviteCode: invite?.code ?? '' },
  });
  const setsPassword = Boolean(useWatch({ control: form.control, name: 'newPassword' }));
  const asksPassword = preview.asksPassword && !isReset;

  async function redeem({ inviteCode, ...fields }) {
    const given = inviteCode ? { ...invite, code: inviteCode } : undefined;
    try {
      await redeemLink(link, { endPassword: isReset, keepAsker, ...fields }, given);
    } catch (error) {
      if (error.code !== 'link_expired') throw error;
      return onExpired();
    }
    if (fields.newPassword) showToast({ tone: 'good', icon: 'key', title: t('settings.password.changed') });
    return onRedeemed();
  }

  const signIn = submitting(form, redeem);
  const signInWithout = submitting(form, async ({ newPassword }) => {
    const isSure = await askToConfirm({
      title: t('settings.link.endPassword.question'),
      message: t('settings.link.endPassword.detail'),
      confirmLabel: t('settings.link.endPassword.confirm'),
      danger: true,
    });
    if (isSure) await redeem({ newPassword, endPassword: true, inviteCode: invite?.code });
  });

  return (
    <>
      {preview.needsInvite && <InviteCodeField control={form.control} />}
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
        label={t(isReset ? 'settings.reset.newPassword' : 'settings.link.newPassword')}
        hint={t(isReset && preview.asksPassword ? 'settings.reset.unprovenHint' : 'settings.link.newPasswordHint')}
        autoComplete="new-password"
        onSubmitEditing={signIn}
      />
      {preview.askedBy && setsPassword && (
        <RowGroup>
          <SwitchRow
            icon="phone-portrait"
            title={t('settings.link.keepAsker')}
            detail={t('settings.link.keepAskerDetail', {
              name: preview.askedBy.deviceName ?? t('settings.devices.unnamed'),
            })}
            value={keepAsker}
            onValueChange={setKeepAsker}
          />
        </RowGroup>
      )}
      <FormFailure control={form.control} />
      <Button
        label={t(isReset ? 'settings.reset.save' : 'settings.link.signIn')}
        busy={form.formState.isSubmitting}
        onPress={signIn}
      />
      {asksPassword && <Button kind="link" label={t('settings.link.endPassword.action')} onPress={signInWithout} />}
    </>
  );
}
