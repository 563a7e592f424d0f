import { useSession } from '../stores/session';

function stageOf({ status, familyId, consentDue }) {
  if (status !== 'signedIn') return 'signedOut';
  if (familyId === undefined) return 'arriving';
  if (familyId === null) return 'noFamily';
  return consentDue ? 'consent' : 'member';
}

/** How far the user has come, which decides the screens that exist. "arriving" lasts until the account has loaded. */
export const useStage = () => useSession(stageOf);
