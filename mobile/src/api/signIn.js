import { t } from '../i18n';
import { setServerUrl, startSession, useSession } from '../stores/session';
import { ApiError, http } from './client';

async function enter(path, credentials) {
  // A phone build may name no server.
  if (!useSession.getState().serverUrl)
    throw new ApiError({ code: 'no_server', message: t('onboarding.server.first') });
  await startSession((await http.post(path, credentials)).data);
}

export const signUp = (credentials) => enter('/auth/sign-up', credentials);
export const signIn = (credentials) => enter('/auth/sign-in', credentials);

/** Moves to another server only once it has answered, so that a slip of the finger costs nothing. */
export async function switchServer(address) {
  await http.get('/health', { baseURL: `${address}/api` }).catch((error) => {
    throw new ApiError({ ...error, message: t('onboarding.server.silent', { address }) });
  });
  await setServerUrl(address);
}
