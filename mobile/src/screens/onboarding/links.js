import { inviteSchema } from '@family/rules/accounts/familySchemas';
import { useSession } from '../../stores/session';
import { serverAddressSchema } from '../../utils/serverAddress';

// Anyone can write a link, so nothing in one is used before it has been checked, shown and accepted.

/** The server that a link names, or the one in use if it names none. Null if what it names is no address. */
export function serverOf(named, fallback = useSession.getState().serverUrl) {
  if (!named) return fallback;
  return serverAddressSchema.isValidSync(named) ? serverAddressSchema.cast(named) : null;
}

/** The invite in a link's parameters, as `{code, key}`, if there is one. */
export function inviteOf({ code, key } = {}) {
  const fields = { inviteCode: code, inviteKey: key };
  return inviteSchema.isValidSync(fields) ? { code: inviteSchema.cast(fields).inviteCode, key } : undefined;
}
