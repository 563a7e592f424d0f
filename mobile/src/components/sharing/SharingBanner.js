import { useTranslation } from 'react-i18next';
import { cureLocationAccess, DEVICE_KIND, IS_PHONE, openAppSettings } from '../../device/locationAccess';
import { BATTERY_SAVER } from '../../device/maker';
import { useConnection } from '../../stores/connection';
import { useSharingState } from '../../stores/sharing';
import { serverNow } from '../../sync/clock';
import { rearmCapture } from '../../sync/location/arming';
import { useSharingChoice } from '../../sync/location/choice';
import { shareFromHere } from '../../sync/location/sharingSwitch';
import { formatMoment } from '../../utils/time';
import { Banner } from '../feedback/Banner';
import { showFailure } from '../feedback/toast';
import { NotificationsBanner } from './NotificationsBanner';

const SETTINGS = 'sharing.openSettings';

function accessProblem(access) {
  const { issue, canAsk } = access;
  const cure = () => cureLocationAccess(access).then(rearmCapture);
  if (issue === 'permission' && canAsk) return { name: 'unasked', action: 'sharing.allowLocation', cure };
  // In a browser there is no page to open, and nothing wrong in sharing only while open.
  if (!IS_PHONE) return { name: issue, tone: issue === 'foregroundOnly' ? 'accent' : 'caution' };
  return { name: issue, action: SETTINGS, cure };
}

/** The one thing that most keeps this member's position from their family. */
function useLocationProblem() {
  const { isOn, reporting } = useSharingChoice();
  const { access, quietSince } = useSharingState();
  const isServerClockBehind = useConnection((connection) => connection.isServerClockBehind);
  if (!isOn) return null;
  // A browser beside a reporting phone is the usual case, which the switch's own row explains.
  if (reporting === 'elsewhere' && !IS_PHONE) return null;
  if (reporting !== 'here') {
    const tone = reporting === 'elsewhere' ? 'accent' : 'caution';
    return {
      name: reporting,
      tone,
      action: `sharing.shareFrom.${IS_PHONE ? 'phone' : 'browser'}`,
      cure: shareFromHere,
    };
  }
  if (isServerClockBehind) return { name: 'serverClock' };
  if (access?.issue) return accessProblem(access);
  if (!quietSince) return null;
  const time = formatMoment(quietSince, serverNow());
  return { name: 'quiet', time, context: BATTERY_SAVER, action: SETTINGS, cure: openAppSettings };
}

/** Says what keeps this device from sharing or from alerting, and opens the cure. With nothing wrong, it is empty. */
export function SharingBanner() {
  const { t } = useTranslation();
  const problem = useLocationProblem();
  const say = (part) =>
    t(`sharing.problems.${problem.name}.${part}`, { context: problem.context ?? DEVICE_KIND, time: problem.time });

  return (
    <>
      {problem && (
        <Banner
          tone={problem.tone}
          title={say('title')}
          message={say('message')}
          actionLabel={problem.action && t(problem.action)}
          onAction={() => problem.cure().catch(showFailure)}
        />
      )}
      {IS_PHONE && <NotificationsBanner />}
    </>
  );
}
