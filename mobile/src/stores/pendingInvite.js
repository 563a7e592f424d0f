import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

// On disk, because signing in by link leaves the app on the way.
const useInviteStore = create(
  persist(() => ({ invite: null }), { name: 'pendingInvite', storage: createJSONStorage(() => AsyncStorage) }),
);

/** Keeps an accepted invite, `{code, serverUrl}`, until there is an account to join with. */
export const holdInvite = (invite) => useInviteStore.setState({ invite });

export const dropInvite = () => holdInvite(null);

/** The code that is waiting, if it is for the server now in use. */
export function usePendingCode() {
  const { invite } = useInviteStore();
  const serverUrl = useSession((session) => session.serverUrl);
  return invite && invite.serverUrl === serverUrl ? invite.code : undefined;
}
