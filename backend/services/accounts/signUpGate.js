import { HttpError } from '../../errors.js';
import { hasAnyFamily } from '../../models/families/families.js';
import { findInvitingFamily } from '../families/invites.js';

export const needsInvite = async ({ config, db }) => config.signUp === 'invite' && (await hasAnyFamily(db.read));

/** Every way in which a stranger can make an account passes here first. */
export async function requireRightToSignUp(context, invite, address) {
  if (!(await needsInvite(context))) return;
  if (!invite.inviteCode) {
    const message = 'This server takes new accounts only by invite. Enter the code from your family';
    throw new HttpError(403, 'invite_needed', message, { inviteCode: message });
  }
  await findInvitingFamily(context, invite, { address });
}
