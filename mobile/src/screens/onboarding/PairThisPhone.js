import { PAIRING_MINUTES, pairingCodeSchema } from '@family/rules/accounts/pairingSchemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pair, usePairingPreview } from '../../api/signIn';
import { Txt } from '../../components/content/Txt';
import { Button } from '../../components/controls/Button';
import { OpenInAppButton } from '../../components/controls/OpenInAppButton';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { IS_PHONE } from '../../device/locationAccess';
import { useSession } from '../../stores/session';
import { space } from '../../theme';
import { CodeForm } from './CodeForm';
import { serverOf } from './links';
import { ReplacedSignIn } from './ReplacedSignIn';
import { ServerChooser } from './ServerChooser';

function DeadCode({ onOtherCode }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="unlink"
      tone="caution"
      title={t('onboarding.pair.dead')}
      message={t('onboarding.pair.deadDetail', { minutes: PAIRING_MINUTES })}
      actionLabel={t('onboarding.join.otherCode')}
      onAction={onOtherCode}
    />
  );
}

function Confirmation({ given, found: { familyName, member, replacesPhone }, navigation, onOtherCode }) {
  const { t } = useTranslation();
  const pairing = useMutation({ mutationFn: () => pair(given) });
  const { code, key, serverUrl } = given;

  // The screen beneath exists only once the new session has been rendered.
  useEffect(() => {
    if (pairing.isSuccess) navigation.popToTop();
  }, [pairing.isSuccess, navigation]);

  if (pairing.error?.code === 'not_found') return <DeadCode onOtherCode={onOtherCode} />;
  return (
    <>
      <Column $gap={space.xsmall} style={{ alignItems: 'center', paddingVertical: space.large }}>
        <MemberAvatar member={member} size={112} />
        <Txt variant="title" role="heading" align="center" style={{ marginTop: space.small }}>
          {t('onboarding.pair.question', { name: member.nickname })}
        </Txt>
        <Txt variant="strong" align="center">
          {familyName}
        </Txt>
        <Txt variant="caption" tone="soft" align="center">
          {serverUrl}
        </Txt>
      </Column>
      {pairing.isIdle && <ReplacedSignIn serverUrl={serverUrl} />}
      {replacesPhone && <Banner tone="accent" message={t('onboarding.pair.replaces', { name: member.nickname })} />}
      {pairing.error && <Banner tone="danger" message={pairing.error.message} />}
      <Button label={t('onboarding.pair.confirm')} busy={pairing.isPending} onPress={() => pairing.mutate()} />
      <OpenInAppButton path="pair" params={{ code, ...(key && { key }), server: serverUrl }} />
      {!IS_PHONE && (
        <Txt variant="caption" tone="soft" align="center">
          {t('onboarding.pair.appFirst')}
        </Txt>
      )}
      <Button kind="link" label={t('onboarding.pair.decline')} onPress={() => navigation.goBack()} />
    </>
  );
}

/** Signs this device in by a pairing code, from a link or typed. */
export function PairThisPhone({ navigation, route }) {
  const { t } = useTranslation();
  const { code, key, server } = route.params ?? {};
  const given = {
    code,
    key,
    serverUrl: serverOf(
      server,
      useSession((session) => session.serverUrl),
    ),
  };
  const preview = usePairingPreview(given);
  const isSignedIn = useSession((session) => Boolean(session.userId));
  const setCode = (typed) => navigation.setParams({ code: typed, key: undefined, server: undefined });

  // Signing in empties the cache, and the code that was just used would then be looked up again.
  const [found, setFound] = useState(null);
  if (preview.data && found?.code !== code) setFound({ code, ...preview.data });

  function body() {
    if (code && found?.code === code) {
      return <Confirmation key={code} {...{ given, found, navigation }} onOtherCode={() => setCode()} />;
    }
    if (key && preview.error && !preview.error.isTemporary) return <DeadCode onOtherCode={() => setCode()} />;
    if (key) return <QueryState query={preview} />;
    return (
      <>
        <CodeForm
          schema={pairingCodeSchema}
          name="code"
          code={code}
          preview={preview}
          onCode={setCode}
          label={t('onboarding.pair.code')}
          placeholder={t('onboarding.pair.codeExample')}
          hint={t('onboarding.pair.codeHint')}
          actionLabel={t('common.continue')}
        />
        {!isSignedIn && <ServerChooser />}
      </>
    );
  }
  return <Screen title={t('onboarding.pair.title')}>{body()}</Screen>;
}
