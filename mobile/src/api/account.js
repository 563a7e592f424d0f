import { useQuery } from '@tanstack/react-query';
import { endSession, setServerUrl, startSession, useSession } from '../stores/session';
import { logFailure } from '../utils/logFailure';
import { http } from './client';

// Signing out must work with no network too. The token is then gone from this device, and lapses on the server.
const endOnServer = () =>
  http.post('/auth/sign-out', undefined, { timeout: 5000 }).catch(logFailure('tell the server of a sign-out'));

export async function signOut() {
  await endOnServer();
  await endSession();
}

export async function deleteAccount() {
  await http.delete('/me');
  await endSession();
}

/** Gives how the link travels: "mail", or "operator" on a server that sends none. */
export const requestLink = async ({ email }) => (await http.post('/auth/link', { email })).data.delivery;

// A link's token goes only to the server that the link names.
const postLink = async (step, { token, serverUrl }, fields) =>
  (await http.post(`/auth/link/${step}`, { token, ...fields }, { baseURL: `${serverUrl}/api` })).data;

/** The query for `{email, asksPassword}`. */
export const useLinkPreview = (link) =>
  useQuery({ queryKey: ['signInLink', link], queryFn: () => postLink('preview', link), retry: false, gcTime: 0 });

export async function redeemLink(link, fields) {
  const admission = await postLink('redeem', link, fields);
  if (useSession.getState().userId) await endOnServer();
  await setServerUrl(link.serverUrl);
  await startSession(admission);
}
