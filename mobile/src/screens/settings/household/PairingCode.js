import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairingCode, useSignIns } from '../../../api/devices';
import { Txt } from '../../../components/content/Txt';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Pane } from '../../../components/layout/Pane';
import { readinessOf } from '../../../components/members/readiness';
import { ScannableCode } from '../../../components/members/ScannableCode';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../stores/session';
import { MemberScreen } from './MemberScreen';

function LiveCode({ memberId, pitch, note }) {
  const { t } = useTranslation();
  const pairing = usePairingCode(memberId);
  const now = useNow();
  const serverUrl = useSession((session) => session.serverUrl);
  return (
    <QueryState query={pairing}>
      {({ code, link, expiresAt }) =>
        Date.parse(expiresAt) > now ? (
          <>
            <Txt tone="soft">{pitch}</Txt>
            <Pane>
              <ScannableCode kind="pairing" code={code.replace(/.{4}/, '$& ')} link={link} expiresAt={expiresAt} />
            </Pane>
            <Txt variant="caption" tone="soft">
              {t('household.pairing.typed', { address: serverUrl })}
            </Txt>
            <Banner tone="accent" icon="lock-closed" message={note} />
          </>
        ) : (
          <EmptyState
            icon="time"
            tone="caution"
            title={t('household.pairing.expired')}
            message={pairing.error?.message}
            actionLabel={t('household.pairing.renew')}
            onAction={() => pairing.refetch()}
          />
        )
      }
    </QueryState>
  );
}

function Paired({ title, message, navigation }) {
  const { t } = useTranslation();
  const close = { actionLabel: t('household.pairing.close'), onAction: () => navigation.goBack() };
  return <EmptyState icon="checkmark-circle" tone="good" title={title} message={message} {...close} />;
}

function ForMember({ member, navigation }) {
  const { t } = useTranslation();
  const [before] = useState(member);
  const name = member.nickname;
  if (member.pairedAt !== before.pairedAt) {
    const { isReady, missing } = readinessOf(member);
    const message = isReady ? t('household.readiness.ready') : missing;
    return <Paired title={t('household.pairing.done', { name })} message={message} navigation={navigation} />;
  }
  const note = t(member.hasPhone ? 'household.pairing.replaces' : 'household.pairing.privacy', { name });
  return <LiveCode memberId={member.id} pitch={t('household.pairing.pitch', { name })} note={note} />;
}

function ForOwnDevice({ memberId, signIns, navigation }) {
  const { t } = useTranslation();
  const [before] = useState(signIns);
  const added = signIns.find(({ id }) => before.every((known) => known.id !== id));
  if (added) {
    const name = added.deviceName ?? t('settings.devices.unnamed');
    return <Paired title={t('household.pairing.ownDone', { name })} navigation={navigation} />;
  }
  return <LiveCode memberId={memberId} pitch={t('household.pairing.ownPitch')} note={t('household.pairing.ownNote')} />;
}

const OwnDevices = (props) => (
  <QueryState query={useSignIns()}>{(signIns) => <ForOwnDevice signIns={signIns} {...props} />}</QueryState>
);

/** Shows a pairing code until it is used or expires. */
export function PairingCode({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isOwn = useSession((session) => session.userId === memberId);
  const titleOf = ({ nickname: name }) => t(isOwn ? 'settings.devices.add' : 'household.pairing.title', { name });
  return (
    <MemberScreen memberId={memberId} titleOf={titleOf}>
      {(member) =>
        isOwn ? (
          <OwnDevices memberId={memberId} navigation={navigation} />
        ) : (
          <ForMember member={member} navigation={navigation} />
        )
      }
    </MemberScreen>
  );
}
