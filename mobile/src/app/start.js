import once from 'lodash/once';
import { deliverUnacknowledged } from '../alerts/delivery';
import { onFamilyMismatch, onServerTime } from '../api/client';
import { onMe, refreshMe } from '../api/me';
import { releaseDroppedSources } from '../api/media';
import { findUnsentOffWith } from '../api/signOut';
import { prepareNotifications } from '../device/notifications';
import { onOtherTabWrite } from '../device/tabs';
import { onFamilyForgotten } from '../stores/familyStorage';
import { followSessionWrite, onFamilyChange, restoreSession, setFamilyId } from '../stores/session';
import { followSharingWrite, restoreSharing } from '../stores/sharing';
import { CHECK_IN_OPERATIONS } from '../sync/checkIns/operations';
import { noteServerTime, restoreClock } from '../sync/clock';
import { discardMootOperations, ENTRY_OPERATIONS } from '../sync/entries';
import { onEntriesDeleted } from '../sync/entries/replica';
import { unsentOff } from '../sync/location/choice';
import { LOCATION_OPERATIONS } from '../sync/location/operations';
import { adoptSharing } from '../sync/location/sharingSwitch';
import { onAlertsInReply } from '../sync/location/upload';
import { MESSAGE_OPERATIONS } from '../sync/messages';
import { followQueueWrite, loadOperations } from '../sync/operations';
import { defineOperation } from '../sync/queue';
import { eraseFamily, resetMemory } from './stop';

/** Every kind of write that the queue can hold, so that a background task can send what a screen queued. */
const OPERATIONS = {
  ...CHECK_IN_OPERATIONS,
  ...LOCATION_OPERATIONS,
  ...ENTRY_OPERATIONS,
  ...MESSAGE_OPERATIONS,
};

const connectParts = once(() => {
  for (const [kind, definition] of Object.entries(OPERATIONS)) defineOperation(kind, definition);
  prepareNotifications();
  releaseDroppedSources();

  onServerTime(noteServerTime);
  onFamilyMismatch(refreshMe);
  onMe(({ family }) => setFamilyId(family?.id ?? null));
  onMe(adoptSharing);
  onAlertsInReply(deliverUnacknowledged);
  findUnsentOffWith(unsentOff);
  onEntriesDeleted(discardMootOperations);
  [followSessionWrite, followSharingWrite, followQueueWrite].forEach(onOtherTabWrite);

  onFamilyChange(resetMemory);
  onFamilyForgotten(eraseFamily);
});

/**
 * Connects the app's parts, and loads what the phone has saved. The screens begin with it, and so does every background
 * task. It rejects if storage cannot be read, and can be called again.
 */
export async function startApp() {
  connectParts();
  await Promise.all([restoreSession(), restoreClock()]);
  await Promise.all([loadOperations(), restoreSharing()]);
}
