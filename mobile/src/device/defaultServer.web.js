import Constants from 'expo-constants';

/** The browser version is served by the family's server, except by Metro during development. */
export const DEFAULT_SERVER_URL = (__DEV__ && Constants.expoConfig?.extra?.serverUrl) || window.location.origin;
