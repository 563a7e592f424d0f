import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { switchServer, useInvitePreview } from '../../api/signIn';
import { Txt } from '../../components/content/Txt';
import { Button } from '../../components/controls/Button';
import { OpenInAppButton } from '../../components/controls/OpenInAppButton';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Spinner } from '../../components/feedback/QueryState';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Pane } from '../../components/layout/Pane';
import { Screen } from '../../components/layout/Screen';
import { dropInvite, holdInvite } from '../../stores/pendingInvite';
import { askToConfirm } from '../../stores/question';
import { isInFamily, useSession } from '../../stores/session';
import { inviteOf, serverOf } from './links';

const NOTHING_TO_ACCEPT = {
  broken: { icon: 'unlink', tone: 'caution' },
  dead: { icon: 'unlink', tone: 'caution' },
  own: { icon: 'home', tone: 'good' },
};

function NothingToAccept({ why, family, navigation }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...NOTHING_TO_ACCEPT[why]}
      title={t(`onboarding.invite.${why}`)}
      message={t(`onboarding.invite.${why}Detail`, { family })}
      actionLabel={t('common.close')}
      onAction={() => navigation.goBack()}
    />
  );
}

function Invitation({ invite, navigation }) {
  const { t } = useTranslation();
  const session = useSession();
  const { family } = useMe();
  const preview = useInvitePreview(invite);
  const { code, key, serverUrl } = invite;
  const isElsewhere = serverUrl !== session.serverUrl;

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
      if (isElsewhere) await switchServer(serverUrl);
      if (!useSession.getState().userId) holdInvite(invite);
      return true;
    },
  });

  // Switching servers signs out, and the next screen exists only once that has been rendered.
  useEffect(() => {
    if (!acceptance.data) return;
    if (session.userId) navigation.replace('JoinByCode', { code, key });
    else navigation.replace('SignUp');
  }, [acceptance.data, code, key, session.userId, navigation]);

  function decline() {
    dropInvite();
    navigation.goBack();
  }

  if (!isElsewhere && family?.inviteCode === code) {
    return <NothingToAccept why="own" family={family.name} navigation={navigation} />;
  }
  if (preview.error?.code === 'not_found') return <NothingToAccept why="dead" navigation={navigation} />;
  if (preview.isPending && !acceptance.isPending) return <Spinner />;

  const failure = acceptance.error ?? preview.error;
  return (
    <>
      <Txt tone="soft">{t('onboarding.invite.pitch')}</Txt>
      <Pane>
        {preview.data && (
          <FieldFrame label={t('onboarding.invite.family')}>
            <Txt variant="heading">{preview.data.name}</Txt>
          </FieldFrame>
        )}
        <FieldFrame label={t('onboarding.join.code')}>
          <Txt variant="display" maxFontSizeMultiplier={1.1} style={{ letterSpacing: 6 }}>
            {code}
          </Txt>
        </FieldFrame>
        <FieldFrame label={t('onboarding.invite.server')}>
          <Txt variant="strong">{serverUrl}</Txt>
        </FieldFrame>
      </Pane>
      {failure && <Banner tone="danger" message={failure.message} />}
      {isInFamily(session) && !isElsewhere ? (
        <Banner tone="accent" message={t('onboarding.invite.alreadyMember')} />
      ) : (
        <Button label={t('onboarding.invite.accept')} busy={acceptance.isPending} onPress={() => acceptance.mutate()} />
      )}
      <OpenInAppButton path="join" params={{ code, ...(key && { key }), server: serverUrl }} />
      <Button kind="link" label={t('onboarding.invite.decline')} onPress={decline} />
    </>
  );
}

export function InviteLink({ navigation, route }) {
  const { t } = useTranslation();
  const invite = inviteOf(route.params);
  const serverUrl = serverOf(route.params?.server);
  return (
    <Screen title={t('onboarding.invite.title')}>
      {invite && serverUrl ? (
        <Invitation key={invite.code} invite={{ ...invite, serverUrl }} navigation={navigation} />
      ) : (
        <NothingToAccept why="broken" navigation={navigation} />
      )}
    </Screen>
  );
}
