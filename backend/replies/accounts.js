import { ALERT_TOGGLES } from '@family/rules/accounts/accountSchemas';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { Type } from '@sinclair/typebox';
import { Subscription } from './billing.js';
import { Enum, Id, Instant, Nullable } from './common.js';

export const Color = Enum(MEMBER_COLORS, { title: 'Color' });

export const profile = {
  id: Id,
  nickname: Type.String(),
  color: Color,
  character: Type.Integer(),
  phoneNumber: Nullable(Type.String()),
  hasPhone: Type.Boolean(),
  hasAddress: Type.Boolean(),
  pairedAt: Nullable(Instant),
};

export const OneProfile = Type.Object({ member: Type.Object(profile) }, { title: 'OneProfile' });

const User = Type.Object(
  {
    ...profile,
    email: Nullable(Type.String()),
    nickname: Nullable(Type.String()),
    color: Nullable(Color),
    character: Nullable(Type.Integer()),
    familyId: Nullable(Id),
    shareLocation: Type.Boolean(),
    deviceName: Nullable(Type.String()),
    reporting: Enum(['here', 'elsewhere', 'nowhere']),
    hiddenUntil: Nullable(Instant),
    resumesHere: Type.Boolean(),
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
    createdAt: Instant,
  },
  { title: 'Family' },
);

export const Me = Type.Object({ user: User, family: Nullable(Family) }, { title: 'Me' });
export const SignedIn = Type.Object({ token: Type.String(), ...Me.properties }, { title: 'SignedIn' });

export const LinkRequested = Type.Object({ delivery: Enum(['mail', 'operator']) });
export const LinkPreview = Type.Object({
  email: Type.String(),
  asksPassword: Type.Boolean(),
  askedBy: Type.Optional(Type.Object({ deviceName: Nullable(Type.String()) })),
  needsInvite: Type.Optional(Type.Boolean()),
});

export const SignInList = Type.Object({
  signIns: Type.Array(
    Type.Object({
      id: Id,
      deviceName: Nullable(Type.String()),
      lastUsedAt: Instant,
      isCurrent: Type.Boolean(),
      isSharing: Type.Boolean(),
    }),
  ),
});

export const PairingPreview = Type.Object({
  familyName: Type.String(),
  member: Type.Pick(Type.Object(profile), ['nickname', 'color', 'character']),
  replacesPhone: Type.Boolean(),
});

export const ShownCode = Type.Object(
  { code: Type.String(), expiresAt: Instant, link: Type.String() },
  { title: 'ShownCode' },
);
export const FamilyPreview = Type.Object({ name: Type.String(), takenColors: Type.Array(Color) });
