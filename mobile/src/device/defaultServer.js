import Constants from 'expo-constants';

/** Empty when the build names no server, so that the user is asked for one. */
export const DEFAULT_SERVER_URL = Constants.expoConfig?.extra?.serverUrl ?? '';
