import { LINK_MINUTES } from '@family/rules/accounts/signInLinkSchemas';
import { useTranslation } from 'react-i18next';
import { requestLink } from '../../api/signIn';
import { confirmThen } from '../../components/feedback/confirm';
import { ListRow } from '../../components/layout/ListRow';
import { showToast } from '../../components/feedback/toast';

/** A password changes only by a sign-in link, so an unlocked phone is not enough to take an account. */
export function PasswordRow({ email }) {
  const { t } = useTranslation();
  const question = {
    title: t('settings.password.question'),
    confirmLabel: t('settings.link.send'),
    sentences: [t('settings.password.detail', { email })],
    danger: false,
  };

  async function sendLink() {
    const delivery = await requestLink({ email });
    showToast({
      icon: 'mail',
      title: t(`settings.link.${delivery}.title`),
      message: t(`settings.link.${delivery}.detail`, { email, minutes: LINK_MINUTES }),
    });
  }

  return (
    <ListRow
      icon="key"
      tone="neutral"
      title={t('settings.password.action')}
      onPress={() => confirmThen(question, sendLink)}
    />
  );
}
