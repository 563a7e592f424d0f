import { paceOf, quietSince } from '@family/rules/capture';
import isEqual from 'lodash/isEqual';
import { http } from '../../api/client';
import { isInForeground } from '../../device/appState';
import { setFences, startTracking, stopTracking } from '../../device/background';
import { readLocationAccess } from '../../device/locationAccess';
import { useSharingState } from '../../stores/sharing';
import { takeTurns } from '../../utils/takeTurns';
import { serverNow } from '../clock';
import { defineOperation, enqueue } from '../queue';
import { isSharingHere, LOCATION_LANE } from './choice';
import { fencesFor } from './fences';
import { changeTrack, readTrack } from './track';

export const ISSUE = 'sharing.issue';

defineOperation(ISSUE, { lane: LOCATION_LANE, send: (device) => http.put('/me/device', device) });

// What this run of the app has asked of the system. iOS fires every geofence on registering, so it is not asked twice.
let armed = {};

const reportIssue = (issue) =>
  changeTrack(async (track) => {
    if (track.issue === issue || !isSharingHere()) return;
    await enqueue(ISSUE, { issue });
    return { ...track, issue };
  });

async function arm({ afresh }) {
  const access = await readLocationAccess();
  if (!isEqual(access, useSharingState.getState().access)) useSharingState.setState({ access });
  await reportIssue(access.issue);

  const track = await readTrack();
  const pace = isSharingHere() && access.canLocateInBackground ? paceOf(track, serverNow()) : null;
  if (afresh) {
    armed = {};
    const since = pace && quietSince(track, serverNow());
    useSharingState.setState({ quietSince: since });
    // A task can be dead while the system calls it started. In the background it is only started again, as stopping
    // it would cost Android its foreground service.
    if (since && isInForeground()) await stopTracking();
  }

  if (pace !== armed.pace) await (pace ? startTracking(pace) : stopTracking());
  armed.pace = pace;

  // Geofences need a precise position.
  const fences = pace && access.issue !== 'approximate' ? await fencesFor(track, pace) : [];
  if (!isEqual(fences, armed.fences)) await setFences(fences);
  armed.fences = fences;
}

/** Makes the system's tracking match the switch, the permissions and the member's pace. Safe to call at any time. */
export const armCapture = () => takeTurns('arming', () => arm({ afresh: false }));

/** The same, trusting nothing that was set up before. On opening, this also brings back Android's foreground service. */
export const rearmCapture = () => takeTurns('arming', () => arm({ afresh: true }));
