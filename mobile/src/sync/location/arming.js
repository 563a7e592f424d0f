import { paceOf, quietSince } from '@family/rules/location/capture';
import isEqual from 'lodash/isEqual';
import { isInForeground } from '../../device/appState';
import { setFences, startTracking, stopTracking } from '../../device/background';
import { readLocationAccess } from '../../device/locationAccess';
import { useSharingState } from '../../stores/sharing';
import { withLock } from '../../utils/withLock';
import { serverNow } from '../clock';
import { enqueue } from '../queue';
import { isSharingHere, ISSUE } from './choice';
import { fencesFor, refreshSpotFences } from './fences';
import { changeCaptureState, readCaptureState } from './captureState';

const reportIssue = (issue) =>
  changeCaptureState(async (state) => {
    if (state.issue === issue || !isSharingHere()) return;
    await enqueue(ISSUE, { issue });
    return { ...state, issue, issueAt: serverNow() };
  });

async function arm({ afresh }) {
  const access = await readLocationAccess();
  if (!isEqual(access, useSharingState.getState().access)) useSharingState.setState({ access });
  await reportIssue(access.issue);

  const state = await readCaptureState();
  const pace = isSharingHere() && access.canLocateInBackground ? paceOf(state, serverNow()) : null;
  if (afresh) {
    const since = pace && quietSince(state, serverNow());
    useSharingState.setState({ quietSince: since });
    // A task can be dead while the system calls it started. In the background it is only started again, as stopping
    // it would cost Android its foreground service.
    if (since && isInForeground()) await stopTracking();
  }

  // A task that is left alone resumes with the location services. Stopped, it would wait for the app to be opened.
  const awaitsServices = isSharingHere() && access.issue === 'servicesOff';
  if (pace) await startTracking(pace, { afresh });
  else if (!awaitsServices) await stopTracking();

  // Geofences need a precise position.
  await setFences(pace && access.issue !== 'approximate' ? await fencesFor(state, pace) : [], { afresh });
}

/** Makes the system's tracking match the switch, the permissions and the member's pace. Safe to call at any time. */
export const armCapture = () => withLock('arming', () => arm({ afresh: false }));

/** The same, trusting nothing that was set up before. On opening, this also brings back Android's foreground service. */
export const rearmCapture = () => withLock('arming', () => arm({ afresh: true }));

/** Fetches the spots afresh, if this device has geofences to set. */
export async function refreshFences() {
  if (!isSharingHere() || !(await readLocationAccess()).canLocateInBackground) return;
  await refreshSpotFences();
  await armCapture();
}
