import { Platform } from 'react-native';

export const manufacturer = Platform.OS === 'android' ? 'samsung' : 'Apple';
export const modelName = Platform.OS === 'android' ? 'SM-A546B' : 'iPhone 15';
// From iOS 16 on, an app gets no more than this without an entitlement.
export const deviceName = Platform.OS === 'android' ? 'Galaxy A54' : 'iPhone';
