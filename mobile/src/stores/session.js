import pick from 'lodash/pick';
import { create } from 'zustand';
import { DEFAULT_SERVER_URL } from '../device/defaultServer';
import { readStored, writeStored } from '../device/storage';
import { readToken, removeToken, writeToken } from '../device/token';
import { logFailure } from '../utils/logFailure';
import { serverAddressSchema } from '../utils/serverAddress';
import { accountPrefix, familyPrefix, forgetFamily, forgetOtherFamilies } from './familyStorage';

const KEY = 'session';
const STORED_FIELDS = ['serverUrl', 'userId', 'familyId', 'consentDue'];

// `familyId` is undefined until the server has said, and null for an account with no family.
const SIGNED_OUT = { status: 'signedOut', token: null, userId: null, familyId: undefined, consentDue: false };

export const useSession = create(() => ({ ...SIGNED_OUT, status: 'starting', serverUrl: DEFAULT_SERVER_URL }));

/** Names the signed-in member's share of the phone's storage, or is null. It changes with the account or the family. */
export const familyScope = (session = useSession.getState()) => (session.userId ? familyPrefix(session) : null);

/** A storage key whose value is removed on leaving, removal and sign-out. */
export const familyKey = (name) => `${familyPrefix(useSession.getState())}${name}`;

export const isInFamily = (session = useSession.getState()) => Boolean(session.userId && session.familyId);

/** Calls `listener(session, before)` as the account or its family changes, until the returned function is called. */
export const onFamilyChange = (listener) =>
  useSession.subscribe((session, before) => familyScope(session) !== familyScope(before) && listener(session, before));

let restoring;
let lastAccount;

function update(changes) {
  useSession.setState(changes);
  return writeStored(KEY, pick(useSession.getState(), STORED_FIELDS));
}

async function readSession() {
  const stored = await readStored(KEY);
  useSession.setState({ ...SIGNED_OUT, ...stored, status: stored?.userId ? 'signedIn' : 'signedOut' });
  await sessionToken().catch(logFailure('read the keychain'));
}

/** Screens and background tasks both begin here. Storage that could not be read is tried again by the next caller. */
export function restoreSession() {
  restoring ??= readSession().catch((error) => {
    restoring = undefined;
    throw error;
  });
  return restoring;
}

export const followSessionWrite = (key) => key === KEY && readSession().catch(logFailure('follow another tab'));

/** Rejects while the keychain is locked, which means "try later" and never "signed out". */
export async function sessionToken() {
  const { userId, token } = useSession.getState();
  if (!userId || token) return token;
  const stored = await readToken();
  if (useSession.getState().userId === userId) useSession.setState({ token: stored });
  return useSession.getState().token;
}

/** With `asksConsent`, as on a newly paired phone, the permission step comes first although there is a family. */
export async function startSession({ token, user }, { asksConsent = false } = {}) {
  await restoreSession();
  if (useSession.getState().userId) await close({ keepsQueue: true });
  await writeToken(token);
  await update({ ...SIGNED_OUT, status: 'signedIn', token, userId: user.id, consentDue: asksConsent });
  if (user.familyId !== undefined) await setFamilyId(user.familyId);
}

async function close({ keepsQueue }) {
  const session = useSession.getState();
  // Signing out or deleting the account can be overtaken by a 401, and must still clear the queue which that kept.
  if (session.userId) lastAccount = pick(session, 'serverUrl', 'userId');
  await Promise.all([update(SIGNED_OUT), removeToken()]);
  if (lastAccount) await forgetFamily(accountPrefix(lastAccount), { userId: lastAccount.userId, keepsQueue });
}

/** Signs out on this phone and clears all that it holds of the family, unsent work included. */
export const endSession = () => close({ keepsQueue: false });

/** The server refused `token`. A late refusal of an earlier sign-in changes nothing. */
export async function expireSession(token) {
  const session = useSession.getState();
  if (session.userId && session.token === token) await close({ keepsQueue: true });
}

export async function setFamilyId(familyId) {
  const before = useSession.getState();
  if (!before.userId || before.familyId === familyId) return;
  await update({ familyId, consentDue: familyId !== null && (before.familyId !== undefined || before.consentDue) });
  if (before.familyId) await forgetFamily(familyPrefix(before), { userId: before.userId });
  else await forgetOtherFamilies({ ...before, familyId });
}

export const finishConsent = () => update({ consentDue: false });

/** Takes the address as typed, and rejects with yup's error if it will not do. A token never goes to a new server. */
export async function setServerUrl(text) {
  const serverUrl = text === DEFAULT_SERVER_URL ? text : serverAddressSchema.validateSync(text);
  if (serverUrl === useSession.getState().serverUrl) return;
  if (useSession.getState().userId) await close({ keepsQueue: true });
  await update({ serverUrl });
}
