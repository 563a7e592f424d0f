import { updateMe } from '../../api/me';
import { putDeviceIssue } from '../../api/sharing';
import { POINTS } from './buffer';
import { ISSUE, LOCATION_LANE, SWITCH } from './choice';
import { sendPoints } from './upload';

export const LOCATION_OPERATIONS = {
  [SWITCH]: { lane: LOCATION_LANE, stepsAside: false, send: ({ resumesHere, ...change }) => updateMe(change) },
  [ISSUE]: { lane: LOCATION_LANE, send: putDeviceIssue },
  [POINTS]: { lane: LOCATION_LANE, send: sendPoints },
};
