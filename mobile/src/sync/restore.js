import { restoreSession } from '../stores/session';
import { restoreSharing } from '../stores/sharing';
import { restoreClock } from './clock';
import { loadOperations } from './operations';

/** Loads what the phone has saved. The app begins with it, and so does every background task. */
export async function restorePhone() {
  await Promise.all([restoreSession(), restoreClock()]);
  await Promise.all([loadOperations(), restoreSharing()]);
}
