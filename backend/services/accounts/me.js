import { iso } from '@family/rules/time/iso';
import { findFamily } from '../../models/families/families.js';
import { findSession } from '../../models/accounts/sessions.js';
import { viewPlan } from '../billing/views.js';
import { hasLiveInvite } from '../families/invites.js';
import { viewProfile } from '../families/profiles.js';
import { viewPause } from '../location/sharing.js';
import { isLive } from './sessions.js';

/** The sign-in that reports a member's location, unless sharing is off or that sign-in has ended. */
export async function findReporter(db, { shareLocation, sharingSessionId }, now) {
  const session = shareLocation ? await findSession(db, sharingSessionId) : undefined;
  return session && isLive(session, now) ? session : undefined;
}

const viewFamily = (family, now) => ({
  id: family.id,
  name: family.name,
  timeZone: family.timeZone,
  organiserId: family.organiserId,
  inviteCode: hasLiveInvite(family, now) ? family.inviteCode : null,
  plan: viewPlan(family, now),
  createdAt: iso(family.createdAt),
});

export async function describeMe(db, user, now) {
  const { email, familyId, shareLocation, notify } = user;
  const family = familyId && (await findFamily(db, familyId));
  const reporter = await findReporter(db, user, now);
  const reporting = reporter ? (reporter.id === user.session.id ? 'here' : 'elsewhere') : 'nowhere';
  return {
    user: {
      ...viewProfile(user),
      ...viewPause(user),
      email,
      familyId,
      shareLocation,
      reporting,
      deviceName: (await findSession(db, user.session.id))?.deviceName ?? null,
      notify,
    },
    family: family ? viewFamily(family, now) : null,
  };
}

export const readMe = ({ db }, user) => describeMe(db.read, user, Date.now());
