import { endSession } from '../stores/session';
import { http } from './client';

/** Returns false if the sign-in had already ended: by a try whose reply was lost, or from another device. */
export async function deleteAccount() {
  const isConfirmed = await http.delete('/me').then(
    () => true,
    (error) => (error.code === 'signed_out' ? false : Promise.reject(error)),
  );
  await endSession();
  return isConfirmed;
}
