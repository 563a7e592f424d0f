import { SECOND } from '@family/rules/time/durations';
import { stopPeriodicCheck } from '../device/backgroundTasks';
import { exclusively } from '../device/tabs';
import { readToken, removeToken, writeToken } from '../device/token';
import { endSession, isInFamily, sessionToken, useSession } from '../stores/session';
import { coalesce } from '../utils/coalesce';
import { logFailure } from '../utils/logFailure';
import { createRetryTimer } from '../utils/retryTimer';
import { http } from './client';
import { refreshMe } from './me';

// Sign-ins that this device has left and the server does not know of yet. Each holds its token, so they are kept where
// the token is.
const KEY = 'unfinishedSignOuts';

const readUnfinished = async () => JSON.parse(await readToken(KEY)) ?? [];

const changeUnfinished = (change) =>
  exclusively(KEY, async () => {
    const left = change(await readUnfinished());
    await (left.length > 0 ? writeToken(JSON.stringify(left), KEY) : removeToken(KEY));
  });

/** The periodic check serves a member, or a sign-out that the server has yet to hear of. */
export async function stopCheckIfIdle() {
  if ((await readUnfinished()).length === 0 && !isInFamily()) await stopPeriodicCheck();
}

// A refusal means that the sign-in, or the member's place in the family, has gone already.
function unlessTemporary(error) {
  if (error.isTemporary) throw error;
}

async function finish(signIn) {
  const headers = { Authorization: `Bearer ${signIn.token}` };
  const config = { baseURL: `${signIn.serverUrl}/api`, headers, timeout: 5 * SECOND };
  if (signIn.off) await http.patch('/me', signIn.off, config).catch(unlessTemporary);
  await http.post('/auth/sign-out', {}, config).catch(unlessTemporary);
  await changeUnfinished((all) => all.filter(({ token }) => token !== signIn.token));
  await stopCheckIfIdle();
  // The member may be back, and have been told that the old sign-in is the one that shares.
  if (useSession.getState().userId) await refreshMe();
}

const retry = createRetryTimer(() => finishSignOuts());

/** Tells each server what it missed, and keeps trying while the app runs. Never rejects. */
export const finishSignOuts = coalesce('finish sign-outs', async () => {
  const unfinished = (await readUnfinished().catch(logFailure('read the keychain'))) ?? [];
  const outcomes = await Promise.allSettled(unfinished.map(finish));
  if (outcomes.some(({ status }) => status === 'rejected')) retry.schedule();
  else retry.reset();
});

let findUnsentOff;

/** Says where to find an "off" that is still in the queue, as a sign-out must send it first. */
export const findUnsentOffWith = (find) => void (findUnsentOff = find);

/** Notes that the current sign-in is to be ended on its server. `finishSignOuts` does it. */
export async function retireSignIn() {
  const signIn = { serverUrl: useSession.getState().serverUrl, token: await sessionToken(), off: findUnsentOff() };
  if (signIn.token) await changeUnfinished((all) => [...all, signIn]);
}

/** Signs out on this device at once, online or not. */
export async function signOut() {
  await retireSignIn();
  await endSession();
  await finishSignOuts();
}
