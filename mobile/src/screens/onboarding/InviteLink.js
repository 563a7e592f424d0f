import { inviteSchema } from '@family/rules/accounts/familySchemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { switchServer } from '../../api/signIn';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { Pane } from '../../components/layout/Pane';
import { askToConfirm } from '../../components/feedback/confirm';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { OpenInAppButton } from '../../components/controls/OpenInAppButton';
import { Screen } from '../../components/layout/Screen';
import { Txt } from '../../components/content/Txt';
import { holdInvite } from '../../stores/pendingInvite';
import { isInFamily, useSession } from '../../stores/session';
import { serverAddressSchema } from '../../utils/serverAddress';

/** Anyone can write a link, so nothing in it is used before it has been checked, shown and accepted. */
function readInvite({ code, server } = {}, currentServer) {
  const isSound =
    inviteSchema.isValidSync({ inviteCode: code }) && (!server || serverAddressSchema.isValidSync(server));
  const serverUrl = isSound && (server ? serverAddressSchema.cast(server) : currentServer);
  return serverUrl ? { code: inviteSchema.cast({ inviteCode: code }).inviteCode, serverUrl } : null;
}

export function InviteLink({ navigation, route }) {
  const { t } = useTranslation();
  const session = useSession();
  const invite = readInvite(route.params, session.serverUrl);
  const isElsewhere = invite?.serverUrl !== session.serverUrl;

  const askToSwitch = () =>
    askToConfirm({
      title: t('onboarding.invite.otherServer'),
      message: t('onboarding.invite.otherServerDetail', { address: session.serverUrl }),
      confirmLabel: t('onboarding.invite.switchServer'),
      danger: true,
    });

  const acceptance = useMutation({
    async mutationFn() {
      if (isElsewhere && session.userId && !(await askToSwitch())) return false;
      if (isElsewhere) await switchServer(invite.serverUrl);
      if (!useSession.getState().userId) holdInvite(invite);
      return true;
    },
  });

  // Switching servers signs out, and the next screen exists only once that has been rendered.
  useEffect(() => {
    if (!acceptance.data) return;
    if (session.userId) navigation.replace('JoinByCode', { code: invite.code });
    else navigation.replace('SignUp');
  }, [acceptance.data, invite?.code, session.userId, navigation]);

  if (!invite) {
    return (
      <Screen title={t('onboarding.invite.title')}>
        <EmptyState
          icon="unlink"
          tone="caution"
          title={t('onboarding.invite.broken')}
          message={t('onboarding.invite.brokenDetail')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('onboarding.invite.title')}>
      <Txt tone="soft">{t('onboarding.invite.pitch')}</Txt>
      <Pane>
        <FieldFrame label={t('onboarding.join.code')}>
          <Txt variant="display" maxFontSizeMultiplier={1.1} style={{ letterSpacing: 6 }}>
            {invite.code}
          </Txt>
        </FieldFrame>
        <FieldFrame label={t('onboarding.invite.server')}>
          <Txt variant="strong">{invite.serverUrl}</Txt>
        </FieldFrame>
      </Pane>
      {acceptance.error && <Banner tone="danger" message={acceptance.error.message} />}
      {isInFamily(session) && !isElsewhere ? (
        <Banner tone="accent" message={t('onboarding.invite.alreadyMember')} />
      ) : (
        <Button label={t('onboarding.invite.accept')} busy={acceptance.isPending} onPress={() => acceptance.mutate()} />
      )}
      <OpenInAppButton path="join" params={{ code: invite.code, server: invite.serverUrl }} />
      <Button kind="link" label={t('onboarding.invite.decline')} onPress={() => navigation.goBack()} />
    </Screen>
  );
}
