import { ALERT_TOGGLES } from '@family/rules/accounts/accountSchemas';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { Type } from '@sinclair/typebox';
import { Subscription } from './billing.js';
import { Enum, Id, Instant, Nullable } from './common.js';

export const Color = Enum(MEMBER_COLORS, { title: 'Color' });

const User = Type.Object(
  {
    id: Id,
    email: Type.String(),
    nickname: Nullable(Type.String()),
    color: Nullable(Color),
    character: Nullable(Type.Integer()),
    familyId: Nullable(Id),
    shareLocation: Type.Boolean(),
    reporting: Enum(['here', 'elsewhere', 'nowhere']),
    notify: Type.Object(Object.fromEntries(ALERT_TOGGLES.map((toggle) => [toggle, Type.Boolean()]))),
  },
  { title: 'User' },
);

const Family = Type.Object(
  {
    id: Id,
    name: Type.String(),
    timeZone: Type.String(),
    organiserId: Id,
    inviteCode: Nullable(Type.String()),
    plan: Subscription,
  },
  { title: 'Family' },
);

export const Me = Type.Object({ user: User, family: Nullable(Family) }, { title: 'Me' });
export const SignedIn = Type.Object({ token: Type.String(), ...Me.properties }, { title: 'SignedIn' });

export const LinkRequested = Type.Object({ delivery: Enum(['mail', 'operator']) });
export const LinkPreview = Type.Object({ email: Type.String(), asksPassword: Type.Boolean() });

export const Invite = Type.Object(
  { code: Type.String(), expiresAt: Instant, link: Type.String() },
  { title: 'Invite' },
);
export const FamilyPreview = Type.Object({ name: Type.String(), takenColors: Type.Array(Color) });
