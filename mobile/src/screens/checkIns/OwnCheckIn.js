import { CHECK_IN_KINDS } from '@family/rules/checkIns/kinds';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../../components/content/IconLine';
import { Txt } from '../../components/content/Txt';
import { Button } from '../../components/controls/Button';
import { CallButton, TextButton } from '../../components/controls/ContactButtons';
import { showFailure } from '../../components/feedback/toast';
import { Column, Inline } from '../../components/layout/Layout';
import { mapLink } from '../../device/otherApps';
import { useConnection } from '../../stores/connection';
import { endCheckIn } from '../../sync/checkIns/actions';
import { space } from '../../theme';
import { UnsentMark } from '../messages/UnsentMark';
import { CheckInCard } from './CheckInCard';
import { useOthersWithPhones } from './useOthersWithPhones';

/** The phone's own call and text, which need neither data nor the server. */
function OtherWays({ checkIn: { kind, point }, others }) {
  const { t } = useTranslation();
  const body = [t(`checkIns.${kind}.button`), point && mapLink(point)].filter(Boolean).join('. ');
  const reachable = others.filter(({ phoneNumber }) => phoneNumber);
  if (reachable.length === 0) return <TextButton body={body} label={t('checkIns.textAnyone')} />;
  return (
    <Column $gap={space.small}>
      {reachable.map((member) => (
        <Inline key={member.id} $wrap>
          <CallButton member={member} label={t('contact.call.named', { nickname: member.nickname })} />
          <TextButton member={member} body={body} label={t('contact.text.named', { nickname: member.nickname })} />
        </Inline>
      ))}
    </Column>
  );
}

function Progress({ checkIn: { kind, unsent, receivedBy, answeredBy }, others }) {
  const { t } = useTranslation();
  const isOffline = useConnection((connection) => connection.offline);
  const names = others.filter(({ id }) => receivedBy.includes(id)).map(({ nickname }) => nickname);
  const say = (icon, tone, key) => (
    <IconLine icon={icon} tone={tone} weight="semibold" aria-live="polite">
      {t(`checkIns.progress.${key}`, { names: names.join(', ') })}
    </IconLine>
  );

  if (unsent && (unsent.status === 'failed' || !isOffline)) return <UnsentMark operation={unsent} />;
  if (unsent) return say('cloud-offline', 'danger', 'noNetwork');
  if (names.length > 0) return say('checkmark-done', 'soft', 'received');
  if (answeredBy) return null;
  return kind === 'here' ? say('checkmark', 'soft', 'sent') : say('time-outline', 'caution', 'nobodyYet');
}

/** The sender's view: how far it has got, and other ways to be heard until someone has answered. */
export function OwnCheckIn({ checkIn, sender }) {
  const { t } = useTranslation();
  const others = useOthersWithPhones();
  const { kind, askedId, receivedBy, answeredBy, ending } = checkIn;
  const { wantsAnswer } = CHECK_IN_KINDS[kind];
  const title = t(`checkIns.${kind}.own`, { nickname: others.find(({ id }) => id === askedId)?.nickname });

  if (ending) {
    return (
      <CheckInCard checkIn={checkIn} sender={sender} title={t(`checkIns.${kind}.end`)}>
        <UnsentMark operation={ending} />
      </CheckInCard>
    );
  }
  return (
    <CheckInCard checkIn={checkIn} sender={sender} title={title}>
      <Progress checkIn={checkIn} others={others} />
      {wantsAnswer && !answeredBy && (kind === 'help' || receivedBy.length === 0) && (
        <OtherWays checkIn={checkIn} others={others} />
      )}
      {kind === 'help' && <Txt variant="caption">{t('checkIns.help.notEmergency')}</Txt>}
      {kind !== 'here' && (
        <Button
          compact
          kind="quiet"
          label={t(`checkIns.${kind}.end`)}
          onPress={() => endCheckIn(checkIn).catch(showFailure)}
        />
      )}
    </CheckInCard>
  );
}
