import { forgetMedia } from '../api/media';
import { dropQueries } from '../api/queryClient';
import { stopCheckIfIdle } from '../api/signOut';
import { clearNotifications } from '../device/notifications';
import { resetSharing } from '../stores/sharing';
import { forgetDrafts } from '../sync/drafts';
import { eraseOtherReplicas, resetReplica } from '../sync/entries/replica';
import { armCapture } from '../sync/location/arming';
import { forgetUnsavedFixes } from '../sync/location/recorder';
import { resetOperations } from '../sync/operations';
import { callAll } from '../utils/listeners';

// On signing out, leaving or removal: memory is reset at once, running parts stop (see running.js), the system and the
// files are cleared, and last stores/familyStorage.js removes every key made by `familyKey`.

const MEMORY = [dropQueries, resetSharing, resetOperations, resetReplica, forgetDrafts, forgetUnsavedFixes];

const SYSTEM_AND_FILES = [armCapture, stopCheckIfIdle, clearNotifications, forgetMedia, eraseOtherReplicas];

/** Nothing of one account or family is ever shown to, or saved under, the next. */
export const resetMemory = (session, before) => MEMORY.forEach((reset) => reset(session, before));

/** Takes `{userId, keepsQueue}`, as `onFamilyForgotten` gives them. */
export const eraseFamily = (departure) => callAll(SYSTEM_AND_FILES, 'leaving a family', departure);
