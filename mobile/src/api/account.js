import { endSession } from '../stores/session';
import { logFailure } from '../utils/logFailure';
import { http } from './client';

// Signing out must work with no network too. The token is then gone from this device, and lapses on the server.
export const endOnServer = () =>
  http.post('/auth/sign-out', undefined, { timeout: 5000 }).catch(logFailure('tell the server of a sign-out'));

export async function signOut() {
  await endOnServer();
  await endSession();
}

/** Returns false if the sign-in had already ended: by a try whose reply was lost, or from another device. */
export async function deleteAccount() {
  const isConfirmed = await http.delete('/me').then(
    () => true,
    (error) => (error.code === 'signed_out' ? false : Promise.reject(error)),
  );
  await endSession();
  return isConfirmed;
}
