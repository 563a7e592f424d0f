import { LINK_MINUTES } from '@family/rules/accounts/signInLinkSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkPreview } from '../../api/account';
import { useMe } from '../../api/me';
import { Banner } from '../../components/feedback/Banner';
import { Pane } from '../../components/layout/Pane';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { OpenInAppButton } from '../../components/controls/OpenInAppButton';
import { QueryState } from '../../components/feedback/QueryState';
import { Txt } from '../../components/content/Txt';
import { DEFAULT_SERVER_URL } from '../../device/defaultServer';
import { useSession } from '../../stores/session';
import { serverAddressSchema } from '../../utils/serverAddress';
import { RedeemForm } from './RedeemForm';

/** A link that names no server belongs to the one that served the page, or that the app was built for. */
function serverOf(named) {
  if (!named) return DEFAULT_SERVER_URL || useSession.getState().serverUrl;
  return serverAddressSchema.isValidSync(named) ? serverAddressSchema.cast(named) : null;
}

function DeadLink({ onAskAgain }) {
  const { t } = useTranslation();
  const isSignedIn = useSession((session) => Boolean(session.userId));
  return (
    <EmptyState
      icon="unlink"
      tone="caution"
      title={t('settings.link.dead')}
      message={t('settings.link.deadDetail', { minutes: LINK_MINUTES })}
      actionLabel={t(isSignedIn ? 'settings.link.stay' : 'settings.link.askAgain')}
      onAction={onAskAgain}
    />
  );
}

/** Anyone can write a link, so it shows whose it is and where it leads, and does nothing until the user agrees. */
function LinkDetails({ link, onRedeemed, onAskAgain }) {
  const { t } = useTranslation();
  const preview = useLinkPreview(link);
  const { user } = useMe();
  const currentServer = useSession((session) => session.serverUrl);
  const [isRefused, setRefused] = useState(false);

  if (isRefused || (!preview.data && [400, 401].includes(preview.error?.status))) {
    return <DeadLink onAskAgain={onAskAgain} />;
  }
  return (
    <QueryState query={preview}>
      {({ email, asksPassword }) => (
        <>
          <Pane>
            <FieldFrame label={t('settings.link.account')}>
              <Txt variant="heading">{email}</Txt>
            </FieldFrame>
            <FieldFrame label={t('onboarding.invite.server')}>
              <Txt variant="strong">{link.serverUrl}</Txt>
            </FieldFrame>
          </Pane>
          {currentServer && currentServer !== link.serverUrl ? (
            <Banner message={t('settings.link.otherServer', { address: currentServer })} />
          ) : null}
          {user && <Banner message={t('settings.link.signedIn', { email: user.email })} />}
          <RedeemForm
            link={link}
            asksPassword={asksPassword}
            onRedeemed={onRedeemed}
            onExpired={() => setRefused(true)}
          />
          <OpenInAppButton path="sign-in-link" params={{ token: link.token, server: link.serverUrl }} />
        </>
      )}
    </QueryState>
  );
}

export function RedeemLink({ token, server, ...handlers }) {
  const serverUrl = serverOf(server);
  return serverUrl ? <LinkDetails link={{ token, serverUrl }} {...handlers} /> : <DeadLink {...handlers} />;
}
