import { LINK_MINUTES } from '@family/rules/accounts/signInLinkSchemas';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkPreview } from '../../api/signIn';
import { Pane } from '../../components/layout/Pane';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { OpenInAppButton } from '../../components/controls/OpenInAppButton';
import { QueryState } from '../../components/feedback/QueryState';
import { Txt } from '../../components/content/Txt';
import { DEFAULT_SERVER_URL } from '../../device/defaultServer';
import { useSession } from '../../stores/session';
import { serverOf } from '../onboarding/links';
import { ReplacedSignIn } from '../onboarding/ReplacedSignIn';
import { RedeemForm } from './RedeemForm';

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
function LinkDetails({ link, invite, isReset, onRedeemed, onAskAgain }) {
  const { t } = useTranslation();
  const preview = useLinkPreview(link);
  const [isRefused, setRefused] = useState(false);

  if (isRefused || (!preview.data && [400, 401].includes(preview.error?.status))) {
    return <DeadLink onAskAgain={onAskAgain} />;
  }
  return (
    <QueryState query={preview}>
      {({ email }) => (
        <>
          <Pane>
            <FieldFrame label={t('settings.link.account')}>
              <Txt variant="heading">{email}</Txt>
            </FieldFrame>
            <FieldFrame label={t('onboarding.invite.server')}>
              <Txt variant="strong">{link.serverUrl}</Txt>
            </FieldFrame>
          </Pane>
          <ReplacedSignIn serverUrl={link.serverUrl} email={email} />
          <RedeemForm
            {...{ link, invite, isReset, onRedeemed }}
            preview={preview.data}
            onExpired={() => setRefused(true)}
          />
          <OpenInAppButton
            path="sign-in-link"
            params={pickBy({ token: link.token, server: link.serverUrl, ...invite, reset: isReset && 'yes' })}
          />
        </>
      )}
    </QueryState>
  );
}

export function RedeemLink({ token, server, ...handlers }) {
  // A link that names no server belongs to the one that served the page, or that the app was built for.
  const serverUrl = serverOf(server, DEFAULT_SERVER_URL || undefined);
  return serverUrl ? <LinkDetails link={{ token, serverUrl }} {...handlers} /> : <DeadLink {...handlers} />;
}
