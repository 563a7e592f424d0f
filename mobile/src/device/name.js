import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

// iOS calls every phone just "iPhone", and Android's model is often a part number.
export const DEVICE_NAME = Platform.OS === 'ios' ? modelName : (deviceName ?? modelName);
