import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Banner } from '../../components/feedback/Banner';
import { useSession } from '../../stores/session';

/** Says what this device gives up by signing in at `serverUrl`, to the account with this `email` if it is known. */
export function ReplacedSignIn({ serverUrl, email }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const current = useSession((session) => session.serverUrl);
  const isElsewhere = Boolean(current) && current !== serverUrl;
  return (
    <>
      {isElsewhere && <Banner message={t('onboarding.replaced.otherServer', { address: current })} />}
      {user && (isElsewhere || user.email !== email) && (
        <Banner message={t('onboarding.replaced.signedIn', { name: user.email ?? user.nickname })} />
      )}
    </>
  );
}
