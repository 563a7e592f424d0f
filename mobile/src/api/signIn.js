import { useQuery } from '@tanstack/react-query';
import { newId } from '../device/ids';
import { t } from '../i18n';
import { holdInvite } from '../stores/pendingInvite';
import { setServerUrl, startSession, useSession } from '../stores/session';
import { ApiError, http } from './client';
import { deviceName } from './devices';
import { storeMe } from './me';
import { finishSignOuts, retireSignIn } from './signOut';

/** A link's secret goes only to the server that the link names. */
async function postTo(serverUrl, path, body) {
  // A phone build may name no server.
  if (!serverUrl) throw new ApiError({ code: 'no_server', message: t('onboarding.server.first') });
  return (await http.post(path, body, { baseURL: `${serverUrl}/api` })).data;
}

const currentServer = () => useSession.getState().serverUrl;

// One for each server, kept until a sign-in there succeeds, so that a second try gets the one whose reply was lost.
const retryKeys = {};

async function postSignIn(serverUrl, path, body) {
  retryKeys[serverUrl] ??= newId();
  const signedIn = await postTo(serverUrl, path, { ...body, deviceName, retryKey: retryKeys[serverUrl] });
  delete retryKeys[serverUrl];
  return signedIn;
}

/** An invite, `{code, key}`, as the API takes it. */
export const inviteFieldsOf = (invite) => ({ inviteCode: invite?.code, inviteKey: invite?.key });

/** Asks once, since each try of a wrong code counts against the hour's guesses, and a used one is soon wrong. */
const usePreview = (serverUrl, path, body, enabled = true) =>
  useQuery({
    queryKey: [path, serverUrl, body],
    queryFn: () => postTo(serverUrl, path, body),
    enabled,
    staleTime: 'static',
    retry: false,
    gcTime: 0,
  });

/** The query for the `{name}` of an invite's family. */
export const useInvitePreview = (invite) => usePreview(invite.serverUrl, '/auth/invite', inviteFieldsOf(invite));

/** The query for `{email, asksPassword, askedBy, needsInvite}`. */
export const useLinkPreview = ({ token, serverUrl }) => usePreview(serverUrl, '/auth/link/preview', { token });

/** The query for `{familyName, member, replacesPhone}`. */
export const usePairingPreview = ({ code, key, serverUrl }) =>
  usePreview(serverUrl, '/auth/pair/preview', { code, key }, Boolean(code));

async function replaceSignIn(serverUrl, signedIn, options) {
  if (signedIn.token === useSession.getState().token) return storeMe(signedIn);
  await retireSignIn();
  await setServerUrl(serverUrl);
  await startSession(signedIn, options);
  await finishSignOuts();
}

export async function signUp({ email, password }, invite) {
  const signedIn = await postSignIn(currentServer(), '/auth/sign-up', { email, password, ...inviteFieldsOf(invite) });
  if (invite) holdInvite({ ...invite, serverUrl: currentServer() });
  await startSession(signedIn);
}

export const signIn = async ({ email, password }) =>
  startSession(await postSignIn(currentServer(), '/auth/sign-in', { email, password }));

/** Gives how the link travels: "mail", or "operator" on a server that sends none. An `invite` travels with it. */
export async function requestLink({ email, resetsPassword }, invite) {
  const { delivery } = await postTo(currentServer(), '/auth/link', {
    email,
    resetsPassword,
    ...inviteFieldsOf(invite),
  });
  if (invite) holdInvite({ ...invite, email });
  return delivery;
}

export async function redeemLink({ token, serverUrl }, fields, invite) {
  const body = { ...fields, token, ...inviteFieldsOf(invite) };
  const signedIn = await postSignIn(serverUrl, '/auth/link/redeem', body);
  if (invite) holdInvite({ ...invite, serverUrl, email: signedIn.user.email });
  await replaceSignIn(serverUrl, signedIn);
}

export async function pair({ code, key, serverUrl }) {
  const signedIn = await postSignIn(serverUrl, '/auth/pair', { code, key });
  await replaceSignIn(serverUrl, signedIn, { asksConsent: signedIn.user.reporting !== 'elsewhere' });
}

/** Moves to another server only once it has answered, so that a slip of the finger costs nothing. */
export async function switchServer(address) {
  await http.get('/health', { baseURL: `${address}/api` }).catch((error) => {
    throw new ApiError({ ...error, message: t('onboarding.server.silent', { address }) });
  });
  await setServerUrl(address);
}
