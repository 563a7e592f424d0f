import { paceOf, quietSince } from '@family/rules/location/capture';
import isEqual from 'lodash/isEqual';
import { isInForeground } from '../../device/appState';
import { lacksService, needsSatellites, setFences, startTracking, stopTracking } from '../../device/background';
import { readLocationAccess } from '../../device/locationAccess';
import { useSharingState } from '../../stores/sharing';
import { withLock } from '../../utils/withLock';
import { serverNow } from '../clock';
import { enqueue } from '../queue';
import { changeCaptureState, readCaptureState } from './captureState';
import { getSharingChoice, isSharingHere, ISSUE } from './choice';
import { fencesFor, refreshSpotFences } from './fences';
import { mustSpareJobs } from './jobBudget';
import { resumePromptFor, setResumePrompt } from './resumePrompt';

const reportIssue = (issue) =>
  changeCaptureState(async (state) => {
    if (state.issue === issue || !isSharingHere()) return;
    await enqueue(ISSUE, { issue });
    return { ...state, issue, issueAt: serverNow() };
  });

async function choosePace(state, isServiceMissing) {
  if (paceOf(state, serverNow()) === 'moving') return (await mustSpareJobs()) ? 'sparing' : 'moving';
  // With no service, nothing of ours runs to notice that the network has gone.
  return isServiceMissing || (await needsSatellites()) ? 'stillOffline' : 'still';
}

async function noteSilence(state, isTracking) {
  const since = isTracking ? quietSince(state, serverNow()) : null;
  useSharingState.setState({ quietSince: since });
  // A task can be dead while the system calls it started. In the background it is only started again, as stopping it
  // would cost Android its foreground service.
  if (since && isInForeground()) await stopTracking();
}

async function arm({ afresh }) {
  const access = await readLocationAccess();
  if (!isEqual(access, useSharingState.getState().access)) useSharingState.setState({ access });
  const isTracking = isSharingHere() && access.canLocateInBackground;
  const isServiceMissing = isTracking && (await lacksService());
  await reportIssue(access.issue ?? (isServiceMissing ? 'notRunning' : null));

  const state = await readCaptureState();
  if (afresh) await noteSilence(state, isTracking);

  const pace = isTracking ? await choosePace(state, isServiceMissing) : null;
  // A task that is left alone resumes with the location services. Stopped, it would wait for the app to be opened.
  const awaitsServices = isSharingHere() && access.issue === 'servicesOff';
  if (pace) await startTracking(pace, { afresh: afresh || pace !== state.armed?.pace });
  else if (!awaitsServices) await stopTracking();

  // Geofences need a precise position.
  await setFences(pace && access.issue !== 'approximate' ? await fencesFor(state, serverNow()) : [], { afresh });

  const armed = { pace, prompt: resumePromptFor({ ...getSharingChoice(), isServiceMissing }) };
  if (!isEqual(armed.prompt, state.armed?.prompt ?? null)) await setResumePrompt(armed.prompt);
  if (!isEqual(armed, state.armed)) await changeCaptureState((latest) => ({ ...latest, armed }));
}

/** Makes the system's tracking match the switch, the permissions and the member's pace. Safe to call at any time. */
export const armCapture = () => withLock('arming', () => arm({ afresh: false }));

/** The same, trusting nothing that was set up before. On opening, this also brings back Android's foreground service. */
export const rearmCapture = () => withLock('arming', () => arm({ afresh: true }));

/** Fetches the spots afresh, if this device shares. */
export async function refreshFences() {
  if (!isSharingHere()) return;
  await refreshSpotFences();
  await armCapture();
}
