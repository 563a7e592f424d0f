import { HOUR } from '@family/rules/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

// Long enough to make an account. Whoever comes to this device later is someone else.
const HELD_FOR_MS = HOUR;

const stamped = (invite) => invite && { heldAt: Date.now(), ...invite };

// On disk, because signing in by link leaves the app on the way.
const useInviteStore = create(
  persist(() => ({ invite: null }), {
    name: 'pendingInvite',
    storage: createJSONStorage(() => AsyncStorage),
    version: 1,
    migrate: ({ invite }) => ({ invite: stamped(invite) }),
  }),
);

/** Keeps an accepted invite, `{code, key, serverUrl}`, until there is an account to join with. With an `email`, only for that one. */
export const holdInvite = (invite) => useInviteStore.setState({ invite: stamped(invite) });

export const dropInvite = () => holdInvite(null);

/** The invite that is waiting, if it is for the server now in use. */
export function usePendingInvite() {
  const { invite } = useInviteStore();
  const serverUrl = useSession((session) => session.serverUrl);
  const [openedAt] = useState(Date.now);
  return invite?.serverUrl === serverUrl && openedAt - invite.heldAt < HELD_FOR_MS ? invite : undefined;
}
