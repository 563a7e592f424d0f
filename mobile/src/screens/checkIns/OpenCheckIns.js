import { CHECK_IN_KINDS } from '@family/rules/checkIns/kinds';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { CallButton, DirectionsButton } from '../../components/controls/ContactButtons';
import { showFailure } from '../../components/feedback/toast';
import { Inline } from '../../components/layout/Layout';
import { useSession } from '../../stores/session';
import { answerCheckIn } from '../../sync/checkIns/actions';
import { UnsentMark } from '../messages/UnsentMark';
import { CheckInCard } from './CheckInCard';
import { OwnCheckIn } from './OwnCheckIn';
import { useCheckIns } from './useCheckIns';

function OthersCheckIn({ checkIn, sender }) {
  const { t } = useTranslation();
  const { kind, point, answeredBy, answering } = checkIn;
  const { wantsAnswer } = CHECK_IN_KINDS[kind];
  return (
    <CheckInCard checkIn={checkIn} sender={sender} title={t(`checkIns.${kind}.title`, { nickname: sender.nickname })}>
      {answering && <UnsentMark operation={answering} />}
      {wantsAnswer && !answeredBy && !answering && (
        <Button label={t('checkIns.answer')} onPress={() => answerCheckIn(checkIn).catch(showFailure)} />
      )}
      {Boolean(point || sender.phoneNumber) && (
        <Inline $wrap>
          <CallButton member={sender} />
          <DirectionsButton to={point} />
        </Inline>
      )}
    </CheckInCard>
  );
}

/** The family's open check-ins, calls for help first. */
export function OpenCheckIns() {
  const members = useMembers();
  const myId = useSession((session) => session.userId);
  return useCheckIns().map((checkIn) => {
    const sender = members.find(({ id }) => id === checkIn.userId);
    const Card = checkIn.userId === myId ? OwnCheckIn : OthersCheckIn;
    return sender && <Card key={checkIn.id} checkIn={checkIn} sender={sender} />;
  });
}
