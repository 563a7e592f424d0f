import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['dark', 'light', 'system'];

export const useAppearance = create(
  persist(() => ({ appearance: 'dark' }), { name: 'appearance', storage: createJSONStorage(() => AsyncStorage) }),
);

export const setAppearance = (appearance) => useAppearance.setState({ appearance });
