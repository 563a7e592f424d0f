import { Type } from '@sinclair/typebox';
import { Enum, Instant, Nullable } from './common.js';

export const Connection = Type.Object({
  address: Type.String(),
  forwardedFor: Nullable(Type.String()),
  isProxyTrusted: Type.Boolean(),
  serverTime: Instant,
  clock: Enum(['ok', 'ahead', 'behind']),
});

export const TrialUpload = Type.Object({ bytes: Type.Integer() });
