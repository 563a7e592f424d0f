import { useTranslation } from 'react-i18next';
import { useMember } from '../../api/status';
import { Button } from '../../components/controls/Button';
import { showFailure } from '../../components/feedback/toast';
import { useSession } from '../../stores/session';
import { askToCheckIn } from '../../sync/checkIns/actions';
import { OwnCheckIn } from './OwnCheckIn';
import { useCheckIns } from './useCheckIns';

/** On another member's page. Once they have been asked, it shows how far the request has got. */
export function AskToCheckIn({ member }) {
  const { t } = useTranslation();
  const me = useMember(useSession((session) => session.userId));
  const request = useCheckIns().find(({ askedId }) => askedId === member.id);
  if (!me || me.id === member.id || member.hasPhone === false) return null;
  if (request) return <OwnCheckIn checkIn={request} sender={me} />;
  const ask = () => askToCheckIn(member.id).catch(showFailure);
  return <Button compact kind="quiet" icon="hand-left" label={t('checkIns.request.button')} onPress={ask} />;
}
