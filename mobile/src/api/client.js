import { SECOND } from '@family/rules/time/durations';
import { create, isCancel } from 'axios';
import { t } from '../i18n';
import { setOffline } from '../stores/connection';
import { expireSession, sessionToken, useSession } from '../stores/session';
import { createListeners } from '../utils/listeners';
import { ApiError, toApiError } from './ApiError';

export { ApiError };

const FAMILY_CHANGED_CODES = ['no_family', 'other_family'];
// The server is well: the mail server or a store behind it has failed, or it has no room for media.
const OUTSIDE_FAILURE_CODES = ['mail_failed', 'store_unavailable', 'storage_full'];
const familyMismatches = createListeners('a change of family');
const serverTimes = createListeners("the server's time");

/** Called when the server says that this member is no longer in the family that the phone knows. */
export const onFamilyMismatch = familyMismatches.add;

/** Called with each fresh reply's time by the server's clock, and when its request left by the phone's. */
export const onServerTime = serverTimes.add;

export const apiUrl = (path = '') => `${useSession.getState().serverUrl}/api${path}`;

/** For requests that native code makes, such as images and audio. */
export async function authHeaders() {
  const { familyId } = useSession.getState();
  const token = await sessionToken().catch(() => {
    throw new ApiError({ code: 'locked', message: t('sharing.server.locked') });
  });
  return { ...(token && { Authorization: `Bearer ${token}` }), ...(familyId && { 'X-Family-Id': familyId }) };
}

async function prepare(config) {
  config.baseURL ??= apiUrl();
  // Each platform labels an empty body differently, and the server takes only JSON.
  if (config.method === 'post') config.data ??= {};
  // A call to another server, as when trying an address, or for an earlier sign-in carries nothing of this one's.
  if (config.baseURL !== apiUrl() || config.headers.has('Authorization')) return config;
  config.headers.set(await authHeaders());
  return Object.assign(config, { sent: { at: Date.now(), token: useSession.getState().token } });
}

function noteAnswer({ config, headers, status, data }) {
  const serverTime = Number(headers['x-server-time']);
  // A reply that may have come from a cache, such as an image, tells neither the time nor whether the server is there.
  if (!config.sent || /max-age=[1-9]/.test(headers['cache-control'])) return;
  if (serverTime) serverTimes.notify(serverTime, config.sent.at);
  setOffline(status >= 500 && !OUTSIDE_FAILURE_CODES.includes(data?.error?.code));
}

function accept(response) {
  // A Wi-Fi sign-in page answers 200 to anything, which must not count as delivery.
  if (!response.headers['x-server-time']) return refuse({ config: response.config });
  noteAnswer(response);
  return response;
}

async function refuse(failure) {
  if (failure instanceof ApiError || isCancel(failure)) throw failure;
  const { config, response } = failure;
  const error = toApiError(failure);
  if (response) noteAnswer(response);
  else if (config?.sent) setOffline(true);

  // Under /auth, a 401 is about the password or the link that was given.
  const isSessionRefused = error.status === 401 && error.code !== 'unexpected' && !config.url.startsWith('/auth/');
  if (isSessionRefused && config.sent) await expireSession(config.sent.token);
  if (FAMILY_CHANGED_CODES.includes(error.code)) await familyMismatches.notify();
  throw error;
}

function createClient() {
  const client = create({ timeout: 20 * SECOND });
  client.interceptors.request.use(prepare);
  client.interceptors.response.use(accept, refuse);
  return client;
}

/** Resolves with axios's response, and rejects with an `ApiError`. */
export const http = createClient();

/** Any answer sets the clock and the offline state. */
export const pingServer = () => http.get('/health', { timeout: 5 * SECOND });
