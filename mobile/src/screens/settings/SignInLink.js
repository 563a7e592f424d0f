import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../stores/session';
import { inviteOf } from '../onboarding/links';
import { AskForLink } from './AskForLink';
import { RedeemLink } from './RedeemLink';

/** With a `token` in its address it redeems a link, and without one it asks for a link. */
export function SignInLink({ navigation, route }) {
  const { t } = useTranslation();
  const { token, server, email, reset } = route.params ?? {};
  const isReset = Boolean(reset);
  const isSignedIn = useSession((session) => Boolean(session.userId));
  const [isRedeemed, setRedeemed] = useState(false);
  // A link opened in another tab signs this one in too.
  const isDone = token ? isRedeemed : isSignedIn;

  // The screen beneath exists only once the new session has been rendered.
  useEffect(() => {
    if (isDone) navigation.popToTop();
  }, [isDone, navigation]);

  return (
    <Screen title={t(isReset ? 'settings.reset.title' : 'settings.link.title')}>
      {token ? (
        <RedeemLink
          key={token}
          token={token}
          server={server}
          invite={inviteOf(route.params)}
          isReset={isReset}
          onRedeemed={() => setRedeemed(true)}
          onAskAgain={() => navigation.setParams({ token: undefined, server: undefined })}
        />
      ) : (
        <AskForLink typedEmail={email} isReset={isReset} />
      )}
    </Screen>
  );
}
