import { Platform } from 'react-native';

export const manufacturer = Platform.OS === 'android' ? 'samsung' : 'Apple';
